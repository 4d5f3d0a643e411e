import { z } from 'zod';

import { geocoderUrlSchema } from './schema';

/** An optional scheme, the host, and an optional port, path and query. */
const ADDRESS_PATTERN = /^(?:https:\/\/)?(([^/:?]+)(?::\d+)?(?:[/?]\S*)?)$/i;

// Checked as typed, because the URL parser repairs its input: it reads "247" as 0.0.0.247.
const hostSchema = z.union([z.string().regex(z.regexes.domain), z.ipv4()]);

/** Returns an https URL, adding the scheme where the user left it out, or null for anything else. */
export function parseServerUrl(text: string): string | null {
  const [, address, host] = ADDRESS_PATTERN.exec(text.trim()) ?? [];
  if (!hostSchema.safeParse(host).success) return null;

  return geocoderUrlSchema.safeParse(`https://${address}`).data ?? null;
}
