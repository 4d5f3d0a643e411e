import {
  encodeReportImage,
  estimateReportSizeBytes,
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

it('estimates 80 detailed photos of 6 MB at 18 MB', () => {
  expect(estimateReportSizeBytes(buildPhotoSeries(80), 480e6)).toBe(18_180_000);
});
