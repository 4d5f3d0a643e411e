import { screen } from '@testing-library/react-native';

import { advanceTime, getTab, openTab, pressButton } from '~test/support/app';
import { FakeGeocoder } from '~test/support/FakeGeocoder';
import {
  ageFixByThreeHours,
  getCard,
  getCardCoordinates,
  launchMap,
  LOOKUP_TIME_MS,
  panMap,
  submitSearchText,
} from '~test/support/map';

const queryNameSkeleton = () =>
  screen.queryByRole('progressbar', { name: 'Looking up the name' });

describe('the cross', () => {
  it('names a new area and shares it', async () => {
    const { eventLog } = await launchMap();

    await panMap(-200, 0);
    await advanceTime(LOOKUP_TIME_MS);
    await pressButton('Share');

    expect(getCard()).toHaveTextContent(/Big Ben.*51\.500000, -0\.124292/);
    expect(eventLog.getDetails('share')).toEqual([
      'Location: Big Ben, 51.500000, -0.124292 – https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.124292#map=17/51.500000/-0.124292',
    ]);
  });

  it('shows new coordinates at once, in the chosen format', async () => {
    await launchMap({ settings: { coordFormat: 'DMS' } });

    await panMap(-200, 0);

    expect(getCardCoordinates()).toHaveTextContent('51°30′00.0″N 0°07′27.4″W');
  });

  it('uses MGRS and nautical miles', async () => {
    await launchMap({ settings: { coordFormat: 'MGRS', units: 'nautical' } });
    expect(getCardCoordinates()).toHaveTextContent('30UXC9988909362');

    await panMap(-200, 0);

    expect(screen.getByText('0.16 NM · 269° M from you')).toBeOnTheScreen();
  });

  it('drops the previous name as soon as it moves', async () => {
    await launchMap();
    await panMap(5, 0);
    await advanceTime(LOOKUP_TIME_MS);
    expect(getCard()).toHaveTextContent(/St Thomas’ Hospital/);

    await panMap(-200, 0);

    expect(getCard()).not.toHaveTextContent(/St Thomas’ Hospital/);
    expect(queryNameSkeleton()).toBeOnTheScreen();
  });

  it.each([
    ['true', '298 m · 270° T from you'],
    ['magnetic', '298 m · 269° M from you'],
  ] as const)('gives the distance and the %s bearing', async (north, text) => {
    await launchMap({ settings: { north } });

    await panMap(-200, 0);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('adds the accuracy to the distance from a coarse fix', async () => {
    await launchMap({ simulator: { accuracyM: 250 } });

    await panMap(-200, 0);

    expect(
      screen.getByText('298 m · 269° M from you (±250 m)'),
    ).toBeOnTheScreen();
  });

  it('gives no bearing within the accuracy of the fix', async () => {
    await launchMap({ simulator: { accuracyM: 3000 } });

    await panMap(-200, 0);

    expect(screen.getByText('298 m from you (±3000 m)')).toBeOnTheScreen();
  });

  it('adds the age to the distance from a stale fix', async () => {
    const phone = await launchMap();
    await panMap(-200, 0);

    await ageFixByThreeHours(phone);

    expect(getCard()).toHaveTextContent(/from you \(±4 m · 3 h 0 min ago\)/);
  });

  it('adds degrees where the grid is "n/a"', async () => {
    await launchMap({ settings: { coordFormat: 'UTM' } });

    await submitSearchText('-82, 10');

    expect(getCardCoordinates()).toHaveTextContent(
      'n/a · -82.000000, 10.000000',
    );
  });

  it('opens its weather', async () => {
    const { eventLog } = await launchMap({ geocoder: new FakeGeocoder() });
    await submitSearchText('eiffel');
    await pressButton(/^Eiffel Tower/);

    await pressButton('Weather here');

    expect(getTab('Weather')).toBeSelected();
    expect(eventLog.getDetails('request').join()).toContain(
      'latitude=48.86&longitude=2.29',
    );
  });
});

describe('the name lookup', () => {
  it('never shows a late answer for an earlier position', async () => {
    const geocoder = Object.assign(new FakeGeocoder(), { delayMs: 3000 });
    await launchMap({ geocoder });

    geocoder.delayMs = 0;
    await submitSearchText('48.8583, 2.2945');
    await advanceTime(4000);

    expect(geocoder.reversedPositions).toHaveLength(2);
    expect(getCard()).toHaveTextContent(/Eiffel Tower/);
  });

  it('spaces the requests of 10 rapid pans by a second and names the last position', async () => {
    const { eventLog } = await launchMap();
    await advanceTime(LOOKUP_TIME_MS);
    const requestTimesMs: number[] = [];
    eventLog.subscribe(() => requestTimesMs.push(performance.now()));

    for (let panIndex = 0; panIndex < 10; panIndex++) {
      await panMap(-100, 0);
      await advanceTime(500, 250);
    }
    await advanceTime(LOOKUP_TIME_MS);

    const intervalsMs = requestTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - (requestTimesMs[index] ?? NaN));
    expect(intervalsMs.length).toBeGreaterThan(2);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(1000);
    expect(getCard()).toHaveTextContent(/Buckingham Palace/);
  });

  it('is not sent after the user leaves the tab', async () => {
    const geocoder = new FakeGeocoder();
    await launchMap({ geocoder });

    await panMap(-200, 0);
    await openTab('Settings');
    await advanceTime(LOOKUP_TIME_MS);

    expect(geocoder.reversedPositions).toEqual([{ lat: 51.5, lon: -0.12 }]);
  });

  it('is not sent in the background', async () => {
    const geocoder = new FakeGeocoder();
    const { setSimulator } = await launchMap({ geocoder });

    await panMap(-200, 0);
    await setSimulator({ isForeground: false });
    await advanceTime(LOOKUP_TIME_MS);

    expect(geocoder.reversedPositions).toEqual([{ lat: 51.5, lon: -0.12 }]);
  });

  it('says so where nothing has a name', async () => {
    await launchMap();

    await submitSearchText('45, -30');
    await advanceTime(LOOKUP_TIME_MS);

    expect(getCard()).toHaveTextContent(/Nothing here has a name/);
  });

  it.each(['error', 'rateLimited', 'timeout', 'captivePortal'] as const)(
    'leaves the coordinates when the server answers with %s',
    async geocoderServer => {
      await launchMap({ simulator: { geocoderServer } });

      await panMap(-200, 0);
      await advanceTime(12_000, 1000);

      expect(getCard()).toHaveTextContent(
        /could not be looked up.*51\.500000, -0\.124292/,
      );
    },
  );

  it('leaves the coordinates and shows a banner offline', async () => {
    const { eventLog } = await launchMap({ simulator: { isOnline: false } });

    await panMap(-200, 0);

    expect(
      screen.getByText('Offline – the map may not load'),
    ).toBeOnTheScreen();
    expect(getCard()).toHaveTextContent(/connection.*51\.500000, -0\.124292/);
    expect(eventLog.getDetails('request').join()).not.toContain('/reverse');
  });

  it('runs when the connection returns', async () => {
    const { setSimulator } = await launchMap({
      simulator: { isOnline: false },
    });
    await panMap(-200, 0);

    await setSimulator({ isOnline: true });
    await advanceTime(LOOKUP_TIME_MS);

    expect(getCard()).toHaveTextContent(/Big Ben/);
  });

  it('is retried 10 s after a failure', async () => {
    const { setSimulator } = await launchMap({
      simulator: { geocoderServer: 'error' },
    });
    await panMap(-200, 0);
    await advanceTime(LOOKUP_TIME_MS);
    expect(getCard()).toHaveTextContent(/could not be looked up/);

    await setSimulator({ geocoderServer: 'normal' });
    await advanceTime(11_000, 1000);

    expect(getCard()).toHaveTextContent(/Big Ben/);
  });

  it('is retried at growing intervals', async () => {
    const geocoder = new FakeGeocoder();
    geocoder.error = new Error('status 500');
    await launchMap({ geocoder, simulator: { hasGpsSignal: false } });

    await advanceTime(60_000, 2000);

    // At 0, 10 and 40 s.
    expect(geocoder.reversedPositions).toHaveLength(3);
  });

  it('shows a cached name from nearby offline', async () => {
    const { setSimulator } = await launchMap();
    await advanceTime(LOOKUP_TIME_MS);
    await setSimulator({ isOnline: false });

    await panMap(20, 0);
    await advanceTime(LOOKUP_TIME_MS);

    expect(getCard()).toHaveTextContent(/^Westminster Bridge Road, London/);
  });
});

describe('sending a point', () => {
  it('does not call a searched city "My location"', async () => {
    const { eventLog } = await launchMap({ geocoder: new FakeGeocoder() });
    await submitSearchText('eiffel');
    await pressButton(/^Eiffel Tower/);

    await pressButton('SMS');

    expect(eventLog.getDetails('sms')).toEqual([
      'Location: Eiffel Tower, 48.858300, 2.294500 – https://www.openstreetmap.org/?mlat=48.858300&mlon=2.294500#map=17/48.858300/2.294500',
    ]);
  });

  it('does not call the world view without a fix "My location"', async () => {
    const { eventLog } = await launchMap({
      simulator: { hasGpsSignal: false },
    });

    await pressButton('Share');

    expect(eventLog.getDetails('share')).toEqual([
      expect.stringMatching(/^Location: 20\.000000, 0\.000000 – /),
    ]);
  });

  it('shares exactly the typed coordinates', async () => {
    const { eventLog } = await launchMap({ simulator: { isOnline: false } });

    await submitSearchText('47,7; 9,05');
    await pressButton('Share');

    expect(eventLog.getDetails('share')).toEqual([
      'Location: 47.700000, 9.050000 – https://www.openstreetmap.org/?mlat=47.700000&mlon=9.050000#map=17/47.700000/9.050000',
    ]);
  });

  it('copies it in the chosen format', async () => {
    const { eventLog } = await launchMap({ settings: { coordFormat: 'DMS' } });
    await panMap(-200, 0);

    await pressButton('Copy');

    expect(eventLog.getDetails('copy')).toEqual(['51°30′00.0″N 0°07′27.4″W']);
  });
});
