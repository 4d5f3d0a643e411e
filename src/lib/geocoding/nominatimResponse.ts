import { z } from 'zod';

import type { ReverseResult, SearchResult } from '~/services/geocoder';

// Address keys, most specific first. None of them names a business or a building.
const STREET_OR_AREA_KEYS = [
  'road',
  'pedestrian',
  'footway',
  'path',
  'square',
  'neighbourhood',
  'quarter',
  'hamlet',
  'locality',
  'suburb',
  'borough',
  'city_district',
  'island',
];
const LOCALITY_KEYS = [
  'village',
  'town',
  'city',
  'hamlet',
  'municipality',
  'county',
  'state_district',
  'province',
  'state',
  'region',
  'country',
];

const SEPARATOR = ', ';
// "83", "221B", "12-14"
const HOUSE_NUMBER_PATTERN = /^\d\S*$/;

function createDegreesSchema(limitDeg: number) {
  return z
    .string()
    .transform(text => parseFloat(text))
    .pipe(z.number().min(-limitDeg).max(limitDeg));
}

const recordSchema = z.object({
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
  name: z.string().nullish(),
  display_name: z.string().min(1),
  address: z.record(z.string(), z.string()).optional(),
});

export type NominatimRecord = z.input<typeof recordSchema>;
type ParsedRecord = z.output<typeof recordSchema>;

/** A house number alone is no name, so it keeps the street that follows it. */
function getLeadingName(displayName: string): string {
  const parts = displayName.split(SEPARATOR);
  const partCount = HOUSE_NUMBER_PATTERN.test(parts[0] ?? '') ? 2 : 1;
  return parts.slice(0, partCount).join(SEPARATOR);
}

function splitDisplayName(record: ParsedRecord) {
  const name = record.name || getLeadingName(record.display_name);
  const prefix = name + SEPARATOR;
  const startsWithName = (record.display_name + SEPARATOR).startsWith(prefix);

  return {
    name,
    address: record.display_name.slice(startsWithName ? prefix.length : 0),
  };
}

function findAddressPart(record: ParsedRecord, keys: string[]): string | null {
  return keys.map(key => record.address?.[key]).find(Boolean) ?? null;
}

function toSearchResult(record: ParsedRecord): SearchResult {
  return { ...splitDisplayName(record), lat: record.lat, lon: record.lon };
}

function toReverseResult(record: ParsedRecord): ReverseResult {
  const streetOrArea = findAddressPart(record, STREET_OR_AREA_KEYS);
  const locality = findAddressPart(record, LOCALITY_KEYS);
  const distinctParts = [...new Set([streetOrArea, locality])].filter(Boolean);

  return {
    ...splitDisplayName(record),
    placeName: distinctParts.join(SEPARATOR) || null,
    locality,
  };
}

/** Drops invalid records. A list of nothing else fails, so that it is not cached as "no results". */
export const searchResponseSchema = z
  .array(recordSchema.nullable().catch(null))
  .refine(
    records => records.length === 0 || records.some(Boolean),
    'expected at least one valid record',
  )
  .transform(records =>
    records.filter(record => record !== null).map(toSearchResult),
  );

/** "No result" arrives with status 200. Any other error body fails the schema, so it is not cached as one. */
export const reverseResponseSchema = z.union([
  recordSchema.transform(toReverseResult),
  z.object({ error: z.literal('Unable to geocode') }).transform(() => null),
]);
