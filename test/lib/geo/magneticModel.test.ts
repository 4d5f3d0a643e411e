import { getDeclinationDeg, getMagneticField } from '~/lib/geo/magneticModel';

const SEATTLE = { lat: 47.6, lon: -122.33 };

function getSeattleDeclinationDeg(isoDate: string): number {
  return getDeclinationDeg(SEATTLE, 0, new Date(isoDate));
}

describe('getDeclinationDeg', () => {
  it('is 14.8° east in Seattle', () => {
    expect(getSeattleDeclinationDeg('2027-01-10')).toBeCloseTo(14.8, 1);
  });

  it('continues the annual change after the model expires', () => {
    expect(getSeattleDeclinationDeg('2031-01-10')).toBeCloseTo(14.3, 1);
  });

  it('logs no error after the model expires', () => {
    const consoleError = jest.spyOn(console, 'error');

    getSeattleDeclinationDeg('2031-01-10');

    expect(consoleError).not.toHaveBeenCalled();
    consoleError.mockRestore();
  });

  it('stops extrapolating in 2035', () => {
    expect(getSeattleDeclinationDeg('2099-01-01')).toBe(
      getSeattleDeclinationDeg('2035-01-01'),
    );
  });

  it('uses the newest model when the clock has been reset to 1970', () => {
    expect(getSeattleDeclinationDeg('1970-01-01')).toBeCloseTo(14.8, 0);
  });
});

describe('getMagneticField', () => {
  it('matches an official WMM2025 test value, 51 km above the southern hemisphere', () => {
    expect(
      getMagneticField({ lat: -33, lon: 109 }, 51_000, new Date('2025-01-01')),
    ).toEqual({
      declinationDeg: expect.closeTo(-5.49, 2),
      horizontalUt: expect.closeTo(21.838, 3),
      downUt: expect.closeTo(-52.71, 2),
    });
  });
});
