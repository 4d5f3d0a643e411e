import { fileService } from '~/device/files';
import { isDiskFullError } from '~/lib/storage/diskFull';

const mockPaths = { document: '', cache: '', availableDiskSpace: 0 };
const mockFileSizes = new Map<string, number>();
const mockWrite = jest.fn<number, [content: Uint8Array | string]>();

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: () => Promise.reject(new Error('no such directory')),
}));

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    parentDirectory = { create: jest.fn() };

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockFileSizes.has(this.uri);
    }
    get size() {
      return mockFileSizes.get(this.uri) ?? 0;
    }
    write(content: Uint8Array | string, options?: { append: boolean }) {
      const keptSize = options?.append ? this.size : 0;
      mockFileSizes.set(this.uri, keptSize + mockWrite(content));
    }
    delete() {
      if (!mockFileSizes.delete(this.uri)) throw new Error('does not exist');
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    get Paths() {
      return mockPaths;
    },
  };
});

const writePhoto = () =>
  fileService.writeFile('photos/a.jpg', new Uint8Array(100));

const failWrites = (message: string) =>
  mockWrite.mockImplementation(() => {
    throw new Error(message);
  });

beforeEach(() => {
  mockPaths.document = 'file:///A/Documents';
  mockPaths.cache = 'file:///A/Caches';
  mockPaths.availableDiskSpace = 1e9;
  mockFileSizes.clear();
  mockWrite.mockImplementation(content => content.length);
});

it("follows a change of the documents directory's path", () => {
  fileService.getUri('photos/a.jpg');
  mockPaths.document = 'file:///B/Documents';

  expect(fileService.getUri('photos/a.jpg')).toBe(
    'file:///B/Documents/photos/a.jpg',
  );
});

it('keeps temporary files in the cache directory', () => {
  expect(fileService.getUri('temporary/export/a.csv')).toBe(
    'file:///A/Caches/temporary/export/a.csv',
  );
});

it('appends to the end of a file', async () => {
  await writePhoto();

  await fileService.appendFile('photos/a.jpg', new Uint8Array(20));

  expect(await fileService.getInfo('photos/a.jpg')).toMatchObject({
    sizeBytes: 120,
  });
});

it('reports a short append as a full disk', async () => {
  await writePhoto();
  mockWrite.mockReturnValue(5);

  await expect(
    fileService.appendFile('photos/a.jpg', new Uint8Array(20)),
  ).rejects.toThrow('No space left');
});

it('reports the size of a written file', async () => {
  await writePhoto();

  expect(await fileService.getInfo('photos/a.jpg')).toMatchObject({
    sizeBytes: 100,
  });
});

it('reports a write that stopped short as a full disk', async () => {
  mockWrite.mockReturnValue(40);

  expect(await writePhoto().catch(isDiskFullError)).toBe(true);
});

it('recognises a full disk behind a translated message', async () => {
  failWrites('Das Volume ist voll.');
  mockPaths.availableDiskSpace = 0;

  expect(await writePhoto().catch(isDiskFullError)).toBe(true);
});

it('passes on another write error', async () => {
  failWrites('EACCES');

  await expect(writePhoto()).rejects.toThrow('EACCES');
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileService.deleteFile('photos/a.jpg')).resolves.toBeUndefined();
});

it('lists no names before the directory exists', async () => {
  expect(await fileService.listNames('photos')).toEqual([]);
});
