import type { Page } from '@playwright/test';

import type { SimulatorState } from '~dev/simulator/state';
import { openTab, setSimulator, tapButton } from '~test/e2e/support/preview';
import type { LaunchOptions } from '~test/support/storedState';
import { createResponseBody } from '~test/support/weather';

import { captureStates, waitForText, type ScreenState } from './captureStates';

const KIRUNA = { lat: 67.85, lon: 20.12, timeZone: 'Europe/Stockholm' };

async function openWeather(page: Page, text: string | RegExp = /^Updated/) {
  await openTab(page, 'Weather');
  await waitForText(page, text);
}

function showText(
  text: string | RegExp,
  options: LaunchOptions & { isMain?: boolean } = {},
): ScreenState {
  return { ...options, prepare: page => openWeather(page, text) };
}

/** Caches a forecast, then applies `changes` while the app is in the background. */
function showCache(
  text: string,
  changes: Partial<SimulatorState>,
): ScreenState {
  return {
    async prepare(page) {
      await openWeather(page);
      await setSimulator(page, { isForeground: false });
      await setSimulator(page, changes);
      await setSimulator(page, { isForeground: true });
      await waitForText(page, text);
    },
  };
}

function refreshWith(changes: Partial<SimulatorState>): ScreenState {
  return {
    async prepare(page) {
      await openWeather(page);
      await setSimulator(page, changes);
      await tapButton(page, 'Refresh weather');
    },
  };
}

/** Shows the less common icons and some nulls in the hours and the days. */
async function showMixedForecast(page: Page) {
  const { current, hourly, daily, ...rest } = createResponseBody({
    weather_code: 95,
  });
  const codes = [45, 51, 66, 73, 85, null, 99];
  hourly.temperature_2m[17] = null;
  daily.temperature_2m_min[5] = null;
  const body = {
    ...rest,
    current,
    hourly: {
      ...hourly,
      weather_code: hourly.time.map((_, index) => codes[index % codes.length]),
    },
    daily: { ...daily, weather_code: codes },
  };

  await page.evaluate(text => {
    window.phone.services.fetch = async () => new Response(text);
  }, JSON.stringify(body));
  await openWeather(page);
  await tapButton(page, 'Refresh weather');
  await waitForText(page, 'Thunderstorm');
  await page
    .getByText('Next 24 hours')
    .evaluate(title => title.scrollIntoView());
}

captureStates('weather', {
  mixedForecast: { prepare: showMixedForecast, isMain: true },
  loading: showText('Sunrise', { simulator: { weatherServer: 'timeout' } }),
  fresh: showText(/^Updated/, { isMain: true }),
  week: {
    isMain: true,
    async prepare(page) {
      await openWeather(page);
      await page.getByText('Open-Meteo.com').scrollIntoViewIfNeeded();
    },
  },
  nightImperial: showText(/^Updated/, {
    simulator: {
      lat: 29.95,
      lon: -90.07,
      timeZone: 'America/Chicago',
      time: '2027-08-03T07:10:00Z',
    },
    settings: { units: 'imperial', tempUnit: 'F' },
  }),
  refreshing: refreshWith({ weatherServer: 'timeout' }),
  refreshFailed: refreshWith({ weatherServer: 'captivePortal' }),
  offlineWithCache: showCache('Offline', { isOnline: false }),
  nearestCache: {
    ...showCache('away', {
      isOnline: false,
      lat: 51.518,
      time: '2027-06-14T18:10:00Z',
    }),
    isMain: true,
  },
  noConnection: showText('needs a connection', {
    simulator: { isOnline: false },
    isMain: true,
  }),
  noLocation: showText('are for where you are', {
    simulator: { locationPermission: 'blocked' },
  }),
  polarDay: showText(/^Updated/, {
    simulator: { ...KIRUNA, time: '2027-07-01T19:20:00Z' },
  }),
  polarNight: showText(/^Updated/, {
    simulator: { ...KIRUNA, time: '2027-12-21T11:20:00Z' },
    isMain: true,
  }),
});
