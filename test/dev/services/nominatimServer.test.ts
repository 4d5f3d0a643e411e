import { getNominatimResponseBody } from '~dev/services/nominatimServer';
import {
  createRecordingGeocoder,
  LONDON,
  OPTIONS,
  VIEWPORT,
} from '~test/lib/geocoding/fixtures';

function createGeocoder() {
  return createRecordingGeocoder(url => ({
    body: getNominatimResponseBody(url),
  })).geocoder;
}

it('names the start position after a landmark and its street', async () => {
  expect(await createGeocoder().reverse(LONDON, OPTIONS)).toMatchObject({
    name: 'St Thomas’ Hospital',
    placeName: 'Westminster Bridge Road, London',
  });
});

it('names any other position after the nearest city', async () => {
  const position = { lat: -23.5, lon: -46.65 };

  expect(await createGeocoder().reverse(position, OPTIONS)).toMatchObject({
    name: 'São Paulo',
    placeName: 'São Paulo',
  });
});

it('has no result on the open sea', async () => {
  const position = { lat: 45, lon: -40 };

  expect(await createGeocoder().reverse(position, OPTIONS)).toBeNull();
});

it.each([
  ['big ben', 'Big Ben'],
  ['london', 'London'],
  ['xyzzy', undefined],
])('answers a search for %p with %p first', async (query, expectedName) => {
  const results = await createGeocoder().search(query, VIEWPORT, OPTIONS);

  expect(results[0]?.name).toBe(expectedName);
});
