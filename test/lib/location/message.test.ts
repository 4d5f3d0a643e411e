import { createInstance } from 'i18next';

import { formatShareText } from '~/lib/location/message';

import { LONDON } from '../geocoding/fixtures';

function createTranslator(language: string) {
  return createInstance().init({
    lng: language,
    keySeparator: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
    resources: {
      de: {
        translation: {
          'My location: {{location}}': 'Mein Standort: {{location}}',
        },
      },
    },
  });
}

it('gives the name, the coordinates and the map URL', async () => {
  expect(formatShareText(LONDON, 'London', await createTranslator('en'))).toBe(
    'My location: London, 51.500000, -0.120000 – https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=17/51.500000/-0.120000',
  );
});

it.each([null, '', ' '])('omits the name %p', async placeName => {
  const text = formatShareText(LONDON, placeName, await createTranslator('en'));

  expect(text).toMatch(/^My location: 51\.500000, -0\.120000 – https/);
});

it('keeps decimal points in German', async () => {
  const position = { lat: 47.7, lon: 9.05 };

  expect(formatShareText(position, null, await createTranslator('de'))).toBe(
    'Mein Standort: 47.700000, 9.050000 – https://www.openstreetmap.org/?mlat=47.700000&mlon=9.050000#map=17/47.700000/9.050000',
  );
});

it('keeps template syntax in a name as text', async () => {
  const name = "Fish & Chips $& {{location}} $t(x) O'Neill";

  expect(formatShareText(LONDON, name, await createTranslator('en'))).toContain(
    `My location: ${name}, 51.500000`,
  );
});

it('wraps the longitude in the URL', async () => {
  const position = { lat: 0, lon: 190 };

  expect(
    formatShareText(position, null, await createTranslator('en')),
  ).toContain('mlon=-170.000000#map=17/0.000000/-170.000000');
});
