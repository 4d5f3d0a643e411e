export interface ResizedImage {
  /** `quality` is from 0 to 100. The JPEG has none of the source's tags. */
  encodeJpeg(quality: number): Promise<Uint8Array>;
  dispose(): void;
}

export interface ImageResizerService {
  /** Decodes and scales an upright image off the JavaScript thread. Rejects if the file is missing or damaged. */
  resizeImage(
    uri: string,
    size: { width: number; height: number },
  ): Promise<ResizedImage>;
}
