import { z, type ZodType } from 'zod';

import type { Position } from '~/lib/geo/types';
import type { ClockService } from '~/services/clock';
import type {
  Geocoder,
  GeocoderOptions,
  ReverseResult,
  SearchResult,
  Viewport,
} from '~/services/geocoder';
import type { SqlDatabase } from '~/services/storage';

import { readCachedResult, writeCacheEntry } from './cache';
import {
  formatViewbox,
  normalizeQuery,
  roundPosition,
} from './requestParameters';

interface LookupServices {
  geocoder: Geocoder;
  database: SqlDatabase;
  clock: Pick<ClockService, 'getTimeMs'>;
}

interface Lookup<Result> {
  /** With the server and the language, these identify the request. */
  keyParts: unknown[];
  schema: ZodType<Result>;
  requestResult(): Promise<Result>;
  getPlace?(result: Result): Position & Partial<ReverseResult>;
}

const namesSchema = z.object({ name: z.string(), address: z.string() });

const searchResultsSchema = z.array(
  namesSchema.extend({ lat: z.number(), lon: z.number() }),
);

const reverseResultSchema = namesSchema
  .extend({ placeName: z.string().nullable(), locality: z.string().nullable() })
  .nullable();

async function runLookup<Result>(
  { database, clock }: LookupServices,
  { serverUrl, language }: GeocoderOptions,
  { keyParts, schema, requestResult, getPlace }: Lookup<Result>,
): Promise<Result> {
  const requestKey = JSON.stringify([serverUrl, language, ...keyParts]);
  const nowMs = clock.getTimeMs();
  const cached = await readCachedResult(database, requestKey, schema, nowMs);
  if (cached !== undefined) return cached;

  const result = await requestResult();
  // Database calls run in order, so a later read sees this write without the caller waiting for it.
  void writeCacheEntry(database, {
    requestKey,
    language,
    fetchedAtMs: nowMs,
    result,
    place: getPlace?.(result),
  });
  return result;
}

/** `Geocoder.search` through the cache. Call it on submit only: Nominatim forbids requests while the user types. */
export function searchPlaces(
  services: LookupServices,
  query: string,
  viewport: Viewport,
  options: GeocoderOptions,
): Promise<SearchResult[]> {
  return runLookup(services, options, {
    keyParts: [normalizeQuery(query).toLowerCase(), formatViewbox(viewport)],
    schema: searchResultsSchema,
    requestResult: () => services.geocoder.search(query, viewport, options),
  });
}

/** `Geocoder.reverse` through the cache, for `position` rounded to 4 decimals. */
export function reverseGeocode(
  services: LookupServices,
  position: Position,
  options: GeocoderOptions,
): Promise<ReverseResult | null> {
  const roundedPosition = roundPosition(position);

  return runLookup(services, options, {
    keyParts: [roundedPosition.lat, roundedPosition.lon],
    schema: reverseResultSchema,
    requestResult: () => services.geocoder.reverse(roundedPosition, options),
    getPlace: result => ({ ...roundedPosition, ...result }),
  });
}
