export class DiskFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`No space left on device while writing ${path}`, options);
    this.name = 'DiskFullError';
  }
}

// The native modules report the cause only in the message: Android's errno text, Foundation's
// NSFileWriteOutOfSpaceError (code 640) and SQLite's SQLITE_FULL.
const DISK_FULL_MESSAGE =
  /ENOSPC|No space left on device|NSCocoaErrorDomain Code=640|out of space|isn.t enough space|database or disk is full/;

/** Recognises a full disk in a rejection from the file service or the database. */
export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_MESSAGE.test(String(error));
}
