import { createI18n } from '~/lib/i18n';
import { formatDuration } from '~/util/duration';
import { formatTime, isSameDay } from '~/util/time';

const timeMs = Date.parse('2027-06-12T23:30:00Z');

it('formats at an offset that is not a whole hour', () => {
  expect(formatTime({ timeMs, utcOffsetMinutes: 345 }, 'isoDateTime')).toBe(
    '2027-06-13T05:15:00+05:45',
  );
});

it.each([
  ['en', 'Sat 12 Jun 2027'],
  ['de', 'Sa. 12. Juni 2027'],
  ['fr', 'sam. 12 juin 2027'],
  ['es', 'sáb. 12 jun. 2027'],
] as const)('formats a date in %s', (language, expected) => {
  expect(
    formatTime({ timeMs, utcOffsetMinutes: 0 }, 'weekdayDate', language),
  ).toBe(expected);
});

it('compares days at the local offset', () => {
  expect(
    isSameDay(
      { timeMs, utcOffsetMinutes: 0 },
      { timeMs, utcOffsetMinutes: 60 },
    ),
  ).toBe(false);
});

it.each([
  [59.4, '59 s'],
  [59.6, '1 min'],
  [3590, '1 h 0 min'],
  [11_100, '3 h 5 min'],
  [260_000, '3 d'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS, createI18n('en').t)).toBe(expected);
});
