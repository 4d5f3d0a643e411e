export interface ZipRequest {
  /** Its files become the entries at the archive's root. */
  directoryUri: string;
  /** Must not exist, and its parent directory must. */
  archiveUri: string;
  signal: AbortSignal;
  /** Reports the finished share of the entries, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ArchiveService {
  /**
   * Stores the files uncompressed. It settles only when writing has stopped, also after `signal` is aborted, which
   * rejects it. A rejection does not name a full disk on iOS, and can leave a partial archive.
   */
  createZip(request: ZipRequest): Promise<void>;
}
