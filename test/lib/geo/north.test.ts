import { getDeclinationDeg } from '~/lib/geo/magneticModel';
import {
  convertDirection,
  convertFromMagnetic,
  convertFromTrue,
  getDisplayNorth,
} from '~/lib/geo/north';

const TRUE_NORTH = getDisplayNorth('true', 15);
const MAGNETIC_NORTH = getDisplayNorth('magnetic', 15);
const NORTH_WITHOUT_FIX = getDisplayNorth('true', null);

describe('getDisplayNorth', () => {
  it('allows true north where the declination is 0', () => {
    expect(getDisplayNorth('true', 0).reference).toBe('true');
  });

  it('falls back to magnetic north without a declination', () => {
    expect(NORTH_WITHOUT_FIX.reference).toBe('magnetic');
  });
});

describe('convertFromMagnetic', () => {
  it('adds an easterly declination across north', () => {
    expect(convertFromMagnetic(355, TRUE_NORTH)).toEqual({
      angleDeg: 10,
      reference: 'true',
    });
  });

  it('leaves the angle unchanged for a magnetic display', () => {
    expect(convertFromMagnetic(355, MAGNETIC_NORTH)).toEqual({
      angleDeg: 355,
      reference: 'magnetic',
    });
  });
});

describe('convertFromTrue', () => {
  it('subtracts an easterly declination across north', () => {
    expect(convertFromTrue(10, MAGNETIC_NORTH)).toEqual({
      angleDeg: 355,
      reference: 'magnetic',
    });
  });

  it('leaves the angle unchanged for a true display', () => {
    expect(convertFromTrue(10, TRUE_NORTH)).toEqual({
      angleDeg: 10,
      reference: 'true',
    });
  });

  it('keeps the true reference without a declination', () => {
    expect(convertFromTrue(10, NORTH_WITHOUT_FIX)).toEqual({
      angleDeg: 10,
      reference: 'true',
    });
  });
});

describe('convertDirection', () => {
  it('shows 120° true as 105.2° magnetic in Seattle', () => {
    const declinationDeg = getDeclinationDeg(
      { lat: 47.6, lon: -122.33 },
      0,
      new Date('2027-01-10'),
    );
    const north = getDisplayNorth('magnetic', declinationDeg);

    expect(
      convertDirection({ angleDeg: 120, reference: 'true' }, north),
    ).toEqual({ angleDeg: expect.closeTo(105.2, 1), reference: 'magnetic' });
  });

  it('converts a magnetic direction for a true display', () => {
    expect(
      convertDirection({ angleDeg: 105, reference: 'magnetic' }, TRUE_NORTH),
    ).toEqual({ angleDeg: 120, reference: 'true' });
  });
});
