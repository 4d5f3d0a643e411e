import type {
  Language,
  TemperatureUnit,
  UnitSystem,
} from '~/lib/settings/schema';

export const MISSING_VALUE = '—';

/** A number and its unit, separate so that a screen can style them differently. */
export interface Measurement {
  value: string;
  unit: string;
}

export interface UnitPreferences {
  units: UnitSystem;
  tempUnit: TemperatureUnit;
  language: Language;
}

export interface Unit {
  symbol: string;
  perSiUnit: number;
}

const METRE: Unit = { symbol: 'm', perSiUnit: 1 };
const FOOT: Unit = { symbol: 'ft', perSiUnit: 3.28084 };

export const UNITS: Record<
  UnitSystem,
  { speed: Unit; length: Unit; distance: Unit; minDistance: number }
> = {
  metric: {
    speed: { symbol: 'km/h', perSiUnit: 3.6 },
    length: METRE,
    distance: { symbol: 'km', perSiUnit: 1 / 1000 },
    minDistance: 1,
  },
  imperial: {
    speed: { symbol: 'mph', perSiUnit: 2.23694 },
    length: FOOT,
    distance: { symbol: 'mi', perSiUnit: 1 / 1609.344 },
    minDistance: 0.1,
  },
  nautical: {
    speed: { symbol: 'kn', perSiUnit: 3600 / 1852 },
    length: METRE,
    distance: { symbol: 'NM', perSiUnit: 1 / 1852 },
    minDistance: 0.1,
  },
};

/** Formats without digit grouping, with a true minus sign and never as "−0". */
export function formatNumber(
  value: number | null,
  fractionDigits: number,
  language: Language,
): string {
  if (value === null) return MISSING_VALUE;

  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return sign + (language === 'en' ? magnitude : magnitude.replace('.', ','));
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return value === MISSING_VALUE ? value : `${value} ${unit}`;
}

function getDistanceFractionDigits(distance: number): number {
  if (distance < 9.995) return 2;
  return distance < 99.95 ? 1 : 0;
}

/** Every function takes SI units or °C, and formats null as "—". */
export function createUnitFormatter({
  units,
  tempUnit,
  language,
}: UnitPreferences) {
  const { speed, length, distance, minDistance } = UNITS[units];

  const formatInUnit = (
    siValue: number | null,
    unit: Unit,
    fractionDigits: number,
  ): Measurement => ({
    value: formatNumber(
      siValue === null ? null : siValue * unit.perSiUnit,
      fractionDigits,
      language,
    ),
    unit: unit.symbol,
  });

  return {
    formatSpeed: (speedMs: number | null, fractionDigits = 1) =>
      formatInUnit(speedMs, speed, fractionDigits),

    formatAltitude: (altM: number | null) => formatInUnit(altM, length, 0),

    /** To a tenth of a metre or foot. */
    formatShortLength: (lengthM: number | null) =>
      formatInUnit(lengthM, length, 1),

    /** Rounds up, so that the text never claims more accuracy than the fix has. */
    formatAccuracy: (accuracyM: number): string =>
      `±${Math.ceil(accuracyM * length.perSiUnit)} ${length.symbol}`,

    formatDistance: (distanceM: number | null): Measurement => {
      const roundedDistance = Math.round(distanceM ?? 0) * distance.perSiUnit;
      return roundedDistance < minDistance
        ? formatInUnit(distanceM, length, 0)
        : formatInUnit(
            distanceM,
            distance,
            getDistanceFractionDigits(roundedDistance),
          );
    },

    /** In whole kilometres or miles, and at least 1. */
    formatWholeDistance: (distanceM: number) =>
      formatInUnit(Math.max(distanceM, 1 / distance.perSiUnit), distance, 0),

    /** The longest of 1, 2 or 5 times a power of ten units that fits in `maxLengthM`, for a scale bar. */
    getScaleLength(maxLengthM: number) {
      const unit = maxLengthM * distance.perSiUnit >= 1 ? distance : length;
      const maxCount = Math.max(maxLengthM * unit.perSiUnit, 1);
      const power = 10 ** Math.floor(Math.log10(maxCount));
      const count =
        power * ([5, 2].find(step => step * power <= maxCount) ?? 1);
      return {
        lengthM: count / unit.perSiUnit,
        count,
        symbol: unit.symbol,
        label: `${count} ${unit.symbol}`,
      };
    },

    formatTemperature: (tempC: number | null): Measurement => ({
      value: formatNumber(
        tempC !== null && tempUnit === 'F' ? (tempC * 9) / 5 + 32 : tempC,
        0,
        language,
      ),
      unit: `°${tempUnit}`,
    }),
  };
}

export type UnitFormatter = ReturnType<typeof createUnitFormatter>;
