import {
  getShortestTurnDeg,
  normalizeDeg,
  toDegrees,
  toRadians,
} from '~/lib/geo/angles';

describe('unit conversion', () => {
  it('converts 180° to π', () => {
    expect(toRadians(180)).toBeCloseTo(3.14159265, 8);
  });

  it('converts π to 180°', () => {
    expect(toDegrees(Math.PI)).toBe(180);
  });
});

describe('normalizeDeg', () => {
  it.each([
    [-90, 270],
    [360, 0],
    [-360, 0],
    [725, 5],
    [-1e-20, 0],
  ])('maps %d° to %d°', (angleDeg, expectedDeg) => {
    expect(normalizeDeg(angleDeg)).toBe(expectedDeg);
  });
});

describe('getShortestTurnDeg', () => {
  it.each([
    [90, 120, 30],
    [120, 90, -30],
    [359, 1, 2],
    [1, 359, -2],
    [0, 180, -180],
    [-710, 20, 10],
  ])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expectedDeg) => {
    expect(getShortestTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });
});
