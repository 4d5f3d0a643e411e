import { getMoonPosition, getSunPosition } from '~/lib/astronomy/positions';
import { getSunTimes } from '~/lib/astronomy/sunTimes';

// The expected azimuths are from the JPL DE421 ephemeris.
const GULF_OF_CALIFORNIA = { lat: 26.911, lon: -111.7968 };
const AFTERNOON = new Date('2026-03-01T22:29:52Z');

describe('getSunPosition', () => {
  it('gives the azimuth clockwise from north', () => {
    expect(
      getSunPosition(GULF_OF_CALIFORNIA, AFTERNOON).azimuthDeg,
    ).toBeCloseTo(236.54, 1);
  });

  it.each([
    [-5, true],
    [5, false],
  ])('at %d s from sunset, has isAboveHorizon %s', (offsetS, expected) => {
    const { sunset } = getSunTimes(GULF_OF_CALIFORNIA, AFTERNOON, -420);
    const date = new Date(Number(sunset) + offsetS * 1000);

    expect(getSunPosition(GULF_OF_CALIFORNIA, date).isAboveHorizon).toBe(
      expected,
    );
  });
});

describe('getMoonPosition', () => {
  it('gives the azimuth of a moon below the horizon', () => {
    expect(getMoonPosition(GULF_OF_CALIFORNIA, AFTERNOON)).toMatchObject({
      azimuthDeg: expect.closeTo(61.51, 1),
      isAboveHorizon: false,
    });
  });

  it('gives the azimuth of a moon above the horizon', () => {
    expect(
      getMoonPosition(
        { lat: 7.5143, lon: 177.876 },
        new Date('2029-12-20T17:16:13Z'),
      ),
    ).toMatchObject({
      azimuthDeg: expect.closeTo(292.33, 1),
      isAboveHorizon: true,
    });
  });
});
