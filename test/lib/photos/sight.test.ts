import {
  getFocalLength,
  getSlopePercent,
  getTapeScale,
  projectAzimuth,
} from '~/lib/photos/sight';

const FRAME = { width: 390, height: 520 };
const LEVEL_NORTH = { azimuthDeg: 0, elevationDeg: 0 };

it.each([
  { zoom: 1, focalLengthMm: null, expected: 390.6 },
  { zoom: 1, focalLengthMm: 24, expected: 360.6 },
  { zoom: 30, focalLengthMm: 26, expected: 11718 },
])(
  'has a focal length of $expected pt at $zoom x of $focalLengthMm mm',
  ({ zoom, focalLengthMm, expected }) => {
    expect(getFocalLength(FRAME, zoom, focalLengthMm)).toBeCloseTo(expected, 0);
  },
);

it.each([
  [0, 0],
  [45, 400],
  [350, -70.5],
])('draws azimuth %d° at %d pt when facing north', (azimuthDeg, expected) => {
  expect(projectAzimuth(azimuthDeg, LEVEL_NORTH, 400)).toBeCloseTo(expected, 1);
});

it('draws azimuths half as far apart at an elevation of 60°', () => {
  const camera = { azimuthDeg: 0, elevationDeg: 60 };

  expect(projectAzimuth(45, camera, 400)).toBeCloseTo(200);
});

it('draws what is behind the camera outside the frame, on the side of the shorter turn', () => {
  expect(projectAzimuth(179, LEVEL_NORTH, 400)).toBeGreaterThan(2000);
});

it.each([
  [1, 10],
  [2, 5],
  [5, 2],
  [10, 1],
  [30, 0.5],
])('labels the tape at %dx every %d°', (zoom, expected) => {
  const focalLength = getFocalLength(FRAME, zoom, null);

  expect(getTapeScale(focalLength, FRAME.width).labelStepDeg).toBe(expected);
});

it.each([
  [12.4, 22],
  [-45, -100],
])('gives %d° a slope of %d%%', (elevationDeg, expected) => {
  expect(getSlopePercent(elevationDeg)).toBeCloseTo(expected, 0);
});

it('gives a vertical camera no slope', () => {
  expect(getSlopePercent(90)).toBeNull();
});
