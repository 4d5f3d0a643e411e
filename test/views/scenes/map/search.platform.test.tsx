import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { getCard, launchMap, typeSearchText } from '~test/support/map';

afterEach(() => jest.restoreAllMocks());

it('keeps the list above a keyboard that is announced before the focus', async () => {
  await launchMap();
  await fireEventAsync(screen.getByTestId('search-layer'), 'layout', {
    persist: () => undefined,
    nativeEvent: { layout: { x: 0, y: 47, width: 390, height: 714 } },
  });

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } },
    ),
  );
  await typeSearchText('ca');

  expect(screen.getByTestId('search-layer')).toHaveStyle({
    paddingBottom: 253,
  });
});

it('closes on Android’s back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launchMap();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await typeSearchText('ca');

  const handleBackPress = addListener.mock.lastCall?.[1];
  const isHandled = await act(async () =>
    handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(isHandled).toBe(true);
  expect(getCard()).toBeOnTheScreen();
});
