import { getPhotoPath, getThumbnailPath } from '~/lib/photos/paths';
import { splitZoom } from '~/lib/photos/zoom';
import { createJpeg, decodeJpeg } from '~test/support/jpeg';
import { buildSnapshot, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';
import { setUpPhotoQueue, type CaptureOptions } from '~test/support/photoQueue';

const SENSOR_SIZE = { width: 4032, height: 3024 };
const SMALL_SIZE = { width: 600, height: 800 };

async function saveImage(
  scene: Parameters<typeof createJpeg>[0],
  options: CaptureOptions = {},
  getPath = getPhotoPath,
) {
  const { takePhoto, files } = await setUpPhotoQueue();
  const photo = await takePhoto(options, await createJpeg(scene));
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
  expect(bounds?.top).toBeCloseTo(702, -1);
});

it.each([
  { headingDeg: 90, offsetX: 26, offsetY: 0 },
  { headingDeg: 180, offsetX: 0, offsetY: 26 },
  { headingDeg: 270, offsetX: -26, offsetY: 0 },
])(
  'points the rose at $headingDeg°',
  async ({ headingDeg, offsetX, offsetY }) => {
    const image = await saveImage(
      { ...SMALL_SIZE, color: 'black' },
      { snapshot: buildSnapshot({ headingDeg, projectName: 'Pier' }) },
    );

    // The rose's centre is at 66, 724.
    expect(image.getBrightness(66 + offsetX, 724 + offsetY)).toBeGreaterThan(
      80,
    );
    expect(image.getBrightness(66 - offsetX, 744 - offsetY)).toBeLessThan(20);
  },
);

it('records the height of the band', async () => {
  const { takePhoto, files } = await setUpPhotoQueue();

  const photo = await takePhoto({}, await createJpeg(SMALL_SIZE));

  const image = await decodeJpeg(
    await files.readBytes(getPhotoPath(photo.fileName)),
  );
  const top = 800 - (photo.stampHeight ?? 0);
  expect(image.getBrightness(599, top - 1)).toBeGreaterThan(120);
  expect(image.getBrightness(599, top)).toBeLessThan(55);
});

describe('night mode', () => {
  const NIGHT_OPTIONS = { nightMode: true, snapshot: SNAPSHOT_WITHOUT_FIELDS };

  it.each([
    [0, 10],
    [25, 80],
    [80, 106],
    [131, 131],
    [175, 175],
  ])('takes a mean of %d to %d', async (mean, expected) => {
    const scene = {
      width: 60,
      height: 80,
      color: `rgb(${mean},${mean},${mean})`,
    };

    const image = await saveImage(scene, NIGHT_OPTIONS);

    expect(Math.abs(image.getBrightness(30, 40) - expected)).toBeLessThan(2);
  });

  it('keeps a lit object in a dark scene distinct from white', async () => {
    const rectangles = [
      { x: 0, y: 0, width: 16, height: 16, color: '#C0C0C0' },
    ];

    const image = await saveImage(
      { width: 60, height: 80, color: '#101010', rectangles },
      NIGHT_OPTIONS,
    );

    expect(image.getBrightness(8, 8)).toBeCloseTo(225, -1);
  });
});

it('makes a thumbnail with a short edge of 480 pixels', async () => {
  const image = await saveImage(SMALL_SIZE, {}, getThumbnailPath);

  expect([image.width, image.height]).toEqual([480, 640]);
});
