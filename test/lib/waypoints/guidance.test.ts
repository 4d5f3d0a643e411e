import { getDestination } from '~/lib/geo/geodesic';
import { getDeclinationDeg } from '~/lib/geo/magneticModel';
import { convertFromTrue } from '~/lib/geo/north';
import type { Fix, Position } from '~/lib/geo/types';
import { getGuidance } from '~/lib/waypoints/guidance';

const TARGET = { lat: 47.6, lon: -122.33 };
const START = { lat: 47.61, lon: -122.32 };

function createFix(position: Position, accuracyM = 8): Fix {
  return {
    ...position,
    accuracyM,
    altM: null,
    speedMs: null,
    courseDeg: null,
    time: 0,
  };
}

function createFixAtDistance(distanceM: number, accuracyM?: number): Fix {
  return createFix(getDestination(TARGET, 0, distanceM), accuracyM);
}

it('gives 1.34 km on 214° true across Seattle', () => {
  expect(getGuidance(createFix(START), null, TARGET)).toMatchObject({
    distanceM: expect.closeTo(1340, -1),
    bearingDeg: expect.closeTo(214, 0),
  });
});

it('gives a bearing across Seattle that is 199° magnetic', () => {
  const guidance = getGuidance(createFix(START), null, TARGET);
  const trueDeg = guidance.status === 'enRoute' ? guidance.bearingDeg : NaN;
  const declinationDeg = getDeclinationDeg(START, 0, new Date('2027-01-10'));

  expect(
    convertFromTrue(trueDeg, { reference: 'magnetic', declinationDeg })
      .angleDeg,
  ).toBeCloseTo(199, 0);
});

it('gives the time at the present speed', () => {
  expect(getGuidance(createFixAtDistance(900), 1.5, TARGET)).toMatchObject({
    durationS: expect.closeTo(600),
  });
});

it.each([null, 0, 0.5])('gives no time at a speed of %s m/s', speedMs => {
  expect(getGuidance(createFixAtDistance(900), speedMs, TARGET)).toMatchObject({
    durationS: null,
  });
});

it('gives a bearing but no time from a coarse fix far from the target', () => {
  expect(
    getGuidance(createFixAtDistance(9000, 2000), 1.5, TARGET),
  ).toMatchObject({
    bearingDeg: expect.closeTo(180),
    durationS: null,
  });
});

it.each([
  { distanceM: 7.9, accuracyM: 8, status: 'arrived' },
  { distanceM: 8.1, accuracyM: 8, status: 'enRoute' },
  { distanceM: 4.9, accuracyM: 1, status: 'arrived' },
  { distanceM: 49, accuracyM: 50, status: 'arrived' },
  { distanceM: 10, accuracyM: 51, status: 'uncertain' },
  { distanceM: 1340, accuracyM: 3000, status: 'uncertain' },
])(
  'is $status at $distanceM m with an accuracy of $accuracyM m',
  ({ distanceM, accuracyM, status }) => {
    const fix = createFixAtDistance(distanceM, accuracyM);

    expect(getGuidance(fix, null, TARGET).status).toBe(status);
  },
);
