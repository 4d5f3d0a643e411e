import type { Page } from '@playwright/test';

import { THEME_NAMES } from '~/lib/settings/schema';
import type { SimulatorState } from '~dev/simulator/state';
import {
  chooseMenuAction,
  expect,
  openApp,
  openTab,
  setSimulator,
  tapButton,
  test,
} from '~test/e2e/support/preview';
import { showResponse } from '~test/e2e/support/weather';
import {
  createWaypointTarget,
  type LaunchOptions,
} from '~test/support/storedState';
import {
  createEveningRainBody,
  createResponseBody,
} from '~test/support/weather';

import { captureStates, waitForText, type ScreenState } from './captureStates';

const KIRUNA = { lat: 67.85, lon: 20.12, timeZone: 'Europe/Stockholm' };
const HUT = { ...createWaypointTarget('Eiger hut', 46.58, 8.01), altM: 2320 };
const THREE_HOURS_LATER = '2027-06-12T16:32:10Z';

const CODES_BY_KIND = {
  clear: 0,
  partlyCloudy: 2,
  overcast: 3,
  fog: 45,
  drizzle: 53,
  rain: 63,
  showers: 81,
  freezingRain: 66,
  snow: 73,
  snowShowers: 85,
  thunderstorm: 95,
};

async function openWeather(page: Page, text: string | RegExp = 'Updated') {
  await openTab(page, 'Weather');
  await waitForText(page, text);
}

function showText(
  text: string | RegExp,
  options: LaunchOptions & { isMain?: boolean } = {},
): ScreenState {
  return { ...options, prepare: page => openWeather(page, text) };
}

/** Opens Weather, then applies `changes` while the app is in the background. */
function showAfterResume(
  text: string,
  changes: Partial<SimulatorState>,
  options: LaunchOptions & { isMain?: boolean } = {},
): ScreenState {
  return {
    ...options,
    async prepare(page) {
      await openWeather(page, 'Sunrise');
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

async function openPlaceMenu(page: Page) {
  await openWeather(page);
  await tapButton(page, /choose a place$/);
}

/** A week with the widest values, the less common icons and some nulls. */
async function showOpenDay(page: Page) {
  const codes = [45, 51, 66, 73, 85, null, 99];
  const body = createResponseBody({}, index => ({
    weather_code: codes[index % codes.length],
    temperature_2m: index === 33 ? null : (index % 24) - 20,
    precipitation: index % 4,
    wind_gusts_10m: (index % 24) + index / 24,
    visibility: 300 * (index % 9) ** 2 + 80,
  }));
  body.daily.weather_code = codes;
  body.daily.temperature_2m_min = [-12, -10, 3, 20, null, -24, 0];
  body.daily.temperature_2m_max = [0, -2, 12, 38, 15, -11, 9];

  await showResponse(page, body);
  await tapButton(page, /^Sun\./);
  await page
    .getByTestId('day')
    .first()
    .evaluate(row => row.scrollIntoView());
}

captureStates('weather', {
  loading: {
    simulator: { weatherServer: 'timeout' },
    prepare: page => openTab(page, 'Weather'),
  },
  fresh: {
    isMain: true,
    prepare: page => showResponse(page, createEveningRainBody()),
  },
  openDay: { prepare: showOpenDay, isMain: true },
  bottom: {
    isMain: true,
    async prepare(page) {
      await openWeather(page);
      await page.getByText('Open-Meteo.com').scrollIntoViewIfNeeded();
    },
  },
  placeMenu: { target: HUT, prepare: openPlaceMenu },
  place: {
    target: HUT,
    async prepare(page) {
      await openPlaceMenu(page);
      await chooseMenuAction(page, 'Eiger hut');
      await waitForText(page, 'For 2320 m');
    },
  },
  nightImperial: showText('Updated', {
    simulator: {
      lat: 29.95,
      lon: -90.07,
      timeZone: 'America/Chicago',
      time: '2027-08-03T07:10:00Z',
    },
    settings: { units: 'imperial', tempUnit: 'F' },
  }),
  refreshing: refreshWith({ weatherServer: 'timeout' }),
  refreshFailed: refreshWith({ weatherServer: 'error' }),
  nearestCache: showAfterResume(
    'below you',
    { isOnline: false, lat: 51.536, altM: 830, time: '2027-06-14T18:10:00Z' },
    { isMain: true },
  ),
  staleFix: showAfterResume('Your position is from', {
    hasGpsSignal: false,
    time: THREE_HOURS_LATER,
  }),
  storedWithoutFix: showAfterResume('Location access is off', {
    locationPermission: 'blocked',
  }),
  barometer: showAfterResume('phone’s barometer', {
    time: THREE_HOURS_LATER,
    pressureHpa: 1005.6,
  }),
  noConnection: showAfterResume(
    'Falling',
    { time: THREE_HOURS_LATER, pressureHpa: 1002.8 },
    { simulator: { isOnline: false }, isMain: true },
  ),
  noLocation: showText('are for where you are', {
    simulator: { locationPermission: 'blocked' },
  }),
  polarDay: showText('Updated', {
    simulator: { ...KIRUNA, time: '2027-07-01T19:20:00Z' },
  }),
  polarNight: showText('Updated', {
    simulator: { ...KIRUNA, time: '2027-12-21T11:20:00Z' },
  }),
});

for (const theme of THEME_NAMES) {
  test(`weather kinds ${theme}`, async ({ page }) => {
    test.slow();
    await openApp(page, { settings: { theme } });

    for (const [kind, code] of Object.entries(CODES_BY_KIND)) {
      for (const period of ['day', 'night']) {
        const values = { weather_code: code, is_day: Number(period === 'day') };
        await showResponse(
          page,
          createResponseBody(values, () => values),
        );
        await expect(
          page.getByTestId(`weatherIcon-${kind}-${period}`).first(),
        ).toBeVisible();
        await page.screenshot({
          path: `build/screenshots/weatherKinds/${kind}.${period}.${theme}.png`,
          clip: { x: 0, y: 40, width: 390, height: 300 },
        });
      }
    }
  });
}
