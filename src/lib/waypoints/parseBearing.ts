import { roundDirectionDeg } from '~/util/direction';

export type BearingParseResult =
  | { status: 'valid'; bearingDeg: number }
  | { status: 'empty' | 'outOfRange' | 'unrecognized' };

// Keyboards offer º and ˚ next to, or in place of, the degree sign.
const BEARING_PATTERN = /^([-−+]?)(\d+[.,]?\d*|[.,]\d+)\s*[°º˚]?$/;

/** Accepts 0–360 with a decimal point or comma, and rounds to a tenth of a degree in 0–359.9. */
export function parseBearing(text: string): BearingParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty' };

  const [, sign, digits] = BEARING_PATTERN.exec(trimmedText) ?? [];
  if (digits === undefined) return { status: 'unrecognized' };

  const angleDeg = Number(digits.replace(',', '.'));
  const isNegative = sign === '-' || sign === '−';
  if (isNegative || angleDeg > 360) return { status: 'outOfRange' };

  return {
    status: 'valid',
    bearingDeg: roundDirectionDeg(angleDeg, 1),
  };
}
