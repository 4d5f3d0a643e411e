import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { advanceTime, openTab, pressButton } from '~test/support/app';
import { FakeGeocoder } from '~test/support/FakeGeocoder';
import {
  getCard,
  getCardCoordinates,
  getSearchRowLabels,
  launchMap,
  LOOKUP_TIME_MS,
  submitSearchText,
  typeSearchText,
} from '~test/support/map';

const DEBOUNCE_MS = 400;

afterEach(() => jest.restoreAllMocks());

async function showSuggestions(text: string) {
  await typeSearchText(text);
  await advanceTime(DEBOUNCE_MS);
}

describe('typing', () => {
  it('lists 10 cities for "ca" and centres on the tapped one', async () => {
    await launchMap();

    await showSuggestions('ca');
    expect(getSearchRowLabels().slice(10)).toEqual([
      'Search all places for “ca”',
    ]);
    await pressButton('Cardiff, United Kingdom');

    expect(getCard()).toHaveTextContent(/Cardiff.*51\.499995, -3\.225008/);
  });

  it('suggests nothing for one character', async () => {
    await launchMap();

    await showSuggestions('c');

    expect(screen.queryByTestId('search-rows')).toBeNull();
  });

  it('suggests nothing before 400 ms', async () => {
    await launchMap();

    await typeSearchText('ca');
    await advanceTime(399);

    expect(getSearchRowLabels()).toEqual(['Search all places for “ca”']);
  });

  it('finds São Paulo for "SAO", offline', async () => {
    await launchMap({ simulator: { isOnline: false } });

    await showSuggestions('SAO');

    expect(getSearchRowLabels()[0]).toBe('São Paulo, Brazil');
  });

  it('favours cities near the centre of the map', async () => {
    await launchMap();
    await submitSearchText('43, -81.2');

    await showSuggestions('london');

    expect(getSearchRowLabels()[0]).toBe('London, Ontario, Canada');
  });

  it('sends no request', async () => {
    const geocoder = new FakeGeocoder();
    await launchMap({ geocoder });

    await typeSearchText('eiffel');
    await advanceTime(LOOKUP_TIME_MS);

    expect(geocoder.searchedQueries).toEqual([]);
  });
});

describe('submitting', () => {
  it('lists the results with the attribution', async () => {
    await launchMap({ geocoder: new FakeGeocoder() });

    await submitSearchText('eiffel');

    expect(getSearchRowLabels()).toEqual([
      'Eiffel Tower, Avenue Anatole France, Paris, France',
    ]);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('centres on a tapped result', async () => {
    await launchMap({ geocoder: new FakeGeocoder() });

    await submitSearchText('eiffel');
    await pressButton(/^Eiffel Tower/);

    expect(getCard()).toHaveTextContent(/Eiffel Tower.*48\.858300, 2\.294500/);
  });

  it('works from the last row', async () => {
    const geocoder = new FakeGeocoder();
    await launchMap({ geocoder });

    await typeSearchText('10 Downing Street');
    await pressButton('Search all places for “10 Downing Street”');

    expect(geocoder.searchedQueries).toEqual(['10 Downing Street']);
  });

  it('sends nothing for one character', async () => {
    const geocoder = new FakeGeocoder();
    await launchMap({ geocoder });

    await submitSearchText(' e ');

    expect(geocoder.searchedQueries).toEqual([]);
  });

  it('shows a skeleton until the answer arrives', async () => {
    await launchMap({ simulator: { geocoderServer: 'slow' } });

    await submitSearchText('big ben');

    expect(
      screen.getByRole('progressbar', { name: 'Searching' }),
    ).toBeOnTheScreen();
  });

  it('discards the answer to text that has since changed', async () => {
    const geocoder = Object.assign(new FakeGeocoder(), { delayMs: 1000 });
    await launchMap({ geocoder });

    await submitSearchText('eiffel');
    await typeSearchText('xyzzy');
    await advanceTime(LOOKUP_TIME_MS);

    expect(getSearchRowLabels()).toEqual(['Search all places for “xyzzy”']);
  });

  it('says when nothing is found', async () => {
    await launchMap({ geocoder: new FakeGeocoder() });

    await submitSearchText('xyzzy');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it.each([
    { geocoderServer: 'error' },
    { geocoderServer: 'rateLimited' },
    { geocoderServer: 'timeout' },
    { isOnline: false },
  ] as const)(
    'shows "Search unavailable" and the cities with %p',
    async simulator => {
      await launchMap({ simulator });

      await submitSearchText('cardiff');
      await advanceTime(13_000, 1000);

      expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
      expect(getSearchRowLabels()).toEqual([
        'Try again',
        'Cardiff, United Kingdom',
      ]);
    },
  );

  it('counts down the pause after status 429', async () => {
    await launchMap({ simulator: { geocoderServer: 'rateLimited' } });
    await submitSearchText('cardiff');

    await advanceTime(20_000, 1000);

    expect(
      screen.getByText(/^The server is busy\. Try again in (39|40|41) s\.$/),
    ).toBeOnTheScreen();
  });

  it('tries again after a failure', async () => {
    const geocoder = new FakeGeocoder();
    geocoder.error = new Error('status 500');
    await launchMap({ geocoder });
    await submitSearchText('eiffel');

    geocoder.error = null;
    await pressButton('Try again');

    expect(screen.getByText('Eiffel Tower')).toBeOnTheScreen();
  });
});

describe('typed coordinates', () => {
  it.each([
    ['51,5; -0,12', '51.500000, -0.120000'],
    ['51°30’00”N 0°07’12”W', '51.500000, -0.120000'],
    ['30u xc 99889 09362', '51.500002, -0.120004'],
    ['geo:51.5,-0.12', '51.500000, -0.120000'],
    [
      'My location: Big Ben, 51.500700, -0.124600 – https://www.openstreetmap.org/?mlat=51.500700&mlon=-0.124600#map=17/51.500700/-0.124600',
      '51.500700, -0.124600',
    ],
  ])('go straight to %s, offline', async (text, expected) => {
    await launchMap({ simulator: { isOnline: false, lat: 10, lon: 10 } });

    await submitSearchText(text);

    expect(getCardCoordinates()).toHaveTextContent(expected);
  });

  it('are offered as a row while typing', async () => {
    await launchMap();

    await typeSearchText('48.8583N 2.2945E');
    await pressButton('48.858300, 2.294500, Show on map');

    expect(getCardCoordinates()).toHaveTextContent('48.858300, 2.294500');
  });

  it('are offered with decimal degrees where the chosen grid does not exist', async () => {
    await launchMap({ settings: { coordFormat: 'MGRS' } });

    await typeSearchText('-82, 10');

    expect(getSearchRowLabels()).toEqual([
      'n/a · -82.000000, 10.000000, Show on map',
    ]);
  });

  it.each([
    ['91, 10', 'Latitude must be between −90° and 90°.'],
    ['51°61′N 0°W', 'Minutes must be less than 60.'],
  ])('name the value of %s that is out of range', async (text, message) => {
    await launchMap();

    await submitSearchText(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('offer both readings of band S, the nearer first', async () => {
    await launchMap({ simulator: { lat: -50, lon: -70 } });

    await submitSearchText('19S 372361 4107915');

    expect(getSearchRowLabels()).toEqual([
      expect.stringMatching(/^53°.*″S 70°.*″W, \d{3} km from you$/),
      expect.stringMatching(/^37°.*″N 70°.*″W, \d{4} km from you$/),
    ]);
  });

  it('go to the chosen reading', async () => {
    await launchMap();
    await submitSearchText('48,4N 4,5O');

    await pressButton(/4°30′00.0″W/);

    expect(getCardCoordinates()).toHaveTextContent('48.400000, -4.500000');
  });

  it('warn when the map does not reach them', async () => {
    await launchMap();

    await submitSearchText('89, 10');

    expect(screen.getByText(/The map ends at 85°/)).toBeOnTheScreen();
    expect(getCardCoordinates()).toHaveTextContent('85.000000, 10.000000');
  });
});

describe('a link without a position', () => {
  it('gets a message that says what to do', async () => {
    await launchMap();

    await submitSearchText('https://maps.app.goo.gl/AbC123');

    expect(screen.getByText(/^This link has no position/)).toBeOnTheScreen();
  });

  it.each(['https://maps.app.goo.gl/AbC123', 'geo:91,10'])(
    '%s cannot be sent to the search server',
    async text => {
      const geocoder = new FakeGeocoder();
      await launchMap({ geocoder });

      await submitSearchText(text);

      expect(geocoder.searchedQueries).toEqual([]);
      expect(screen.queryByTestId('search-rows')).toBeNull();
    },
  );
});

describe('a geo: link from another app', () => {
  async function openGeoLink(url: string) {
    const geocoder = new FakeGeocoder();
    const { services } = await launchMap({ geocoder });
    await act(async () => services.incomingLinks.openGeoLink(url));
    await advanceTime(LOOKUP_TIME_MS);
    return geocoder;
  }

  it('shows its point under its label', async () => {
    await openGeoLink('geo:0,0?q=46.56,7.96(Hut)');

    expect(getCard()).toHaveTextContent(/^Hut.*46\.560000, 7\.960000/);
  });

  it('puts an address in the search field and sends nothing', async () => {
    const geocoder = await openGeoLink('geo:0,0?q=10+Downing+St');

    expect(getSearchRowLabels()).toEqual([
      'Search all places for “10 Downing St”',
    ]);
    expect(geocoder.searchedQueries).toEqual([]);
  });
});

describe('closing', () => {
  it('hides the keyboard and keeps the text', async () => {
    await launchMap();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await typeSearchText('ca');

    await pressButton('Close search');

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('ca');
  });

  it('happens on leaving the tab', async () => {
    await launchMap();
    await typeSearchText('ca');

    await openTab('Settings');
    await openTab('Map');

    expect(getCard()).toBeOnTheScreen();
  });
});
