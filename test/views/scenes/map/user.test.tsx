import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, openTab, pressButton } from '~test/support/app';
import { FakeGeocoder } from '~test/support/FakeGeocoder';
import {
  ageFixByThreeHours,
  getCard,
  getCardCoordinates,
  launchMap,
  LOOKUP_TIME_MS,
  panMap,
} from '~test/support/map';

const FIX_INTERVAL_MS = 1000;

const queryCross = () =>
  screen.queryByTestId('cross', { includeHiddenElements: true });
const getFollowButton = () => screen.getByRole('button', { name: 'Follow me' });

describe('following', () => {
  it('starts when the map opens, without a cross', async () => {
    await launchMap();

    expect(getFollowButton()).toBeSelected();
    expect(getCard()).toHaveTextContent(/51\.500000, -0\.120000You, ±4 m/);
    expect(queryCross()).toBeNull();
  });

  it('keeps the dot in the middle as the user moves', async () => {
    const { setSimulator } = await launchMap();

    await setSimulator({ lat: 51.501 });
    await advanceTime(FIX_INTERVAL_MS);
    await pressButton('Follow me');

    expect(queryCross()).toBeOnTheScreen();
    expect(getCardCoordinates()).toHaveTextContent('51.501000, -0.120000');
  });

  it('starts with a first fix that comes later', async () => {
    const { setSimulator } = await launchMap({
      simulator: { hasGpsSignal: false },
    });

    await setSimulator({ hasGpsSignal: true });
    await advanceTime(FIX_INTERVAL_MS);

    expect(getCard()).toHaveTextContent(/51\.500000, -0\.120000You, ±4 m/);
    expect(screen.queryByLabelText(/^Scale: .* km$/)).toBeNull();
  });

  it('ends with a pan', async () => {
    const { setSimulator } = await launchMap();

    await panMap(-200, 0);
    await setSimulator({ lat: 51.501 });
    await advanceTime(FIX_INTERVAL_MS);

    expect(getFollowButton()).not.toBeSelected();
    expect(getCardCoordinates()).toHaveTextContent('51.500000, -0.124292');
  });

  it('starts again with "Follow me"', async () => {
    await launchMap();
    await panMap(-200, 0);

    await pressButton('Follow me');

    expect(getCard()).toHaveTextContent(/51\.500000, -0\.120000You, ±4 m/);
  });

  it('keeps the screen on until it ends', async () => {
    const { services } = await launchMap();
    expect(services.display).toMatchObject({ isKeptAwake: true });

    await panMap(-200, 0);

    expect(services.display).toMatchObject({ isKeptAwake: false });
  });

  it('does not keep the screen on from another tab', async () => {
    const { services } = await launchMap();

    await openTab('Settings');

    expect(services.display).toMatchObject({ isKeptAwake: false });
  });

  it('is replaced by a world view and "Grant" when location is denied', async () => {
    await launchMap({ simulator: { locationPermission: 'blocked' } });

    expect(getCardCoordinates()).toHaveTextContent('20.000000, 0.000000');
    expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
    expect(screen.queryByTestId('user-dot')).toBeNull();
  });

  it('says why it cannot start without a fix', async () => {
    await launchMap({ simulator: { hasGpsSignal: false, isOnline: false } });

    await pressButton('Follow me');

    expect(screen.getByText('Waiting for location…')).toBeOnTheScreen();
  });
});

describe('the user’s card', () => {
  it('sends "My location" with the street, not the nearest shop', async () => {
    const { eventLog } = await launchMap({ geocoder: new FakeGeocoder() });
    await advanceTime(LOOKUP_TIME_MS);

    await pressButton('Share');

    expect(eventLog.getDetails('share')).toEqual([
      'My location: Westminster Bridge Road, London, 51.500000, -0.120000 – https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=17/51.500000/-0.120000',
    ]);
  });

  it('sends decimal degrees without a name by SMS offline', async () => {
    const { eventLog } = await launchMap({
      simulator: { isOnline: false },
      settings: { coordFormat: 'UTM' },
    });

    await pressButton('SMS');

    expect(eventLog.getDetails('sms')).toEqual([
      'My location: 51.500000, -0.120000 – https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=17/51.500000/-0.120000',
    ]);
  });

  it('says when the device cannot send an SMS', async () => {
    await launchMap({ simulator: { hasSms: false } });

    await pressButton('SMS');

    expect(screen.getByText('This device cannot send SMS.')).toBeOnTheScreen();
  });

  it('copies the position in the chosen format', async () => {
    const { eventLog } = await launchMap({ settings: { coordFormat: 'MGRS' } });

    await pressButton('Copy');

    expect(eventLog.getDetails('copy')).toEqual(['30UXC9988909362']);
  });

  it('shows and sends the age of a fix that is 3 hours old', async () => {
    const phone = await launchMap({ simulator: { isOnline: false } });
    await ageFixByThreeHours(phone);

    await pressButton('SMS');

    expect(getCard()).toHaveTextContent(
      /^Your last known position.*You, ±4 m · 3 h 0 min ago/,
    );
    expect(phone.eventLog.getDetails('sms')[0]).toMatch(
      /^My location: 51\.500000, -0\.120000 \(±4 m · 3 h 0 min ago\) – /,
    );
  });

  it('shows and sends a ±2000 m fix with its accuracy and no street', async () => {
    const { eventLog } = await launchMap({ simulator: { accuracyM: 2000 } });
    await advanceTime(LOOKUP_TIME_MS);

    await pressButton('SMS');

    expect(getCard()).toHaveTextContent(
      /^Your approximate position.*You, ±2000 m/,
    );
    expect(eventLog.getDetails('sms')[0]).toMatch(
      /^My location: 51\.500000, -0\.120000 \(±2000 m\) – /,
    );
  });

  it('drops the street when the fix becomes coarse', async () => {
    const { eventLog, setSimulator } = await launchMap();
    await advanceTime(LOOKUP_TIME_MS);

    await setSimulator({ accuracyM: 2000 });
    await advanceTime(FIX_INTERVAL_MS);
    await pressButton('SMS');

    expect(eventLog.getDetails('sms')[0]).toMatch(/^My location: 51\.500000/);
  });

  it('names the new street on the next visit', async () => {
    const { setSimulator } = await launchMap({ geocoder: new FakeGeocoder() });
    await openTab('Settings');
    await setSimulator({ lat: 52.2044, lon: 0.1166 });
    await advanceTime(FIX_INTERVAL_MS);

    await openTab('Map');
    await advanceTime(LOOKUP_TIME_MS);

    expect(getCard()).toHaveTextContent(/^King’s Parade, Cambridge/);
  });

  it('opens the user’s weather after that of another point', async () => {
    await launchMap();
    await panMap(-200, 0);
    await advanceTime(LOOKUP_TIME_MS);
    await pressButton('Weather here');
    expect(screen.getByText('Big Ben')).toBeOnTheScreen();
    await openTab('Map');
    await pressButton('Follow me');

    await pressButton('Weather here');

    expect(screen.queryByText('Big Ben')).toBeNull();
  });

  it('drops a street that the user has left, without another request', async () => {
    const geocoder = new FakeGeocoder();
    await launchMap({ geocoder, simulator: { speedMs: 30 } });
    expect(getCard()).toHaveTextContent(/^Westminster Bridge Road/);

    await advanceTime(5000, 500);

    expect(getCard()).toHaveTextContent(/^Your position/);
    expect(geocoder.reversedPositions).toHaveLength(1);
  });
});

it('keeps a bright dot on the user in Night-red, also after a pan', async () => {
  await launchMap({ settings: { theme: 'nightRed' } });

  await panMap(-100, 50);

  expect(
    StyleSheet.flatten(screen.getByTestId('night-user-dot').props.style),
  ).toMatchObject({
    borderColor: '#FF2A1A',
    transform: [
      { translateX: expect.closeTo(100) },
      { translateY: expect.closeTo(-50) },
    ],
  });
});

describe('the heading cone', () => {
  it('points along the true heading', async () => {
    // The declination in Seattle is 14.8°.
    await launchMap({
      simulator: {
        hasMagnetometer: true,
        headingDeg: 90,
        lat: 47.6,
        lon: -122.33,
      },
    });
    await advanceTime(500);

    expect(screen.getByTestId('cone-105')).toBeOnTheScreen();
  });

  it('turns without rendering the map', async () => {
    await launchMap({ simulator: { hasMagnetometer: true, turnRateDegS: 30 } });
    await advanceTime(500);
    const getConeId = () => screen.getByTestId(/^cone/).props.testID;
    const coneId = getConeId();
    // A component that renders again gives its host element a new props object.
    const mapProps = screen.getByTestId('map').props;

    await advanceTime(1000, 20);

    expect(getConeId()).not.toBe(coneId);
    expect(screen.getByTestId('map').props === mapProps).toBe(true);
  });
});
