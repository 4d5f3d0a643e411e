import { createZoneConverter } from '~/lib/weather/zone';

const PHONE_CLOCK = { getUtcOffsetMinutes: () => 60 };

it.each([
  [
    'Denver before daylight saving',
    'America/Denver',
    '2027-03-14T08:00Z',
    -420,
  ],
  ['Denver an hour later', 'America/Denver', '2027-03-14T09:00Z', -360],
  ['Kathmandu', 'Asia/Kathmandu', '2027-03-14T09:00Z', 345],
  ['a nautical zone', 'Etc/GMT+2', '2027-03-14T09:00Z', -120],
  [
    'an unknown zone, from the response',
    'Mars/Olympus',
    '2027-03-14T09:00Z',
    180,
  ],
])('gives the offset of %s', (_, name, time, expected) => {
  const toZonedTime = createZoneConverter(
    { name, utcOffsetMinutes: 180 },
    PHONE_CLOCK,
  );

  expect(toZonedTime(Date.parse(time)).utcOffsetMinutes).toBe(expected);
});

it('uses the phone’s zone for a forecast without one', () => {
  expect(createZoneConverter(null, PHONE_CLOCK)(0).utcOffsetMinutes).toBe(60);
});
