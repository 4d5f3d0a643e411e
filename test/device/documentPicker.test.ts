import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPickerService } from '~/device/documentPicker';

const mockFile = { bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

const URI =
  Platform.OS === 'ios'
    ? 'file:///tmp/app-Inbox/trip.gpx'
    : 'content://downloads/document/7';

const DOCUMENT = { uri: URI, name: 'trip.gpx', sizeBytes: 2 };

function pickDocument(size?: number) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: URI, name: 'trip.gpx', lastModified: 0, size }],
  });
  return documentPickerService.pickDocument();
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('offers every file type and asks for no copy', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    copyToCacheDirectory: false,
  });
});

it('resolves to null when the user cancels', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPickerService.pickDocument()).toBeNull();
});

it('reports the size without reading the file', async () => {
  expect(await pickDocument(2048)).toMatchObject({ sizeBytes: 2048 });
  expect(mockFile.bytes).not.toHaveBeenCalled();
});

it('reports an unknown size as null', async () => {
  expect(await pickDocument()).toMatchObject({ sizeBytes: null });
});

it('reads the bytes of the picked URI', async () => {
  mockFile.bytes.mockResolvedValue(Uint8Array.of(60, 103));

  expect(await documentPickerService.readDocument(DOCUMENT)).toEqual(
    Uint8Array.of(60, 103),
  );
  expect(File).toHaveBeenCalledWith(URI);
});

it('deletes the copy on iOS and leaves the original on Android', () => {
  documentPickerService.releaseDocument(DOCUMENT);

  expect(mockFile.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('does not throw when the copy cannot be deleted', () => {
  mockFile.delete.mockImplementationOnce(() => {
    throw new Error('path does not exist');
  });

  expect(() => documentPickerService.releaseDocument(DOCUMENT)).not.toThrow();
});
