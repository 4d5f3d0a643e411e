export interface SharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Android resolves before the receiving app has read the file, so do not delete it at once. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Opens the messaging composer. Rejects on a device that cannot send an SMS. */
  composeSms(text: string): Promise<void>;
}
