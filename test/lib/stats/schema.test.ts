import { createStatsSchema } from '~/lib/stats/schema';

const FORMAT_1_STATS = {
  startedAt: '2027-01-10T12:00:00.000Z',
  maxSpeedMs: 2,
  distanceM: 300,
  movingSeconds: 200,
  minAltM: -3,
  maxAltM: 40,
};

it('takes the totals that format 1 lacks from its moving totals', () => {
  expect(createStatsSchema(0).parse(FORMAT_1_STATS)).toEqual({
    ...FORMAT_1_STATS,
    totalDistanceM: 300,
    countedSeconds: 200,
  });
});

it('keeps stored totals', () => {
  const stats = { ...FORMAT_1_STATS, totalDistanceM: 450, countedSeconds: 900 };

  expect(createStatsSchema(0).parse(stats)).toEqual(stats);
});
