import { getConeHeadingDeg } from '~/lib/map/symbols';

describe('getConeHeadingDeg', () => {
  it('adds the declination and rounds to 3°', () => {
    expect(getConeHeadingDeg({ headingDeg: 355, accuracyDeg: 5 }, 14.8)).toBe(
      9,
    );
  });

  it('is null when the heading could lie outside the cone', () => {
    expect(
      getConeHeadingDeg({ headingDeg: 90, accuracyDeg: 31 }, 0),
    ).toBeNull();
  });

  it('is null without a declination', () => {
    expect(
      getConeHeadingDeg({ headingDeg: 90, accuracyDeg: 5 }, null),
    ).toBeNull();
  });
});
