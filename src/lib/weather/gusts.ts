/** The lower limits of Beaufort force 6 and force 8. */
const STRONG_GUST_MS = 10.8;
const GALE_GUST_MS = 17.2;

type GustStrength = 'moderate' | 'strong' | 'gale';

export function getGustStrength(gustMs: number): GustStrength {
  if (gustMs >= GALE_GUST_MS) return 'gale';
  return gustMs >= STRONG_GUST_MS ? 'strong' : 'moderate';
}
