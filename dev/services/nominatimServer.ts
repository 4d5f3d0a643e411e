import { cityMapping } from 'city-timezones';

import type { Position } from '~/lib/geo/types';
import { suggestCities } from '~/lib/geocoding/cityIndex';
import { describeCity } from '~/lib/geocoding/cityNames';
import { findNearest } from '~/lib/geo/findNearest';
import { foldText } from '~/lib/text/foldText';
import type { NominatimRecord } from '~/lib/geocoding/nominatimResponse';
import type { SearchResult } from '~/services/geocoder';

const LANDMARK_RADIUS_M = 1000;
const CITY_RADIUS_M = 100_000;

const LONDON_LANDMARKS = [
  [51.4991, -0.1188, 'St Thomas’ Hospital', 'Westminster Bridge Road'],
  [51.5007, -0.1246, 'Big Ben', 'Bridge Street'],
  [51.5033, -0.1196, 'London Eye', 'The Queen’s Walk'],
  [51.5014, -0.1419, 'Buckingham Palace', 'The Mall'],
  [51.5034, -0.1276, '10 Downing Street', 'Downing Street'],
  [51.5055, -0.0754, 'Tower Bridge', 'Tower Bridge Road'],
  [51.5413, -0.1464, 'Camden Market', 'Chalk Farm Road'],
  [51.4769, -0.0005, 'Royal Observatory', 'Blackheath Avenue'],
] as const;

interface Place extends SearchResult {
  addressDetails: Record<string, string>;
}

const LANDMARKS: Place[] = LONDON_LANDMARKS.map(([lat, lon, name, road]) => ({
  lat,
  lon,
  name,
  address: `${road}, London, England, United Kingdom`,
  addressDetails: { amenity: name, road, city: 'London' },
}));

function toCityPlace(city: SearchResult): Place {
  return { ...city, addressDetails: { city: city.name } };
}

function toRecord(place: Place): NominatimRecord {
  return {
    lat: place.lat.toFixed(7),
    lon: place.lon.toFixed(7),
    name: place.name,
    display_name: `${place.name}, ${place.address}`,
    address: place.addressDetails,
  };
}

function findNearestCity(position: Position): Place | null {
  const candidates = cityMapping.map(city => ({
    lat: city.lat,
    lon: city.lng,
    city,
  }));
  const nearest = findNearest(candidates, position, CITY_RADIUS_M);
  return nearest && toCityPlace(describeCity(nearest.city));
}

function getReverseBody(parameters: URLSearchParams) {
  const position = {
    lat: Number(parameters.get('lat')),
    lon: Number(parameters.get('lon')),
  };
  const place =
    findNearest(LANDMARKS, position, LANDMARK_RADIUS_M) ??
    findNearestCity(position);

  return place ? toRecord(place) : { error: 'Unable to geocode' };
}

function getSearchBody(parameters: URLSearchParams) {
  const query = parameters.get('q') ?? '';
  const viewbox = parameters.get('viewbox')?.split(',').map(Number) ?? [];
  const [west = 0, south = 0, east = 0, north = 0] = viewbox;
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };

  const landmarks = LANDMARKS.filter(({ name }) =>
    ` ${foldText(`${name} London`)}`.includes(` ${foldText(query)}`),
  );
  const cities = suggestCities(query, center).map(toCityPlace);

  return [...cities.slice(0, 1), ...landmarks, ...cities.slice(1)]
    .slice(0, Number(parameters.get('limit') ?? 10))
    .map(toRecord);
}

/** Returns the body of Nominatim's answer to a /search or /reverse request in the jsonv2 format. */
export function getNominatimResponseBody(url: URL): unknown {
  return url.pathname.endsWith('/reverse')
    ? getReverseBody(url.searchParams)
    : getSearchBody(url.searchParams);
}
