import { imageResizerService } from '~/device/imageResizer';

const mockLoadFromFile = jest.fn();
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: mockLoadFromFile },
}));

const SIZE = { width: 900, height: 1200 };

/** Makes the library load an image of `width`, and returns every image that it creates. */
function setUpImages(width: number) {
  const images: { width: number; isDisposed: boolean }[] = [];

  function createImage(imageWidth: number) {
    const state = { width: imageWidth, isDisposed: false };
    images.push(state);
    return {
      width: imageWidth,
      resizeAsync: async (nextWidth: number) => createImage(nextWidth),
      toEncodedImageDataAsync: async (format: string, quality: number) => ({
        buffer: Uint8Array.of(format === 'jpg' ? quality : 0).buffer,
      }),
      dispose: () => (state.isDisposed = true),
    };
  }

  mockLoadFromFile.mockImplementation(async () => createImage(width));
  return images;
}

it('scales in two steps, and keeps only the last bitmap', async () => {
  const images = setUpImages(3024);

  await imageResizerService.resizeImage('file:///a.jpg', SIZE);

  expect(images).toEqual([
    { width: 3024, isDisposed: true },
    { width: 1800, isDisposed: true },
    { width: 900, isDisposed: false },
  ]);
});

it('keeps an image that already has the size', async () => {
  const images = setUpImages(900);

  await imageResizerService.resizeImage('file:///a.jpg', SIZE);

  expect(images).toEqual([{ width: 900, isDisposed: false }]);
});

it('passes the quality on the library’s scale of 0 to 100', async () => {
  setUpImages(3024);
  const image = await imageResizerService.resizeImage('file:///a.jpg', SIZE);

  expect(await image.encodeJpeg(80)).toEqual(Uint8Array.of(80));
});
