import { clockService } from '~/device/clock';

let mockTimeZone = 'UTC';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockTimeZone }],
}));

// As on Hermes, a new format takes the system's present zone, while Date stays in the zone of the launch.
const { DateTimeFormat } = Intl;
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation(
    (locale, options) =>
      new DateTimeFormat(locale, { ...options, timeZone: mockTimeZone }),
  );

const JANUARY_MS = Date.UTC(2027, 0, 10);
const JULY_MS = Date.UTC(2027, 6, 10);

it.each([
  ['Europe/London', 0],
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -210],
  ['Pacific/Kiritimati', 840],
])('gives %s a January offset of %i minutes', (timeZone, expected) => {
  mockTimeZone = timeZone;

  expect(clockService.getUtcOffsetMinutes(JANUARY_MS)).toBe(expected);
});

it('applies the daylight-saving time of the given instant', () => {
  mockTimeZone = 'Europe/Berlin';

  expect([JANUARY_MS, JULY_MS].map(clockService.getUtcOffsetMinutes)).toEqual([
    60, 120,
  ]);
});

it('follows a change of time zone while the app runs', () => {
  mockTimeZone = 'Europe/Berlin';
  clockService.getUtcOffsetMinutes(JANUARY_MS);

  mockTimeZone = 'Asia/Tokyo';

  expect(clockService.getUtcOffsetMinutes(JANUARY_MS)).toBe(540);
});
