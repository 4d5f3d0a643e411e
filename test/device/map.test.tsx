import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { mapService } from '~/device/map';
import type { MapViewProps } from '~/services/map';

const mockCommands = { setCamera: jest.fn(), getCamera: jest.fn() };

let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockIsFocused,
}));

jest.mock('expo-constants', () => ({ expoConfig: {} }));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement('MapView', { testID: 'map', ...props });
    },
    Marker: (props: object) =>
      createElement('Marker', { testID: 'marker', ...props }),
  };
});

const REGION = {
  latitude: 40,
  longitude: 179,
  latitudeDelta: 50,
  longitudeDelta: 30,
};
const PARIS = { lat: 48.8583, lon: 2.2945 };
const NORTH_UP = { heading: 0, pitch: 0 };

function setMapKeys(hasGoogleMapsKey: { ios: boolean; android: boolean }) {
  Object.assign(Constants, { expoConfig: { extra: { hasGoogleMapsKey } } });
}

const getMap = () => screen.getByTestId('map');

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const MapView = mapService.loadMapView();
  const props: MapViewProps = {
    camera: { center: { lat: 51.5, lon: -0.12 }, zoom: 16 },
    mapType: 'standard',
    themeName: 'classic',
    metresPerPoint: 1,
    lines: [],
    user: null,
    heading: { getHeadingDeg: () => null, watchHeading: () => () => undefined },
    onGesture: jest.fn(),
    markers: [],
    onMarkerPress: jest.fn(),
    onViewportChange: jest.fn(),
    ...overrides,
  };
  await renderAsync(<MapView {...props} />);

  return {
    ...props,
    updateProps: (changes: Partial<MapViewProps>) =>
      screen.rerenderAsync(<MapView {...props} {...changes} />),
  };
}

async function renderReadyMap() {
  const map = await renderMap();
  await fireEventAsync(getMap(), 'mapReady');
  mockCommands.setCamera.mockClear();
  return map;
}

async function emitRegion(
  eventName: string,
  region = REGION,
  isGesture = false,
) {
  await fireEventAsync(getMap(), eventName, region, { isGesture });
  await act(async () => undefined);
}

beforeEach(() => {
  mockIsFocused = true;
  setMapKeys({ ios: true, android: true });
  mockCommands.setCamera.mockClear();
  mockCommands.getCamera.mockResolvedValue({
    center: { latitude: 44.5, longitude: 179 },
  });
});

afterEach(() => jest.restoreAllMocks());

describe('the provider', () => {
  it.each([
    ['ios', { ios: true, android: false }, 'google'],
    ['ios', { ios: false, android: true }, 'apple'],
    ['android', { ios: false, android: true }, 'google'],
    ['android', { ios: true, android: false }, 'none'],
  ] as const)('on %s with the keys %p is %s', (platform, keys, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setMapKeys(keys);

    expect(mapService.getProvider()).toBe(expected);
  });

  it('is passed to the view', async () => {
    await renderMap();

    expect(getMap()).toHaveProp('provider', 'google');
  });
});

describe('the camera', () => {
  it('starts with a zoom for Google Maps and an altitude for Apple Maps', async () => {
    await renderMap();

    expect(getMap().props.initialCamera).toEqual({
      center: { latitude: 51.5, longitude: -0.12 },
      zoom: 16,
      altitude: expect.closeTo(1576, -1),
      ...NORTH_UP,
    });
  });

  it('cannot be tilted or rotated', async () => {
    await renderMap();

    expect(getMap().props).toMatchObject({
      pitchEnabled: false,
      rotateEnabled: false,
    });
  });

  it('keeps the zoom when a move has none', async () => {
    const { updateProps } = await renderReadyMap();

    await updateProps({ camera: { center: PARIS, zoom: null } });

    expect(mockCommands.setCamera.mock.calls).toStrictEqual([
      [{ center: { latitude: 48.8583, longitude: 2.2945 }, ...NORTH_UP }],
    ]);
  });

  it('defers a move until the map is ready', async () => {
    const { updateProps } = await renderMap();
    await updateProps({ camera: { center: PARIS, zoom: 14 } });
    expect(mockCommands.setCamera).not.toHaveBeenCalled();

    await fireEventAsync(getMap(), 'mapReady');

    expect(mockCommands.setCamera.mock.calls).toMatchObject([[{ zoom: 14 }]]);
  });

  it('stays when another prop changes', async () => {
    const { updateProps } = await renderReadyMap();

    await updateProps({ themeName: 'dark' });

    expect(mockCommands.setCamera).not.toHaveBeenCalled();
  });
});

describe('the viewport', () => {
  it.each(['regionChange', 'regionChangeComplete'])(
    'has the camera’s centre, not the region’s, on %s',
    async eventName => {
      const { onViewportChange } = await renderReadyMap();

      await emitRegion(eventName);

      expect(onViewportChange).toHaveBeenCalledWith({
        center: { lat: 44.5, lon: 179 },
        latSpanDeg: 50,
        lonSpanDeg: 30,
      });
    },
  );

  it('has a positive span across the antimeridian', async () => {
    const { onViewportChange } = await renderReadyMap();

    await emitRegion('regionChange', { ...REGION, longitudeDelta: -330 });

    expect(onViewportChange).toHaveBeenCalledWith(
      expect.objectContaining({ lonSpanDeg: 30 }),
    );
  });

  it('is not reported before the map is ready', async () => {
    const { onViewportChange } = await renderMap();

    await emitRegion('regionChange');

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('is not reported when the camera cannot be read', async () => {
    const { onViewportChange } = await renderReadyMap();
    mockCommands.getCamera.mockRejectedValue(new Error('E_MAP_CAMERA'));

    await emitRegion('regionChangeComplete');

    expect(onViewportChange).not.toHaveBeenCalled();
  });
});

describe('the dark appearance', () => {
  it('is a style on Google Maps', async () => {
    await renderMap({ themeName: 'dark' });

    expect(getMap().props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: '#08131D' }],
    });
  });

  it('is removed from Google Maps by an empty style', async () => {
    const { updateProps } = await renderMap({ themeName: 'dark' });

    await updateProps({ themeName: 'classic' });

    expect(getMap()).toHaveProp('customMapStyle', []);
  });

  it('is the interface style on Apple Maps', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setMapKeys({ ios: false, android: false });

    await renderMap({ themeName: 'dark' });

    expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
  });
});

describe('a gesture', () => {
  it('is reported by a region change on Google Maps', async () => {
    const { onGesture } = await renderReadyMap();

    await emitRegion('regionChange', REGION, true);

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  it('is not reported for a move of the camera', async () => {
    const { onGesture } = await renderReadyMap();

    await emitRegion('regionChange');

    expect(onGesture).not.toHaveBeenCalled();
  });

  it('is reported by a drag on Apple Maps', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setMapKeys({ ios: false, android: false });
    const { onGesture } = await renderReadyMap();

    await fireEventAsync(getMap(), 'panDrag');

    expect(onGesture).toHaveBeenCalledTimes(1);
  });
});

it('reports a pressed marker', async () => {
  const marker = { ...PARIS, id: 'car', name: 'Car', color: '#0B6A92' };
  const { onMarkerPress } = await renderMap({ markers: [marker] });

  await fireEventAsync.press(screen.getByTestId('marker'));

  expect(onMarkerPress).toHaveBeenCalledWith(marker);
});

describe('a scene that loses the focus', () => {
  async function panAndLeave() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const map = await renderReadyMap();
    await emitRegion('regionChangeComplete');
    mockIsFocused = false;
    await map.updateProps({});

    return async function returnToMap(changes: Partial<MapViewProps> = {}) {
      mockIsFocused = true;
      await map.updateProps(changes);
      await fireEventAsync(getMap(), 'mapReady');
    };
  }

  it('keeps its map on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockIsFocused = false;

    await renderMap();

    expect(getMap()).toBeOnTheScreen();
  });

  it('has no map on Android', async () => {
    await panAndLeave();

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('returns to where the user left the map', async () => {
    const returnToMap = await panAndLeave();

    await returnToMap();

    expect(getMap().props.initialCamera).toEqual({
      center: { latitude: 44.5, longitude: 179 },
    });
    expect(mockCommands.setCamera).not.toHaveBeenCalled();
  });

  it('applies a move that was requested meanwhile', async () => {
    const returnToMap = await panAndLeave();

    await returnToMap({ camera: { center: PARIS, zoom: null } });

    expect(mockCommands.setCamera.mock.calls).toEqual([
      [{ center: { latitude: 48.8583, longitude: 2.2945 }, ...NORTH_UP }],
    ]);
  });
});
