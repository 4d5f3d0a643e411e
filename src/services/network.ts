import type { Unsubscribe } from './types';

/** The part of the standard `fetch` that the app uses. */
export type Fetch = (
  url: string,
  init: { headers?: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'headers' | 'json'>>;

export interface ConnectivityService {
  /** Reports the present state, then every change. */
  watchOnline(onChange: (isOnline: boolean) => void): Unsubscribe;
}
