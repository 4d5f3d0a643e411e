import { strFromU8, strToU8 } from 'fflate';

import { DiskFullError } from '~/lib/storage/diskFull';
import type { FileService } from '~/services/files';
import type { Simulator } from '~dev/simulator/state';

const FREE_SPACE_BYTES = 32 * 1024 ** 3;

interface StoredFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
  uri?: string;
}

export interface SimulatedFiles extends FileService {
  /** Stores a file as the camera or the document picker does, and returns the URI for `moveExternalFile`. */
  addExternalFile(bytes: Uint8Array): string;
  /** Reads the file behind a URI from `getUri` or `addExternalFile`, as a native library does. */
  readUri(uri: string): { name: string; bytes: Uint8Array };
  /** Lists every stored file in alphabetical order, external ones included. */
  listPaths(): string[];
}

function createDataUri(path: string, bytes: Uint8Array): string {
  const type = path.endsWith('.jpg')
    ? 'image/jpeg'
    : 'application/octet-stream';
  const base64 = btoa(strFromU8(bytes, true));
  return `data:${type};path=${encodeURIComponent(path)};base64,${base64}`;
}

/** The inverse of `getUri`. The URI of an external file is its path. */
export function parseUriPath(uri: string): string {
  const [, encodedPath] = /^data:[^;]+;path=([^;]+)/.exec(uri) ?? [];
  return encodedPath === undefined ? uri : decodeURIComponent(encodedPath);
}

/** An in-memory file system. Its URIs are data URIs, which an image view can show. */
export function createSimulatedFiles(simulator: Simulator): SimulatedFiles {
  const files = new Map<string, StoredFile>();
  let externalFileCount = 0;

  function getFile(path: string): StoredFile {
    const file = files.get(path);
    if (!file) throw new Error(`ENOENT (No such file or directory): ${path}`);
    return file;
  }

  function storeFile(
    path: string,
    bytes: Uint8Array,
    modifiedAtMs = Date.now(),
  ): void {
    if (simulator.getState().isDiskFull && bytes.length > 0) {
      files.set(path, { bytes: new Uint8Array(), modifiedAtMs });
      throw new DiskFullError(path);
    }
    files.set(path, { bytes, modifiedAtMs });
  }

  async function moveFile(source: string, destination: string): Promise<void> {
    const { bytes, modifiedAtMs } = getFile(source);
    files.delete(source);
    files.set(destination, { bytes, modifiedAtMs });
  }

  const listDescendants = (directory: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    getUri(path) {
      const file = files.get(path);
      if (!file) return createDataUri(path, new Uint8Array());
      file.uri ??= createDataUri(path, file.bytes);
      return file.uri;
    },

    async getInfo(path) {
      const file = files.get(path);
      return file
        ? { sizeBytes: file.bytes.length, modifiedAtMs: file.modifiedAtMs }
        : null;
    },

    getFreeSpaceBytes: async () =>
      simulator.getState().isDiskFull ? 0 : FREE_SPACE_BYTES,

    async listNames(directory) {
      const names = listDescendants(directory).map(path =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },

    readBytes: async path => getFile(path).bytes,

    readText: async path => strFromU8(getFile(path).bytes),

    writeFile: async (path, content) =>
      storeFile(path, typeof content === 'string' ? strToU8(content) : content),

    async appendFile(path, content) {
      const { bytes } = getFile(path);
      const added = typeof content === 'string' ? strToU8(content) : content;
      const joined = new Uint8Array(bytes.length + added.length);
      joined.set(bytes);
      joined.set(added, bytes.length);
      storeFile(path, joined);
    },

    // As on iOS, the copy keeps the modification time.
    async copyFile(source, destination) {
      const { bytes, modifiedAtMs } = getFile(source);
      storeFile(destination, bytes, modifiedAtMs);
    },

    moveFile,

    moveExternalFile: (sourceUri, destination) =>
      moveFile(parseUriPath(sourceUri), destination),

    async deleteFile(path) {
      files.delete(path);
    },

    async deleteDirectory(directory) {
      listDescendants(directory).forEach(path => files.delete(path));
    },

    addExternalFile(bytes) {
      const uri = `external/${++externalFileCount}`;
      files.set(uri, { bytes, modifiedAtMs: Date.now() });
      return uri;
    },

    readUri(uri) {
      const path = parseUriPath(uri);
      return { name: path.replace(/.*\//, ''), bytes: getFile(path).bytes };
    },

    listPaths: () => [...files.keys()].sort(),
  };
}
