import type { ErrorReport } from './logError';

export interface Diagnostics {
  appVersion: string;
  systemVersion: string;
  /** null for a sensor that has not delivered two events in this run. */
  ratesHz: Record<string, number | null>;
  errors: readonly (ErrorReport & { timeMs: number; count: number })[];
}

/** The text of "Share diagnostics". It is for developers, so it is always in English. */
export function formatDiagnostics({
  appVersion,
  systemVersion,
  ratesHz,
  errors,
}: Diagnostics): string {
  return [
    `Northmark ${appVersion} on ${systemVersion}`,
    ...Object.entries(ratesHz).map(
      ([sensorName, rateHz]) =>
        `${sensorName}: ${rateHz === null ? 'no events' : `${rateHz.toFixed(1)} Hz`}`,
    ),
    `Errors: ${errors.length}`,
    ...errors.map(
      ({ timeMs, operationName, count, description }) =>
        `${new Date(timeMs).toISOString()} ${operationName} ×${count} ${description}`,
    ),
  ].join('\n');
}
