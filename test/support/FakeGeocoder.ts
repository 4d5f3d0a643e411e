import type { Position } from '~/lib/geo/types';
import type {
  Geocoder,
  ReverseResult,
  SearchResult,
} from '~/services/geocoder';

const REVERSE_RANGE_DEG = 0.05;

const RECORDS: (Position & ReverseResult)[] = [
  {
    lat: 51.5,
    lon: -0.12,
    name: 'Riverside Café',
    address: 'Westminster Bridge Road, London, United Kingdom',
    placeName: 'Westminster Bridge Road, London',
    locality: 'London',
  },
  {
    lat: 52.2044,
    lon: 0.1166,
    name: 'Cambridge',
    address: 'Cambridgeshire, United Kingdom',
    placeName: 'King’s Parade, Cambridge',
    locality: 'Cambridge',
  },
  {
    lat: 48.8583,
    lon: 2.2945,
    name: 'Eiffel Tower',
    address: 'Avenue Anatole France, Paris, France',
    placeName: 'Avenue Anatole France, Paris',
    locality: 'Paris',
  },
];

/** Answers from fixed records. It ignores the abort signal, like a request that has already been sent. */
export class FakeGeocoder implements Geocoder {
  /** Every call rejects with this while it is set. */
  error: Error | null = null;
  delayMs = 0;
  readonly searchedQueries: string[] = [];
  readonly reversedPositions: Position[] = [];

  search: Geocoder['search'] = async (query): Promise<SearchResult[]> => {
    this.searchedQueries.push(query);
    await this.simulateRequest();

    return RECORDS.filter(({ name }) =>
      name.toLowerCase().includes(query.trim().toLowerCase()),
    ).map(({ name, address, lat, lon }) => ({ name, address, lat, lon }));
  };

  reverse: Geocoder['reverse'] = async position => {
    this.reversedPositions.push(position);
    await this.simulateRequest();

    const record = RECORDS.find(
      ({ lat, lon }) =>
        Math.hypot(lat - position.lat, lon - position.lon) < REVERSE_RANGE_DEG,
    );
    if (!record) return null;

    const { name, address, placeName, locality } = record;
    return { name, address, placeName, locality };
  };

  private async simulateRequest(): Promise<void> {
    const { delayMs, error } = this;
    if (delayMs > 0) await new Promise(resolve => setTimeout(resolve, delayMs));
    if (error) throw error;
  }
}
