import type { Forecast } from '~/lib/weather/forecast';
import { HOUR_MS, MINUTE_MS } from '~/util/time';

import {
  isWeatherRate,
  MAX_SAMPLE_INTERVAL_MS,
  selectSameHeightSamples,
} from './sameHeight';
import {
  HISTORY_DURATION_MS,
  type PressurePoint,
  type PressureSample,
} from './samples';

const TREND_DURATION_MS = 3 * HOUR_MS;
/** The barometer runs only while the app is open, so the trend needs a sample whose age is in this range. */
const MIN_SPAN_MS = 150 * MINUTE_MS;
const MAX_SPAN_MS = 6 * HOUR_MS;
const MIN_UNSTEADY_CHANGE_HPA = 1;

type PressureSource = 'barometer' | 'forecast';

export interface PressureTrend {
  direction: 'rising' | 'falling' | 'steady';
  /** Over the last three hours, to a tenth. */
  changeHpa: number;
  source: PressureSource;
}

export interface PressureReport {
  /** The barometer's values are at the phone's height, and the forecast's at sea level. */
  source: PressureSource;
  present: PressurePoint;
  trend: PressureTrend | null;
  /** Lines without gaps, up to `present`. */
  pastLines: PressurePoint[][];
  /** The forecast's changes, from `present` on. */
  comingLines: PressurePoint[][];
}

function createTrend(change: number, source: PressureSource): PressureTrend {
  const changeHpa = Math.round(change * 10) / 10;
  if (Math.abs(changeHpa) < MIN_UNSTEADY_CHANGE_HPA) {
    return { direction: 'steady', changeHpa, source };
  }
  return { direction: changeHpa > 0 ? 'rising' : 'falling', changeHpa, source };
}

function splitAtGaps(points: PressurePoint[], maxIntervalMs: number) {
  const lines: PressurePoint[][] = [];
  points.forEach((point, index) => {
    const intervalMs = point.timeMs - (points[index - 1]?.timeMs ?? -Infinity);
    if (intervalMs > maxIntervalMs) lines.push([]);
    lines.at(-1)?.push(point);
  });
  return lines;
}

/** null outside `points`, and between two that are over `maxIntervalMs` apart. */
function interpolateHpa(
  points: PressurePoint[],
  timeMs: number,
  maxIntervalMs: number,
): number | null {
  const endIndex = points.findIndex(point => point.timeMs > timeMs);
  const start = points[endIndex - 1];
  const end = points[endIndex];
  if (!start || !end || end.timeMs - start.timeMs > maxIntervalMs) return null;

  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return start.pressureHpa + fraction * (end.pressureHpa - start.pressureHpa);
}

function getForecastReport(
  { hourly }: Forecast,
  nowMs: number,
): PressureReport | null {
  const hours = hourly.flatMap(({ timeMs, pressureHpa }) =>
    pressureHpa !== null && Math.abs(timeMs - nowMs) <= HISTORY_DURATION_MS
      ? { timeMs, pressureHpa }
      : [],
  );
  const pressureHpa = interpolateHpa(hours, nowMs, HOUR_MS);
  if (pressureHpa === null) return null;

  const present = { timeMs: nowMs, pressureHpa };
  const earlierHpa = interpolateHpa(hours, nowMs - TREND_DURATION_MS, HOUR_MS);
  const pastHours = hours.filter(hour => hour.timeMs < nowMs);
  const comingHours = hours.filter(hour => hour.timeMs > nowMs);

  return {
    source: 'forecast',
    present,
    trend:
      earlierHpa === null
        ? null
        : createTrend(pressureHpa - earlierHpa, 'forecast'),
    pastLines: splitAtGaps([...pastHours, present], HOUR_MS),
    comingLines: splitAtGaps([present, ...comingHours], HOUR_MS),
  };
}

/** Interpolates the pressure of 3 hours ago, or scales the change since the oldest sample if that is younger. */
function getBarometerTrend(series: PressurePoint[], present: PressurePoint) {
  const points = series.filter(
    ({ timeMs }) => present.timeMs - timeMs <= MAX_SPAN_MS,
  );
  const [oldest = present] = points;
  const spanMs = Math.min(present.timeMs - oldest.timeMs, TREND_DURATION_MS);
  const timeMs = present.timeMs - spanMs;
  const pressureHpa = interpolateHpa(points, timeMs, MAX_SPAN_MS);
  if (spanMs < MIN_SPAN_MS || pressureHpa === null) return null;
  if (!isWeatherRate({ timeMs, pressureHpa }, present)) return null;

  const scale = TREND_DURATION_MS / spanMs;
  return createTrend((present.pressureHpa - pressureHpa) * scale, 'barometer');
}

/** One altitude outlier must not remove the trend, so each recent sample is tried as the present one, newest first. */
function getBarometerReport(
  samples: readonly PressureSample[],
  nowMs: number,
): PressureReport | null {
  const reports = samples
    .filter(({ timeMs }) => Math.abs(nowMs - timeMs) <= MAX_SAMPLE_INTERVAL_MS)
    .reverse()
    .map((present): PressureReport => {
      const series = selectSameHeightSamples(
        samples.filter(({ timeMs }) => timeMs <= present.timeMs),
      );
      return {
        source: 'barometer',
        present,
        trend: getBarometerTrend(series, present),
        pastLines: splitAtGaps(series, MAX_SAMPLE_INTERVAL_MS),
        comingLines: [],
      };
    });

  return reports.find(report => report.trend !== null) ?? reports[0] ?? null;
}

/** Prefers the barometer where its samples give a trend. Pass no `samples` for a place other than the user's. */
export function getPressureReport(
  samples: readonly PressureSample[],
  forecast: Forecast | null,
  nowMs: number,
): PressureReport | null {
  const measured = getBarometerReport(samples, nowMs);
  const modelled = forecast && getForecastReport(forecast, nowMs);
  if (!modelled) return measured;
  if (!measured?.trend) return modelled;

  const offsetHpa = measured.present.pressureHpa - modelled.present.pressureHpa;
  const comingLines = modelled.comingLines.map(line =>
    line.map(({ timeMs, pressureHpa }) => ({
      timeMs,
      pressureHpa: pressureHpa + offsetHpa,
    })),
  );
  return { ...measured, comingLines };
}
