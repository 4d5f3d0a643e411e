import { getSunTimes } from '~/lib/astronomy/sunTimes';

const KIRUNA = { lat: 67.85, lon: 20.12 };
const REYKJAVIK = { lat: 64.1466, lon: -21.9426 };
const KIRITIMATI = { lat: 1.87, lon: -157.43 };

describe('getSunTimes', () => {
  it('has neither event in a polar day', () => {
    expect(
      getSunTimes(KIRUNA, new Date('2027-07-01T12:00+02:00'), 120),
    ).toMatchObject({ sunrise: null, sunset: null, dayType: 'polarDay' });
  });

  it('has neither event in a polar night', () => {
    expect(
      getSunTimes(KIRUNA, new Date('2027-12-21T12:00+01:00'), 60),
    ).toMatchObject({ sunrise: null, sunset: null, dayType: 'polarNight' });
  });

  it('keeps a sunset that falls after local midnight', () => {
    const { sunset } = getSunTimes(REYKJAVIK, new Date('2027-06-16T12:00Z'), 0);

    expect(sunset?.toISOString()).toMatch(/^2027-06-17T00:0[01]/);
  });

  it.each(['00:00', '23:59'])(
    'uses the local date at %s, 14 hours ahead of GMT',
    time => {
      const { sunrise } = getSunTimes(
        KIRITIMATI,
        new Date(`2027-01-10T${time}+14:00`),
        840,
      );

      expect(sunrise?.toISOString()).toMatch(/^2027-01-09T16:3/);
    },
  );
});
