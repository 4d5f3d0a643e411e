import type { Position } from '~/lib/geo/types';

export interface GeocoderOptions {
  serverUrl: string;
  /** Language tag of the names to return. */
  language: string;
  /** Aborting drops a request that has not been sent yet, and its call rejects. */
  signal: AbortSignal;
}

/** The visible part of the map. */
export interface Viewport {
  center: Position;
  latSpanDeg: number;
  lonSpanDeg: number;
}

export interface SearchResult extends Position {
  name: string;
  /** The rest of the address, without `name`. Can be empty. */
  address: string;
}

export interface ReverseResult {
  /** The nearest mapped object, which can be a shop: "Starbucks". For the map card. */
  name: string;
  /** The rest of that object's address, without `name`. Can be empty. */
  address: string;
  /** Street or area, and locality: "Rue Quincampoix, Paris". For photos. */
  placeName: string | null;
  /** The settlement, or the region outside one: "Paris". */
  locality: string | null;
}

/** Both calls reject on a timeout, an error status or a malformed response. */
export interface Geocoder {
  /** Returns up to 10 results, biased to `viewport`. */
  search(
    query: string,
    viewport: Viewport,
    options: GeocoderOptions,
  ): Promise<SearchResult[]>;
  /** Returns null where nothing is mapped, such as on the open sea. */
  reverse(
    position: Position,
    options: GeocoderOptions,
  ): Promise<ReverseResult | null>;
}
