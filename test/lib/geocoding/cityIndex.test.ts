import { suggestCities } from '~/lib/geocoding/cityIndex';

import { LONDON } from './fixtures';

const TORONTO = { lat: 43.7, lon: -79.4 };

it('returns 10 suggestions for two characters', () => {
  expect(suggestCities('ca', LONDON)).toHaveLength(10);
});

it.each(['', 'c', ' c ', '--', '.*', '東京', 'paris, japan'])(
  'suggests nothing for %p',
  query => {
    expect(suggestCities(query, LONDON)).toEqual([]);
  },
);

it('gives the name, the address and the position', () => {
  expect(suggestCities('paris, france', TORONTO)).toEqual([
    {
      name: 'Paris',
      address: 'Île-de-France, France',
      lat: expect.closeTo(48.87, 1),
      lon: expect.closeTo(2.33, 1),
    },
  ]);
});

it.each([
  ['sao', 'São Paulo'],
  ['SÃO  PAULO\n', 'São Paulo'],
  ['sa\u0303o', 'São Paulo'],
  ['zurich', 'Zürich'],
  ['tromso', 'Tromsø'],
  ['TROMSØ', 'Tromsø'],
  ['lodz', 'Łódź'],
  ['Wrocław', 'Wrocław'],
  ['Gießen', 'Giessen'],
  ['İstanbul', 'Istanbul'],
  ['aarhus', 'Århus'],
  ['port au prince', 'Port-au-Prince'],
  ['new-york', 'New York'],
  ["st john's canada", 'St. John’s'],
  ['saint petersburg', 'St. Petersburg'],
  ['fort worth', 'Ft. Worth'],
  ['washington dc', 'Washington, D.C.'],
  ['Boston, U.S.A.', 'Boston'],
  ['janeiro', 'Rio de Janeiro'],
  ['zvishavane', 'Zvishavane'],
])('finds %p as %s', (query, expectedName) => {
  expect(suggestCities(query, LONDON)[0]?.name).toBe(expectedName);
});

it.each([
  ['london, uk', 'Westminster, United Kingdom'],
  ['london ky', 'Kentucky, United States of America'],
  ['london usa', 'Kentucky, United States of America'],
])('narrows %p by its abbreviation', (query, expectedAddress) => {
  expect(suggestCities(query, TORONTO)[0]?.address).toBe(expectedAddress);
});

it.each([
  [LONDON, 'Westminster, United Kingdom'],
  [TORONTO, 'Ontario, Canada'],
])('ranks the London near %j first', (center, expectedAddress) => {
  expect(suggestCities('london', center)[0]?.address).toBe(expectedAddress);
});

it('measures nearness across the antimeridian', () => {
  expect(suggestCities('su', { lat: -18, lon: -179.9 })[0]?.name).toBe('Suva');
});

it('ranks a whole name above a larger city that contains it', () => {
  expect(suggestCities('york', LONDON)[0]?.name).toBe('York');
});

it('omits a province that repeats the name', () => {
  expect(suggestCities('sao paulo', LONDON)[0]?.address).toBe('Brazil');
});

it('omits a province whose name is damaged', () => {
  expect(suggestCities('saki', LONDON)[0]?.address).toBe('Azerbaijan');
});
