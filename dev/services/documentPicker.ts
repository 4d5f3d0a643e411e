import type { DocumentPickerService } from '~/services/documentPicker';

/** `chooseFile` resolves to the content of the chosen file, or to null for a cancelled dialog. */
export function createSimulatedDocumentPicker(
  chooseFile: () => Promise<Uint8Array | null>,
): DocumentPickerService {
  return {
    async pickDocument() {
      const bytes = await chooseFile();
      if (!bytes) return null;

      return {
        sizeBytes: bytes.byteLength,
        readBytes: async () => bytes,
        release: () => undefined,
      };
    },
  };
}
