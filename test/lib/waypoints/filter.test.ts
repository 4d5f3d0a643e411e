import fc from 'fast-check';

import { filterWaypoints } from '~/lib/waypoints/filter';
import { createWaypoint } from '~test/support/waypoints';

const isMatch = (query: string, name: string, note = '') =>
  filterWaypoints([createWaypoint({ name, note })], query).length === 1;

it.each([
  ['CAFE', 'Café Nord'],
  ['nörd', 'Café Nord'],
  [' camp  tromso ', 'Tromsø camp ⛺'],
  ['⛺', 'Tromsø camp ⛺'],
  ['hutte', 'Berghütte'],
  ['(2', 'Gate (2)'],
  ['high st car', 'High Street car park'],
  ['st 1', 'Station 1'],
  ['st a', 'St Anne'],
  ['saint anne', 'St. Anne'],
  ['st anne', 'Saint Anne'],
  ['ft william', 'Fort William'],
  ['BM 1.2', 'BM 1.2'],
  ['BM 1.', 'BM 1.2'],
  ['BM 1,2', 'BM 1.2'],
  ['7', 'WP007'],
  ['wp00', 'WP007'],
  ['09:00', 'Place 10 Jan 09:00'],
  [' ', 'Car'],
])('matches "%s" to "%s"', (query, name) => {
  expect(isMatch(query, name)).toBe(true);
});

it.each([
  ['BM 1.2', 'BM 2.1'],
  ['BM 1.2', 'BM 11.2'],
  ['BM 1.2', 'BM 132'],
  ['BM 1-2', 'BM 2-1'],
  ['st 1', 'Station 21'],
  ['saint', 'Station'],
  ['cafe camp', 'Café Nord'],
  ['c.*r', 'Camp'],
  ['car|camp', 'Car'],
])('does not match "%s" to "%s"', (query, name) => {
  expect(isMatch(query, name)).toBe(false);
});

it('finds words in the name and the note together', () => {
  expect(isMatch('spring august', 'Spring', 'Reliable\nuntil August')).toBe(
    true,
  );
});

it('ignores the text beyond 250 characters', () => {
  expect(isMatch(`${'car '.repeat(63)}boat`, 'Car')).toBe(true);
});

it('matches any name to itself', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 30 }), name => {
      expect(isMatch(name, name)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
