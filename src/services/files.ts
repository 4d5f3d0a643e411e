export type StorageArea = 'photos' | 'thumbnails' | 'temporary';

/**
 * A file or directory in the app's storage, such as 'temporary/export/photos.csv'. It is relative because the
 * absolute path of the iOS container changes on update. The first start-up step empties 'temporary'.
 */
export type FilePath = `${StorageArea}/${string}`;

export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * A method that writes creates the parent directories and replaces an existing file. `isDiskFullError` recognises
 * its rejection on a full disk, after which a partial file can remain.
 */
export interface FileService {
  /** For image views, the share sheet and native libraries. Do not store it. */
  getUri(path: FilePath): string;
  /** Resolves to null if the file does not exist. */
  getInfo(path: FilePath): Promise<FileInfo | null>;
  getFreeSpaceBytes(): Promise<number>;
  /** Lists the names of the direct children; none if the directory does not exist. */
  listNames(directory: StorageArea | FilePath): Promise<string[]>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readText(path: FilePath): Promise<string>;
  /** Text is written as UTF-8. */
  writeFile(path: FilePath, content: Uint8Array | string): Promise<void>;
  /** Adds to the end of an existing file. */
  appendFile(path: FilePath, content: Uint8Array | string): Promise<void>;
  copyFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Atomic within one storage area. */
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Takes over a file that the camera or the document picker wrote. */
  moveExternalFile(sourceUri: string, destination: FilePath): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes the content too. A missing directory is not an error. */
  deleteDirectory(directory: 'temporary' | FilePath): Promise<void>;
}
