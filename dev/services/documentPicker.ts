import type {
  DocumentPickerService,
  ExternalDocument,
} from '~/services/documentPicker';

/** `chooseFile` resolves to the content of the chosen file, or to null for a cancelled dialog. */
export function createSimulatedDocumentPicker(
  chooseFile: () => Promise<Uint8Array | null>,
) {
  const contents = new Map<string, Uint8Array>();
  let documentCount = 0;

  function addDocument(bytes: Uint8Array, name: string): ExternalDocument {
    const uri = `content://simulated/${++documentCount}`;
    contents.set(uri, bytes);
    return { uri, name, sizeBytes: bytes.byteLength };
  }

  const service: DocumentPickerService = {
    async pickDocument() {
      const bytes = await chooseFile();
      return bytes && addDocument(bytes, 'document');
    },

    async readDocument({ uri }) {
      const bytes = contents.get(uri);
      if (!bytes) throw new Error(`uri ${uri} has been released`);
      return bytes;
    },

    releaseDocument: ({ uri }) => void contents.delete(uri),
  };
  return { ...service, addDocument };
}

export type SimulatedDocumentPicker = ReturnType<
  typeof createSimulatedDocumentPicker
>;
