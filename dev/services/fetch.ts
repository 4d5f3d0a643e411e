import type { ClockService } from '~/services/clock';
import type { Fetch } from '~/services/network';
import type { EventLog } from '~dev/simulator/eventLog';
import type { Simulator } from '~dev/simulator/state';

import { getNominatimResponseBody } from './nominatimServer';
import { getOpenMeteoResponseBody } from './openMeteoServer';

const NORMAL_DELAY_MS = 150;
const SLOW_DELAY_MS = 5000;
const UNANSWERED_DELAY_MS = 60_000;

function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

function createResponse(status: number, text: string) {
  return {
    status,
    ok: status === 200,
    headers: new Headers(),
    json: async (): Promise<unknown> => JSON.parse(text),
  };
}

/** Answers in the wire formats of Open-Meteo and Nominatim, and never uses the network. */
export function createSimulatedFetch(
  simulator: Simulator,
  clock: ClockService,
  eventLog: EventLog,
): Fetch {
  return async (address, { signal }) => {
    const url = new URL(address);
    const isWeatherRequest = url.hostname === 'api.open-meteo.com';
    const { isOnline, weatherServer, geocoderServer } = simulator.getState();
    const behaviour = isWeatherRequest ? weatherServer : geocoderServer;

    eventLog.record('request', address);
    if (!isOnline) throw new TypeError('Network request failed');

    const delaysMs: Record<string, number> = {
      slow: SLOW_DELAY_MS,
      timeout: UNANSWERED_DELAY_MS,
    };
    await waitUnlessAborted(delaysMs[behaviour] ?? NORMAL_DELAY_MS, signal);

    switch (behaviour) {
      case 'error':
        return createResponse(500, '{"error":true,"reason":"Internal error"}');
      case 'rateLimited':
        return createResponse(
          429,
          '{"error":true,"reason":"Too many requests"}',
        );
      case 'captivePortal':
        return createResponse(
          200,
          '<!doctype html><title>Sign in to Wi-Fi</title>',
        );
      default:
        return createResponse(
          200,
          JSON.stringify(
            isWeatherRequest
              ? getOpenMeteoResponseBody(
                  url,
                  clock.getTimeMs(),
                  simulator.getState(),
                )
              : getNominatimResponseBody(url),
          ),
        );
    }
  };
}
