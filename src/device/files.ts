import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { DiskFullError } from '~/lib/storage/diskFull';
import type { FilePath, FileService } from '~/services/files';

const MIN_FREE_SPACE_BYTES = 1024 * 1024;

const getRoot = (path: string) =>
  path.startsWith('temporary') ? Paths.cache : Paths.document;
const getFile = (path: FilePath) => new File(getRoot(path), path);
const getDirectory = (path: string) => new Directory(getRoot(path), path);

async function createFile(
  path: FilePath,
  sizeBytes: number,
  writeContent: (file: File) => Promise<void> | void,
): Promise<void> {
  const file = getFile(path);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await writeContent(file);
  } catch (error) {
    // iOS translates its error messages, so the free space identifies the cause.
    throw Paths.availableDiskSpace < sizeBytes + MIN_FREE_SPACE_BYTES
      ? new DiskFullError(path, { cause: error })
      : error;
  }
}

function moveToPath(source: File, destination: FilePath): Promise<void> {
  return createFile(destination, 0, file =>
    source.move(file, { overwrite: true }),
  );
}

export const fileService: FileService = {
  getUri: path => getFile(path).uri,

  async getInfo(path) {
    const file = getFile(path);
    return file.exists
      ? { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 }
      : null;
  },

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,

  async listNames(path) {
    const directory = getDirectory(path);
    // Directory.list() blocks the JavaScript thread and creates a native object per entry.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  readBytes: async path => getFile(path).bytes(),

  readText: async path => getFile(path).text(),

  writeFile: async (path, content) =>
    createFile(path, content.length, file => {
      file.write(content);
      // Android writes bytes with one FileChannel.write, which stops short without an error when the disk fills.
      if (file.size < content.length) throw new DiskFullError(path);
    }),

  appendFile: async (path, content) =>
    createFile(path, content.length, file => {
      const minSizeBytes = file.size + content.length;
      file.write(content, { append: true });
      if (file.size < minSizeBytes) throw new DiskFullError(path);
    }),

  async copyFile(source, destination) {
    const sourceFile = getFile(source);
    await createFile(destination, sourceFile.size, file =>
      sourceFile.copy(file, { overwrite: true }),
    );
  },

  moveFile: async (source, destination) =>
    moveToPath(getFile(source), destination),

  moveExternalFile: async (sourceUri, destination) =>
    moveToPath(new File(sourceUri), destination),

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
