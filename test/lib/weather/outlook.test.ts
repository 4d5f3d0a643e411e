import { getLocalTemperatureC, getOutlook } from '~/lib/weather/outlook';
import { createForecast, LONDON, parseLondonTime } from '~test/support/weather';

const getOutlookAt = (timeMs: number) =>
  getOutlook(createForecast(), { timeMs, utcOffsetMinutes: 60 });

describe('getOutlook', () => {
  it('presents the current conditions for an hour', () => {
    expect(getOutlookAt(parseLondonTime('15:30'))).toMatchObject({
      present: { tempC: 12.4 },
      isPresentForecast: false,
    });
  });

  it('presents the forecast for the hour after that', () => {
    expect(getOutlookAt(parseLondonTime('15:31'))).toMatchObject({
      present: { tempC: 15 },
      isPresentForecast: true,
    });
  });

  it('lists 24 hours from the present', () => {
    const { hours } = getOutlookAt(parseLondonTime('14:32'));

    expect(hours).toHaveLength(24);
    expect([hours[0]?.tempC, hours[1]?.tempC, hours[23]?.tempC]).toEqual([
      12.4, 15, 13,
    ]);
  });

  it('lists the remaining hours at the end of the forecast', () => {
    const { hours } = getOutlookAt(Date.parse('2027-06-18T22:10:00+01:00'));

    expect(hours.map(hour => hour.tempC)).toEqual([22, 23]);
  });

  it('drops the days that have passed', () => {
    const { days } = getOutlookAt(Date.parse('2027-06-17T00:10:00+01:00'));

    expect(days.map(day => day.date)).toEqual(['2027-06-17', '2027-06-18']);
  });
});

describe('getLocalTemperatureC', () => {
  it.each([
    ['the current temperature while it is recent', '14:45', 51.5, 12.4],
    ['the forecast for the hour later on', '19:10', 51.5, 19],
    ['null after 6 hours', '20:31', 51.5, null],
    ['null beyond 15 km', '14:45', 51.65, null],
  ])('returns %s', (_, time, lat, expected) => {
    expect(
      getLocalTemperatureC(
        createForecast(),
        { ...LONDON, lat },
        parseLondonTime(time),
      ),
    ).toBe(expected);
  });
});
