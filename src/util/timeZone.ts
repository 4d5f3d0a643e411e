// Matches the end of "1/10/2027, GMT+05:30". A zero offset can be a bare "GMT".
const UTC_OFFSET_PATTERN = /GMT([+-])(\d+):(\d+)/;

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

/** Without `timeZone` it uses the device's present zone. Hermes supports `longOffset` on both platforms. */
export function createOffsetFormat(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
}

export function readUtcOffsetMinutes(
  offsetFormat: Intl.DateTimeFormat,
  timeMs: number,
): number {
  const match = UTC_OFFSET_PATTERN.exec(offsetFormat.format(timeMs));
  if (!match) return 0;

  const [, sign, hours, minutes] = match;
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}

/** Throws a RangeError if the system's zone database lacks the IANA name `timeZone`. */
export function getZoneOffsetMinutes(timeZone: string, timeMs: number): number {
  const format = formatsByZone.get(timeZone) ?? createOffsetFormat(timeZone);
  formatsByZone.set(timeZone, format);
  return readUtcOffsetMinutes(format, timeMs);
}
