import { normalizeWaypointName } from '~/lib/waypoints/name';

// At four bytes each, these stay below the file systems' limit of 255 bytes.
const MAX_TITLE_CHARACTER_COUNT = 50;

/** Keeps only letters and digits, joined by hyphens, so that the text cannot shape a path. */
export function formatFileTitle(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['northmark'];
  return [...words.join('-')].slice(0, MAX_TITLE_CHARACTER_COUNT).join('');
}

/** Returns "Eiger Trail" for "Eiger_Trail.gpx", and null for a provider's identifier. */
export function parseFileTitle(fileName: string): string | null {
  const stem = /([^/:]+)\.gpx$/i.exec(fileName)?.[1] ?? '';
  return normalizeWaypointName(stem.replaceAll('_', ' ')) || null;
}
