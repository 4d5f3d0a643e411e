import { act, renderAsync, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Platform, View } from 'react-native';

import { MapOverlays } from '~/device/mapOverlays';
import { createObservable } from '~/lib/async/observable';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { MapProvider } from '~/services/map';

let mockProvider: MapProvider = 'google';

jest.mock('~/device/mapProvider', () => ({
  getMapProvider: () => mockProvider,
}));

jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const createMock = (name: string) =>
    function Overlay(props: { title?: string; image?: unknown }) {
      const testID = props.title ?? (props.image ? 'Image' : name);
      return createElement(name, { testID, ...props });
    };

  return Object.fromEntries(
    ['Marker', 'Polyline', 'Polygon', 'Circle'].map(name => [
      name,
      createMock(name),
    ]),
  );
});

type Props = ComponentProps<typeof MapOverlays>;

const USER = { lat: 51.5, lon: -0.12, accuracyM: 30, color: '#1A73E8' };
const LINE = {
  id: 'track 0',
  positions: [USER, { lat: 51.6, lon: -0.1 }],
  color: '#B0219B',
  width: 4,
  hasEndDot: false,
};

const createPin = (name: string) => ({ ...USER, id: name, name });
const getProps = (testId: string) => screen.getByTestId(testId).props;

async function renderOverlays(overrides: Partial<Props> = {}) {
  const heading = createObservable<number | null>(90);
  const props: Props = {
    themeName: 'classic',
    metresPerPoint: 2,
    lines: [LINE],
    user: USER,
    heading: {
      getHeadingDeg: heading.getState,
      watchHeading: heading.watchState,
    },
    markers: [createPin('Car')],
    onMarkerPress: jest.fn(),
    ...overrides,
  };
  await renderAsync(
    <View>
      <MapOverlays {...props} />
    </View>,
  );

  return {
    setHeading: (headingDeg: number | null) =>
      act(async () => heading.setState(headingDeg)),
    updateProps: (changes: Partial<Props>) =>
      screen.rerenderAsync(
        <View>
          <MapOverlays {...props} {...changes} />
        </View>,
      ),
  };
}

beforeEach(() => {
  mockProvider = 'google';
});

afterEach(() => jest.restoreAllMocks());

describe('a line', () => {
  it('lies over a wider halo', async () => {
    await renderOverlays();

    expect(
      screen.getAllByTestId('Polyline').map(({ props }) => props),
    ).toMatchObject([
      { strokeColor: '#FFFFFF', strokeWidth: 8, zIndex: 0 },
      {
        strokeColor: '#B0219B',
        strokeWidth: 4,
        zIndex: 1,
        coordinates: [
          { latitude: 51.5, longitude: -0.12 },
          { latitude: 51.6, longitude: -0.1 },
        ],
      },
    ]);
  });

  it('has a dot at its end', async () => {
    await renderOverlays({ user: null, lines: [{ ...LINE, hasEndDot: true }] });

    expect(getProps('Marker').coordinate).toEqual({
      latitude: 51.6,
      longitude: -0.1,
    });
  });

  it('is not rebuilt when the user moves', async () => {
    const { updateProps } = await renderOverlays();
    const getCoordinates = () =>
      screen.getAllByTestId('Polyline')[1]?.props.coordinates;
    const coordinates = getCoordinates();

    await updateProps({ user: { ...USER, lat: 51.51 }, lines: [{ ...LINE }] });

    expect(getCoordinates()).toBe(coordinates);
  });
});

it('draws the accuracy around the user', async () => {
  await renderOverlays();

  expect(getProps('Circle')).toMatchObject({
    center: { latitude: 51.5, longitude: -0.12 },
    radius: 30,
  });
});

describe('the cone on Google Maps', () => {
  it('is an image that turns with the heading', async () => {
    const { setHeading } = await renderOverlays();

    await setHeading(120);

    expect(getProps('Image')).toMatchObject({ rotation: 120, opacity: 1 });
  });

  it('stays mounted and transparent without a heading', async () => {
    const { setHeading } = await renderOverlays();

    await setHeading(null);

    expect(getProps('Image').opacity).toBe(0);
  });
});

describe('the cone on Apple Maps', () => {
  it('is a polygon that reaches 64 points along the heading', async () => {
    mockProvider = 'apple';
    const { setHeading } = await renderOverlays();

    await setHeading(120);

    const { latitude, longitude } = getProps('Polygon').coordinates[3];
    expect(
      getDistanceAndBearing(USER, { lat: latitude, lon: longitude }),
    ).toEqual({
      distanceM: expect.closeTo(128),
      bearingDeg: expect.closeTo(120),
    });
  });

  it('is absent without a heading', async () => {
    mockProvider = 'apple';
    const { setHeading } = await renderOverlays();

    await setHeading(null);

    expect(screen.queryByTestId('Polygon')).toBeNull();
  });
});

describe('an insertion on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['a pin', { markers: ['Tent', 'Car'].map(createPin) }],
    ['the user', { user: USER }],
    ['a line', { lines: [LINE, { ...LINE, id: 'target 0' }] }],
    ['an end dot', { lines: [{ ...LINE, hasEndDot: true }] }],
  ])('of %s replaces the children after it', async (_, changes) => {
    const { updateProps } = await renderOverlays({ user: null });
    const pin = screen.getByTestId('Car');

    await updateProps(changes);

    expect(screen.getByTestId('Car')).not.toBe(pin);
  });

  it('of a pin keeps the lines before it', async () => {
    const { updateProps } = await renderOverlays();
    const [halo] = screen.getAllByTestId('Polyline');

    await updateProps({ markers: ['Tent', 'Car'].map(createPin) });

    expect(screen.getAllByTestId('Polyline')[0]).toBe(halo);
  });
});
