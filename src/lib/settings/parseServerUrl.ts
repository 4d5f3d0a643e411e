import { geocoderUrlSchema } from './schema';

/** Returns an https URL, adding the scheme where the user left it out, or null for anything else. */
export function parseServerUrl(text: string): string | null {
  const address = text.trim();
  if (/\s/.test(address)) return null;

  const url = address.includes('://') ? address : `https://${address}`;
  return geocoderUrlSchema.safeParse(url).data ?? null;
}
