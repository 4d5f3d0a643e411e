/** What the fixes of `createWalk` add up to. */
export const WALK_STATS = {
  startedAt: '2027-01-10T12:00:00.000Z',
  totalDistanceM: expect.closeTo(30, 2),
  countedSeconds: 20,
  distanceM: expect.closeTo(30, 2),
  movingSeconds: 20,
  maxSpeedMs: 1.5,
  minAltM: 20,
  maxAltM: 20,
};
