import { getDeviationDeg } from '~/lib/geo/deviation';

it.each([
  [90, 120, 30],
  [10, 350, -20],
  [350, 10, 20],
])(
  'gives the turn from %d° to %d° as %d°',
  (headingDeg, bearingDeg, expectedDeg) => {
    expect(getDeviationDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
  },
);

it.each([88, 92, 87.6, 92.4])('is on a bearing of 90° at %d°', headingDeg => {
  expect(getDeviationDeg(headingDeg, 90)).toBe(0);
});

it.each([
  [87.5, 3],
  [92.5, -3],
])(
  'never gives a turn of 2°: %d° is %d° from 90°',
  (headingDeg, expectedDeg) => {
    expect(getDeviationDeg(headingDeg, 90)).toBe(expectedDeg);
  },
);
