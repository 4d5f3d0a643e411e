import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import type { SearchResult } from '~/services/geocoder';

import { type City, describeCity } from './cityNames';
import { foldText } from '~/lib/text/foldText';
import {
  MAX_RESULT_COUNT,
  MIN_QUERY_LENGTH,
  normalizeQuery,
} from './requestParameters';

// One point of score is worth a tenfold population.
const DISTANCE_WEIGHT = 1.5;
const NAME_PREFIX_BONUS = 1.5;
const WHOLE_NAME_BONUS = 1.5;
// Keeps a village under the cross from outranking every city.
const DISTANCE_OFFSET_M = 50_000;

// Each word of a key follows a space, so `key.includes(' pa')` tests for a word that starts with "pa".
interface CityIndex {
  cities: readonly City[];
  /** Parallel to `cities`. */
  nameKeys: string[];
  /** Parallel to `cities`, and filled as queries need them. */
  regionKeys: (string | undefined)[];
}

let loadedIndex: CityIndex | undefined;

function loadCityIndex(): CityIndex {
  const { cityMapping: cities } =
    require('city-timezones') as typeof import('city-timezones');

  // city_ascii can be another name of the city: Aarhus for Århus.
  const names = cities.map(({ city, city_ascii }) =>
    city === city_ascii ? city : `${city} ${city_ascii}`,
  );
  // One fold of all the names is several times faster than one for each.
  const nameKeys = ` ${foldText(names.join(' \n '))} `.split('\n');

  return { cities, nameKeys, regionKeys: [] };
}

function buildRegionKey(city: City): string {
  const { province, state_ansi, country, iso2, iso3 } = city;
  const countryAlias = iso2 === 'GB' ? 'UK' : '';
  const parts = [province, state_ansi, country, iso2, iso3, countryAlias];
  return ` ${foldText(parts.join(' '))}`;
}

function getScore(
  city: City,
  nameKey: string,
  queryKey: string,
  center: Position,
): number {
  const position = { lat: city.lat, lon: city.lng };
  const distanceM = getApproximateDistanceM(center, position);
  const isWholeName = `${queryKey} `.startsWith(nameKey);
  const isNamePrefix = isWholeName || nameKey.startsWith(queryKey);

  return (
    Math.log10(Math.max(city.pop, 1)) -
    DISTANCE_WEIGHT * Math.log10(distanceM + DISTANCE_OFFSET_M) +
    (isNamePrefix ? NAME_PREFIX_BONUS : 0) +
    (isWholeName ? WHOLE_NAME_BONUS : 0)
  );
}

/**
 * Returns up to 10 cities, large and near `center` first, without a request. The first word of `query` must
 * start a word of the name; later words can also start one of the province or the country.
 */
export function suggestCities(query: string, center: Position): SearchResult[] {
  const foldedQuery = foldText(normalizeQuery(query));
  if (foldedQuery.length < MIN_QUERY_LENGTH) return [];

  const { cities, nameKeys, regionKeys } = (loadedIndex ??= loadCityIndex());
  const queryKey = ` ${foldedQuery}`;
  const [firstWord = '', ...laterWords] = foldedQuery
    .split(' ')
    .map(word => ` ${word}`);
  const matches: { city: City; score: number }[] = [];

  nameKeys.forEach((nameKey, index) => {
    const city = cities[index];
    if (!city || !nameKey.includes(firstWord)) return;

    const isMatch = laterWords.every(
      word =>
        nameKey.includes(word) ||
        (regionKeys[index] ??= buildRegionKey(city)).includes(word),
    );
    if (isMatch) {
      matches.push({ city, score: getScore(city, nameKey, queryKey, center) });
    }
  });

  return matches
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => describeCity(city));
}
