import {
  encodeReportImage,
  estimateReportSizeBytes,
  getImageLimitBytes,
} from '~/lib/report/photoImage';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulator } from '~dev/simulator/state';
import { buildPhoto } from '~test/support/photos';
import { buildPhotoSeries } from '~test/support/storePhotos';

/** Encodes a 12 MP photo whose JPEG grows by `bytesPerQuality` with each step of quality. */
async function encodePhoto(bytesPerQuality: number) {
  const dispose = jest.fn();
  const resizeImage = jest.fn(async (_uri: string, _size: object) => ({
    encodeJpeg: async (quality: number) =>
      new Uint8Array(quality * bytesPerQuality),
    dispose,
  }));
  const files = createSimulatedFiles(createSimulator());

  const { length } = await encodeReportImage(
    { files, imageResizer: { resizeImage } },
    buildPhoto('a'),
    225_000,
  );
  return { quality: length / bytesPerQuality, resizeImage, dispose };
}

it('scales the long edge to 1200 pixels', async () => {
  const { resizeImage } = await encodePhoto(1000);

  expect(resizeImage.mock.calls[0]?.[1]).toEqual({ width: 900, height: 1200 });
});

it.each([
  [2000, 80],
  [4000, 50],
])(
  'encodes a photo of %d bytes per step of quality at %d, to stay within 225 kB',
  async (bytesPerQuality, expected) => {
    expect((await encodePhoto(bytesPerQuality)).quality).toBe(expected);
  },
);

it('releases the bitmap', async () => {
  expect((await encodePhoto(1000)).dispose).toHaveBeenCalledTimes(1);
});

it.each([
  [80, 0, 225_000],
  [80, 4_000_000, 175_000],
  [80, 30_000_000, 100_000],
  [10, 4_000_000, 225_000],
  [800, 40_000_000, 175_000],
])(
  'limits each of %d photos beside %d bytes of rasterized text to %d bytes',
  (photoCount, textBytes, expected) => {
    expect(getImageLimitBytes(photoCount, textBytes)).toBe(expected);
  },
);

it.each([
  ['صدع '.repeat(25), 25_000],
  ['🧱 '.repeat(20), 15_000],
  ['Größe “3 m” – Трещина ρωγμή €', 0],
])('adds the images of the note %j to the estimate', (note, expected) => {
  const estimateSizeBytes = (text: string) =>
    estimateReportSizeBytes([buildPhoto('a', { note: text })], 6e6);

  expect(estimateSizeBytes(note) - estimateSizeBytes('')).toBe(expected);
});

it('estimates 80 detailed photos of 6 MB at 18 MB', () => {
  expect(estimateReportSizeBytes(buildPhotoSeries(80), 480e6)).toBe(18_180_000);
});
