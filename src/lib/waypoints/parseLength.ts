import type { Language } from '~/lib/settings/schema';
import type { Unit } from '~/util/units';

const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** "1,200" in English and "1.200" in the other languages can mean 1200 or 1.2. */
function isDigitGrouping(text: string, language: Language): boolean {
  const [, separator] = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/.exec(text) ?? [];
  return separator === (language === 'en' ? ',' : '.');
}

/** Returns the metres of a number of `unit`, with a decimal point or comma. Returns null for any other text. */
export function parseLengthM(
  text: string,
  unit: Unit,
  language: Language,
): number | null {
  const signedText = text.trim().replace('−', '-');
  const numberText = signedText.replace(',', '.');
  if (!NUMBER_PATTERN.test(numberText)) return null;
  if (isDigitGrouping(signedText, language)) return null;

  return Number(numberText) / unit.perSiUnit;
}
