import type { Language } from '~/lib/settings/schema';
import { formatNumber } from '~/util/units';

/** Uses decimal units, as both phones' storage settings do, and shows no file as 0 MB. */
export function formatFileSize(sizeBytes: number, language: Language): string {
  const sizeMb = Math.max(sizeBytes / 1e6, 0.1);
  return sizeMb < 999.5
    ? `${formatNumber(sizeMb, sizeMb < 9.95 ? 1 : 0, language)} MB`
    : `${formatNumber(sizeMb / 1000, 1, language)} GB`;
}
