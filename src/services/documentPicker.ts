export interface PickedDocument {
  /** Null when the document's provider does not report it. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
  /** Deletes any temporary copy, never the user's file. Does not throw. */
  release(): void;
}

export interface DocumentPickerService {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
