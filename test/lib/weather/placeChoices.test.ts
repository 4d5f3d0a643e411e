import { listPlaceChoices } from '~/lib/weather/placeChoices';

const PLACES = Array.from({ length: 20 }, (_, lat) => ({
  name: `Place ${lat}`,
  lat,
  lon: 0,
  altM: null,
}));

it('lists the 12 nearest places', () => {
  const choices = listPlaceChoices(null, PLACES, { lat: 30, lon: 0 });

  expect(choices.map(place => place.lat)).toEqual([
    19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8,
  ]);
});

it('lists the target first and once', () => {
  const target = { name: 'Place 1', lat: 1, lon: 0, altM: null };

  const choices = listPlaceChoices(target, PLACES.slice(0, 3), null);

  expect(choices.map(place => place.lat)).toEqual([1, 0, 2]);
});
