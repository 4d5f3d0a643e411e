import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { advanceTime, pressButton, type TestPhone } from '~test/support/app';
import { rejectCall } from '~test/support/faults';
import { createResponseBody } from '~test/support/weather';
import {
  createWeatherPhone,
  launchWeather,
  RESPONSE_TIME_MS,
  restartOnWeather,
  resumeWith,
  startOnWeather,
} from '~test/support/weatherScene';

const TIMEOUT_MS = 10 * SECOND_MS;
const HOUR_LATER = '2027-06-12T14:32:00Z';

const countRequests = (phone: TestPhone) =>
  phone.eventLog.getDetails('request').length;

const getRefreshControlProps = () =>
  screen.getByTestId('weatherScrollView').props.refreshControl.props;

describe('with no cache', () => {
  it('shows a skeleton until the response arrives', async () => {
    await launchWeather({ simulator: { weatherServer: 'slow' } });
    expect(screen.getByLabelText('Loading the weather')).toBeOnTheScreen();

    await advanceTime(5 * SECOND_MS, SECOND_MS);

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
  });

  it.each([
    [{ isOnline: false }, /back online/],
    [{ weatherServer: 'error' }, /reported error 500/],
    [{ weatherServer: 'rateLimited' }, /too many requests/],
    [{ weatherServer: 'captivePortal' }, /may need a sign-in/],
  ] as const)(
    'needs a connection and names the cause for %o',
    async (simulator, cause) => {
      await launchWeather({ simulator });

      expect(screen.getByText('Weather needs a connection')).toBeOnTheScreen();
      expect(screen.getByText(cause)).toBeOnTheScreen();
    },
  );

  it('loads on Try again', async () => {
    const phone = await launchWeather({
      simulator: { weatherServer: 'error' },
    });
    await phone.setSimulator({ weatherServer: 'normal' });

    await pressButton('Try again');
    await advanceTime(RESPONSE_TIME_MS);

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
  });

  it('loads when the connection returns, also after a failed retry', async () => {
    const phone = await launchWeather({ simulator: { isOnline: false } });
    await pressButton('Try again');

    await phone.setSimulator({ isOnline: true });
    await advanceTime(RESPONSE_TIME_MS);

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
  });

  it('loads at once when the connection returns after a server error', async () => {
    const phone = await launchWeather({
      simulator: { weatherServer: 'error' },
    });
    await phone.setSimulator({ isOnline: false, weatherServer: 'normal' });

    await phone.setSimulator({ isOnline: true });
    await advanceTime(RESPONSE_TIME_MS);

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
  });

  it('loads within 30 s when a weak signal recovers', async () => {
    const phone = createWeatherPhone();
    const { fetch } = phone.services;
    phone.services.fetch = rejectCall;
    await startOnWeather(phone);

    phone.services.fetch = fetch;
    await advanceTime(33 * SECOND_MS, 3 * SECOND_MS);

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
  });

  it('names a wrong date as the cause', async () => {
    await launchWeather({
      body: createResponseBody(),
      simulator: { time: '2026-01-01T00:00:00Z' },
    });

    expect(screen.getByText('Weather needs the right date')).toBeOnTheScreen();
  });
});

describe('offline with a cache', () => {
  it('shows the cached values and the offline label after a restart', async () => {
    const phone = await launchWeather({ body: createResponseBody() });
    await phone.setSimulator({ isOnline: false });

    await restartOnWeather(phone);

    expect(screen.getByLabelText('Temperature: 12 °C')).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated 14:32')).toBeOnTheScreen();
  });

  it('shows the forecast from 13:00 and the distance, 5 hours later and 2 km away', async () => {
    const time = '2027-06-12T08:00:00+01:00';
    const phone = await launchWeather({
      body: createResponseBody({ time: Date.parse(time) / SECOND_MS }),
      simulator: { time },
    });
    await phone.setSimulator({
      isOnline: false,
      lat: 51.518,
      time: '2027-06-12T13:00:00+01:00',
    });

    await restartOnWeather(phone);

    expect(screen.getByLabelText('Temperature: 13 °C')).toBeOnTheScreen();
    expect(screen.getByText(/Forecast for 13:00$/)).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated 08:00')).toBeOnTheScreen();
    expect(screen.getByText('Weather 2 km away')).toBeOnTheScreen();
  });

  it('adds the date on a later day', async () => {
    const phone = await launchWeather();

    await resumeWith(phone, { isOnline: false, time: '2027-06-14T09:00:00Z' });

    expect(
      screen.getByText('Offline – updated 12 Jun 14:32'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['has run out', { time: '2027-06-19T13:00:00Z' }],
    ['is over 50 km away', { lat: 52 }],
  ])('needs a connection when the forecast %s', async (_, changes) => {
    const phone = await launchWeather();

    await resumeWith(phone, { isOnline: false, ...changes });

    expect(screen.getByText('Weather needs a connection')).toBeOnTheScreen();
  });
});

describe('automatic requests', () => {
  it('are not sent for a fresh cache after a restart', async () => {
    const phone = await launchWeather();
    await phone.setSimulator({ time: '2027-06-12T14:01:00Z' });

    await restartOnWeather(phone);

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
    expect(countRequests(phone)).toBe(1);
  });

  it('update a stale cache on return to the foreground', async () => {
    const phone = await launchWeather();

    await resumeWith(phone, { time: HOUR_LATER });

    expect(screen.getByText(/Updated 15:32/)).toBeOnTheScreen();
  });

  it('wait for a new fix on return to the foreground', async () => {
    const phone = await launchWeather();

    await resumeWith(phone, { time: HOUR_LATER, lat: 51.7 });

    expect(phone.eventLog.getDetails('request').slice(1)).toEqual([
      expect.stringContaining('latitude=51.7&'),
    ]);
  });

  it('use the last fix when no new one arrives', async () => {
    const phone = await launchWeather();

    await resumeWith(phone, { time: HOUR_LATER, hasGpsSignal: false });
    await advanceTime(4 * SECOND_MS, SECOND_MS);

    expect(screen.getByText(/Updated 15:32/)).toBeOnTheScreen();
  });

  it('leave the stale cache on screen, with no pull spinner', async () => {
    const phone = await launchWeather();

    await resumeWith(phone, { time: HOUR_LATER, weatherServer: 'slow' });

    expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refresh weather' })).toBeBusy();
    expect(getRefreshControlProps().refreshing).toBe(false);
  });

  it.each([
    ['timeout', /did not answer/],
    ['error', /reported error 500/],
  ] as const)(
    'fall back to the cache and name the cause when the server gives %s',
    async (weatherServer, cause) => {
      const phone = await launchWeather();

      await resumeWith(phone, { time: HOUR_LATER, weatherServer });
      await advanceTime(TIMEOUT_MS, SECOND_MS);

      expect(screen.getByText('Offline – updated 14:32')).toBeOnTheScreen();
      expect(screen.getByText(cause)).toBeOnTheScreen();
    },
  );

  it('are not sent in the background', async () => {
    const phone = await launchWeather();

    await phone.setSimulator({ isForeground: false, time: HOUR_LATER });
    await advanceTime(2 * MINUTE_MS, MINUTE_MS);

    expect(countRequests(phone)).toBe(1);
  });

  it('are 5 minutes apart on a drive, with the nearest forecast meanwhile', async () => {
    const phone = await launchWeather();

    await resumeWith(phone, { time: '2027-06-12T13:37:00Z', lat: 51.59 });
    expect(screen.getByText('Weather 10 km away')).toBeOnTheScreen();
    expect(countRequests(phone)).toBe(1);

    await advanceTime(10 * SECOND_MS, 5 * SECOND_MS);
    expect(countRequests(phone)).toBe(2);
  });
});

describe('a refresh by the user', () => {
  it('sends a request despite a fresh cache', async () => {
    const phone = await launchWeather();

    await pressButton('Refresh weather');
    await advanceTime(RESPONSE_TIME_MS);

    expect(countRequests(phone)).toBe(2);
  });

  it('joins the request in flight', async () => {
    const phone = await launchWeather({ simulator: { weatherServer: 'slow' } });

    await pressButton('Refresh weather');

    expect(countRequests(phone)).toBe(1);
  });

  it('shows the pull spinner until the response arrives', async () => {
    await launchWeather();

    await act(async () => getRefreshControlProps().onRefresh());
    await advanceTime(50);
    expect(getRefreshControlProps().refreshing).toBe(true);

    await advanceTime(RESPONSE_TIME_MS);
    expect(getRefreshControlProps().refreshing).toBe(false);
  });

  it('names the cause of a failure', async () => {
    const phone = await launchWeather();
    await phone.setSimulator({ weatherServer: 'rateLimited' });

    await pressButton('Refresh weather');
    await advanceTime(RESPONSE_TIME_MS);

    expect(screen.getByText(/too many requests/)).toBeOnTheScreen();
  });

  it('has a red spinner on black in Night-red', async () => {
    await launchWeather({ settings: { theme: 'nightRed' } });

    expect(getRefreshControlProps()).toMatchObject({
      tintColor: '#FF2A1A',
      colors: ['#FF2A1A'],
      progressBackgroundColor: '#0D0000',
    });
  });
});

it('shows the forecast when the database fails', async () => {
  const phone = createWeatherPhone({ simulator: { isOnline: false } });
  const database = await phone.services.openDatabase();
  phone.services.openDatabase = async () => database;
  await startOnWeather(phone);
  Object.assign(database, {
    query: rejectCall,
    executeTransaction: rejectCall,
  });

  await resumeWith(phone, { lat: 51.6, isOnline: true });

  expect(screen.getByText(/Updated 14:32/)).toBeOnTheScreen();
});
