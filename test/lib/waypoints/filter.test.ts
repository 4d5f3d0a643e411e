import fc from 'fast-check';

import { filterWaypoints } from '~/lib/waypoints/filter';
import { createWaypoint, createWaypoints } from '~test/support/waypoints';

const isMatch = async (query: string, name: string, note = '') =>
  (await filterWaypoints([createWaypoint({ name, note })], query)).length === 1;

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
])('matches "%s" to "%s"', async (query, name) => {
  expect(await isMatch(query, name)).toBe(true);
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
])('does not match "%s" to "%s"', async (query, name) => {
  expect(await isMatch(query, name)).toBe(false);
});

it('finds words in the name and the note together', async () => {
  expect(
    await isMatch('spring august', 'Spring', 'Reliable\nuntil August'),
  ).toBe(true);
});

it('ignores the text beyond 250 characters', async () => {
  expect(await isMatch(`${'car '.repeat(63)}boat`, 'Car')).toBe(true);
});

it('matches any name to itself', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ maxLength: 30 }), async name => {
      expect(await isMatch(name, name)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('a list that takes longer than one task', () => {
  const waypoints = createWaypoints(120, () => ({ name: 'Car' }));

  beforeEach(() => {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 15));
  });

  afterEach(() => jest.restoreAllMocks());

  it('is filtered whole', async () => {
    expect(await filterWaypoints(waypoints, 'car')).toEqual(waypoints);
  });

  it('is not filtered further once a later task aborts the signal', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const matches = await filterWaypoints(waypoints, 'car', controller.signal);

    expect(matches.length).toBeLessThan(waypoints.length);
  });
});
