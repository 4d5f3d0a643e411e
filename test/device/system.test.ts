import * as Linking from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as Sms from 'expo-sms';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { connectivityService } from '~/device/connectivity';
import { sharingService } from '~/device/sharing';
import { systemService } from '~/device/system';

jest.mock('expo-linking', () => ({
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));
jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(),
  sendSMSAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

it.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state "%s" as foreground: %s', (state, expected) => {
  const onChange = jest.fn();
  systemService.watchForeground(onChange);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(onChange).toHaveBeenNthCalledWith(2, expected);
});

it('passes an uncaught error on only after the listener has finished', async () => {
  const calls: string[] = [];
  ErrorUtils.setGlobalHandler(() => calls.push('crash'));
  systemService.interceptUncaughtErrors(async () => {
    await Promise.resolve();
    calls.push('stored');
  });

  ErrorUtils.getGlobalHandler()(new Error('injected fault'), true);
  await new Promise(resolve => setTimeout(resolve));

  expect(calls).toEqual(['stored', 'crash']);
});

it('opens the location settings where the platform has a link to them', async () => {
  await systemService.openLocationSettings();

  expect(
    Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings,
  ).toHaveBeenCalledTimes(1);
});

it('counts an unknown app state at launch as foreground', () => {
  const onChange = jest.fn();
  AppState.currentState = 'unknown';

  systemService.watchForeground(onChange);

  expect(onChange.mock.calls).toEqual([[true]]);
});

describe('connectivity', () => {
  it('reports the initial state', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
    const onChange = jest.fn();

    connectivityService.watchOnline(onChange);
    await Promise.resolve();

    expect(onChange.mock.calls).toEqual([[false]]);
  });

  it('does not let a late initial state replace a newer event', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
    const onChange = jest.fn();

    connectivityService.watchOnline(onChange);
    jest
      .mocked(addNetworkStateListener)
      .mock.lastCall?.[0]({ isConnected: true });
    await Promise.resolve();

    expect(onChange.mock.calls).toEqual([[true]]);
  });
});

describe('SMS', () => {
  it('opens the composer without a recipient', async () => {
    jest.mocked(Sms.isAvailableAsync).mockResolvedValue(true);

    await sharingService.composeSms('text');

    expect(Sms.sendSMSAsync).toHaveBeenCalledWith([], 'text');
  });

  it('rejects on a device without SMS', async () => {
    jest.mocked(Sms.isAvailableAsync).mockResolvedValue(false);

    await expect(sharingService.composeSms('text')).rejects.toThrow(
      'not available',
    );
  });
});
