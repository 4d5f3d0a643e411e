/** A file that the user picked, or opened from another app. */
export interface ExternalDocument {
  uri: string;
  /** A provider can give an identifier in place of the file name. */
  name: string;
  /** Null when the document's provider does not report it. */
  sizeBytes: number | null;
}

export interface DocumentPickerService {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickDocument(): Promise<ExternalDocument | null>;
  readDocument(document: ExternalDocument): Promise<Uint8Array>;
  /** Deletes any temporary copy, never the user's file. Does not throw. */
  releaseDocument(document: ExternalDocument): void;
}
