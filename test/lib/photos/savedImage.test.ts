import { getPhotoPath, getThumbnailPath } from '~/lib/photos/paths';
import type { CaptureOptions } from '~/lib/photos/savePhoto';
import { splitZoom } from '~/lib/photos/zoom';
import { createJpeg, decodeJpeg } from '~test/support/jpeg';
import { SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';
import { setUpPhotoStore } from '~test/support/photoStore';

const SENSOR_SIZE = { width: 4032, height: 3024 };
const SMALL_SIZE = { width: 600, height: 800 };

async function saveImage(
  scene: Parameters<typeof createJpeg>[0],
  options: Partial<CaptureOptions> = {},
  getPath = getPhotoPath,
) {
  const { takePhoto, files } = await setUpPhotoStore();
  const { photo } = await takePhoto(options, await createJpeg(scene));
  return decodeJpeg(await files.readBytes(getPath(photo.fileName)));
}

describe.each([
  {
    pose: 'landscape',
    exifOrientation: 1,
    width: 4032,
    height: 3024,
    markX: 9,
  },
  {
    pose: 'portrait',
    exifOrientation: 6,
    width: 3024,
    height: 4032,
    markX: 3014,
  },
])('a 12 MP $pose capture', ({ exifOrientation, width, height, markX }) => {
  let image: Awaited<ReturnType<typeof decodeJpeg>>;

  beforeAll(async () => {
    const rectangles = [{ x: 0, y: 0, width: 99, height: 99, color: 'black' }];
    image = await saveImage({ ...SENSOR_SIZE, exifOrientation, rectangles });
  });

  it('keeps its pixel count', () => {
    expect([image.width, image.height]).toEqual([width, height]);
  });

  it('is upright', () => {
    expect(image.getBrightness(markX, 9)).toBe(0);
  });

  it('has white text in the bottom quarter only', () => {
    expect(image.findWhiteBounds()?.top).toBeGreaterThan(height * 0.75);
  });

  it('has a dark band that reaches the bottom corners', () => {
    expect(image.getBrightness(0, height - 1)).toBeLessThan(55);
    expect(image.getBrightness(width - 1, height - 1)).toBeLessThan(55);
  });
});

it('enlarges a 30x crop so that the stamp stays legible', async () => {
  const image = await saveImage(SENSOR_SIZE, { zoom: 30, cropFactor: 15 });

  expect([image.width, image.height]).toEqual([1920, 1440]);
  expect(image.findWhiteBounds()?.top).toBeLessThan(1200);
});

it.each([2, 100])(
  'has the same field of view at 5x when the maximum zoom is %dx',
  async maxZoom => {
    const { deviceZoom, cropFactor } = splitZoom(5, { baseZoom: 1, maxZoom });
    const width = 40 * deviceZoom;
    const target = { x: 300 - width / 2, y: 0, width, height: 800 };

    const image = await saveImage(
      { ...SMALL_SIZE, rectangles: [{ ...target, color: 'white' }] },
      { zoom: 5, cropFactor, snapshot: SNAPSHOT_WITHOUT_FIELDS },
    );

    expect(image.findWhiteBounds()).toMatchObject({
      left: expect.closeTo(200, -1),
      right: expect.closeTo(400, -1),
    });
  },
);

it('draws no band when every field is off', async () => {
  const image = await saveImage(SMALL_SIZE, {
    snapshot: SNAPSHOT_WITHOUT_FIELDS,
  });

  expect(image.getBrightness(0, 799)).toBe(128);
});

it.each([
  ['with spaces', 'Llanfair Pwllgwyngyll '.repeat(40)],
  ['without spaces', 'Llanfairpwllgwyngyll'.repeat(40)],
])('wraps a long name %s to three lines', async (_, placeName) => {
  const image = await saveImage(SMALL_SIZE, {
    snapshot: { ...SNAPSHOT_WITHOUT_FIELDS, placeName },
  });

  const bounds = image.findWhiteBounds();
  expect(bounds?.right).toBeLessThan(580);
  expect(bounds?.top).toBeCloseTo(692, -1);
});

it('brightens a dark scene in night mode', async () => {
  const scene = { ...SMALL_SIZE, color: '#202020' };

  const image = await saveImage(scene, { nightMode: true });

  expect(image.getBrightness(300, 300)).toBeCloseTo(60, -1);
});

it('keeps highlights distinct from white in night mode', async () => {
  const scene = { ...SMALL_SIZE, color: '#C0C0C0' };

  const image = await saveImage(scene, { nightMode: true });

  expect(image.getBrightness(300, 300)).toBeCloseTo(239, -1);
});

it('makes a thumbnail with a short edge of 360 pixels', async () => {
  const image = await saveImage(SMALL_SIZE, {}, getThumbnailPath);

  expect([image.width, image.height]).toEqual([360, 480]);
});
