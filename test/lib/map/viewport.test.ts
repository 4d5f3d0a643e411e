import {
  estimateViewport,
  fitCamera,
  getMetresPerPoint,
  isSimilarViewport,
  TYPICAL_MAP_SIZE,
} from '~/lib/map/viewport';

const SIZE = { width: 256, height: 512 };

describe('fitCamera', () => {
  it('fits a line to the width', () => {
    const line = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 45 },
    ];

    expect(fitCamera(line, SIZE)).toEqual({
      center: { lat: 0, lon: 22.5 },
      zoom: 3,
    });
  });

  it('fits a line to the height, about its middle on the map', () => {
    const line = [
      { lat: 0, lon: 0 },
      { lat: 66.51326, lon: 0 },
    ];

    expect(fitCamera(line, SIZE)).toEqual({
      center: { lat: expect.closeTo(40.98), lon: 0 },
      zoom: expect.closeTo(3),
    });
  });

  it('takes the short way across the antimeridian', () => {
    const line = [
      { lat: 0, lon: 170 },
      { lat: 0, lon: -145 },
    ];

    expect(fitCamera(line, SIZE)).toEqual({
      center: { lat: 0, lon: -167.5 },
      zoom: 3,
    });
  });

  it('stops at street level', () => {
    expect(fitCamera([{ lat: 46, lon: 8 }], SIZE).zoom).toBe(16);
  });
});

it.each([
  [0, 2.389],
  [60, 1.194],
])(
  'has at zoom 16 and latitude %d a scale of %d m per point',
  (lat, expected) => {
    const viewport = estimateViewport({ lat, lon: 0 }, 16);

    expect(getMetresPerPoint(viewport, TYPICAL_MAP_SIZE.width)).toBeCloseTo(
      expected,
      3,
    );
  },
);

it.each([
  [true, { center: { lat: 0.04, lon: 0 } }],
  [false, { center: { lat: 0.06, lon: 0 } }],
  [false, { lonSpanDeg: 1.1 }],
])('isSimilarViewport is %p after the change %j', (expected, change) => {
  const viewport = { center: { lat: 0, lon: 0 }, latSpanDeg: 1, lonSpanDeg: 1 };

  expect(isSimilarViewport(viewport, { ...viewport, ...change }, 0.05)).toBe(
    expected,
  );
});
