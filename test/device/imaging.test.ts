import { imagingService } from '~/device/imaging';

const mockOnSkiaLoad = jest.fn();

jest.mock('@shopify/react-native-skia', () => {
  mockOnSkiaLoad();
  return {};
});

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({
        uri: 'raw_inter',
        localUri: 'file:///cache/inter.ttf',
      }),
    }),
  },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn(uri => ({ bytes: async () => `bytes of ${uri}` })),
}));

it('loads Skia on first use, not on import', async () => {
  expect(mockOnSkiaLoad).not.toHaveBeenCalled();

  await imagingService.loadSkia();

  expect(mockOnSkiaLoad).toHaveBeenCalledTimes(1);
});

it("reads a font from the asset's local copy", async () => {
  const { body } = await imagingService.loadStampFonts();

  expect(body).toBe('bytes of file:///cache/inter.ttf');
});
