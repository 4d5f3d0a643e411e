import fc from 'fast-check';

import { getPressureReport } from '~/lib/pressure/report';
import type { PressureSample } from '~/lib/pressure/samples';
import { MINUTE_MS } from '~/util/time';
import { createForecast, parseLondonTime } from '~test/support/weather';

const NOW_MS = parseLondonTime('15:00');
const EVERY_5_MINUTES = Array.from(
  { length: 37 },
  (_, index) => 180 - 5 * index,
);

interface Situation {
  /** The change that the weather causes from 3 hours ago until now. */
  changeHpa?: number;
  startAltM?: number;
  climbM?: number;
  isTravelling?: boolean;
  getReportedAltM?: (altM: number, index: number) => number;
}

/** Samples of a phone that moves and climbs at a constant rate. */
function createSamples(
  agesMinutes: number[],
  {
    changeHpa = 0,
    startAltM = 500,
    climbM = 0,
    isTravelling = false,
    getReportedAltM = altM => altM,
  }: Situation,
): PressureSample[] {
  return agesMinutes.map((ageMinutes, index) => {
    const fraction = 1 - ageMinutes / 180;
    const altM = startAltM + climbM * fraction;
    return {
      timeMs: NOW_MS - ageMinutes * MINUTE_MS,
      pressureHpa: 1013 * Math.exp(-altM / 8400) + changeHpa * fraction,
      site: {
        spotId: isTravelling ? index : 0,
        altM: getReportedAltM(altM, index),
      },
    };
  });
}

const getTrend = (samples: PressureSample[]) =>
  getPressureReport(samples, null, NOW_MS)?.trend;

const createSlopedForecast = (hpaPerHour: number) =>
  createForecast({}, index => ({ pressure_msl: 1000 + hpaPerHour * index }));

describe('from the barometer', () => {
  it.each([
    [-7, 'falling'],
    [-0.9, 'steady'],
    [1, 'rising'],
  ])('calls %d hPa in 3 hours %s', (changeHpa, direction) => {
    expect(getTrend(createSamples(EVERY_5_MINUTES, { changeHpa }))).toEqual({
      direction,
      changeHpa,
      source: 'barometer',
    });
  });

  it.each<[string, number[], Situation]>([
    ['at one spot, opened twice', [180, 0], {}],
    ['at sea, opened twice', [180, 0], { startAltM: 2, isTravelling: true }],
    ['on a lake, open throughout', EVERY_5_MINUTES, { isTravelling: true }],
    ['at one spot, opened 160 minutes ago', [160, 0], {}],
    [
      'at sea, opened 5 and 2 hours ago',
      [300, 120, 0],
      { startAltM: 2, isTravelling: true },
    ],
    [
      'at sea, with altitudes of −14 m and 9 m',
      [180, 0],
      {
        startAltM: 2,
        isTravelling: true,
        getReportedAltM: (_, index) => (index === 0 ? -14 : 9),
      },
    ],
  ])('finds a fall %s', (_, ages, situation) => {
    const samples = createSamples(ages, { changeHpa: -6, ...situation });

    expect(getTrend(samples)?.changeHpa).toBe(-6);
  });

  it('keeps the trend through one altitude outlier', () => {
    const samples = createSamples(EVERY_5_MINUTES, {
      changeHpa: -6,
      getReportedAltM: (altM, index) => (index === 36 ? altM + 300 : altM),
    });

    expect(getTrend(samples)?.changeHpa).toBe(-6);
  });

  it.each<[string, number[], Situation]>([
    ['samples that span 2 hours', [120, 60, 0], {}],
    ['a climb of 100 m', EVERY_5_MINUTES, { climbM: 100, isTravelling: true }],
    ['a climb of 100 m on the spot', [180, 0], { climbM: 100 }],
    [
      'a climb of 100 m that the altitude misses',
      [180, 0],
      { climbM: 100, getReportedAltM: () => 500 },
    ],
    ['samples that are 7 hours apart', [420, 0], { changeHpa: -1 }],
    [
      'a climb of 100 m from the shore',
      EVERY_5_MINUTES,
      { startAltM: 0, climbM: 100, isTravelling: true },
    ],
    [
      'a climb of 100 m from the shore that the altitude misses, open throughout',
      EVERY_5_MINUTES,
      {
        startAltM: 0,
        climbM: 100,
        isTravelling: true,
        getReportedAltM: () => 0,
      },
    ],
    [
      'a slow climb of 30 m that noise hides',
      [180, 0],
      { climbM: 30, isTravelling: true, getReportedAltM: () => 515 },
    ],
  ])('gives no trend for %s', (_, ages, situation) => {
    expect(getTrend(createSamples(ages, situation))).toBeNull();
  });

  it('gives no trend across a lift of 30 m that the altitude misses', () => {
    const samples = createSamples(EVERY_5_MINUTES, {}).map((sample, index) => ({
      ...sample,
      pressureHpa: index < 20 ? 1000 : 996.4,
    }));

    expect(getTrend(samples)).toBeNull();
  });

  it('gives no trend without a fix', () => {
    const samples = createSamples(EVERY_5_MINUTES, { changeHpa: -7 });

    expect(
      getTrend(samples.map(sample => ({ ...sample, site: null }))),
    ).toBeNull();
  });

  it('reads no walk uphill with 15 m of altitude noise as a quick fall', () => {
    fc.assert(
      fc.property(
        fc.record({
          startAltM: fc.constantFrom(0, 500, 3000),
          climbM: fc.integer({ min: 0, max: 150 }),
          isTravelling: fc.constant(true),
        }),
        fc.subarray(EVERY_5_MINUTES.slice(1, -1)),
        fc.array(fc.integer({ min: -15, max: 15 }), {
          minLength: 37,
          maxLength: 37,
        }),
        (situation, ages, errorsM) => {
          const samples = createSamples([180, ...ages, 0], {
            ...situation,
            getReportedAltM: (altM, index) => altM + (errorsM[index] ?? 0),
          });

          // Shipping forecasts call 3.6 hPa in 3 hours "falling quickly".
          expect(getTrend(samples)?.changeHpa ?? 0).toBeGreaterThan(-3.6);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it('splits the line at a gap', () => {
    const samples = createSamples([180, 175, 170, 5, 0], {});

    const report = getPressureReport(samples, null, NOW_MS);

    expect(report?.pastLines.map(line => line.length)).toEqual([3, 2]);
  });

  it('reports nothing from samples that ended an hour ago', () => {
    expect(
      getPressureReport(createSamples([240, 60], {}), null, NOW_MS),
    ).toBeNull();
  });
});

describe('with a forecast', () => {
  it('uses it after a climb', () => {
    const samples = createSamples(EVERY_5_MINUTES, { climbM: 100 });

    expect(
      getPressureReport(samples, createSlopedForecast(0.5), NOW_MS),
    ).toMatchObject({
      present: { pressureHpa: 1007.5 },
      trend: { direction: 'rising', changeHpa: 1.5, source: 'forecast' },
    });
  });

  it('continues the barometer’s line with its changes', () => {
    const samples = createSamples([180, 0], { startAltM: 0, changeHpa: -3 });

    const report = getPressureReport(samples, createSlopedForecast(-1), NOW_MS);

    expect(report?.comingLines[0]?.slice(0, 2)).toMatchObject([
      { pressureHpa: 1010 },
      { pressureHpa: 1009 },
    ]);
  });

  it('splits the line at a null', () => {
    const forecast = createForecast({}, index =>
      index === 6 ? { pressure_msl: null } : {},
    );

    const report = getPressureReport([], forecast, NOW_MS);

    expect(report?.pastLines.map(line => line.length)).toEqual([3, 9]);
  });

  it('gives no trend before it has 3 past hours', () => {
    const nowMs = parseLondonTime('02:00');

    expect(getPressureReport([], createForecast(), nowMs)?.trend).toBeNull();
  });
});
