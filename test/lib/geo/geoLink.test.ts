import { readGeoLink } from '~/lib/geo/geoLink';

const center = { lat: 46.5776, lon: 8.0053 };

it.each([
  ['geo:46.5776,8.0053', { center }],
  ['geo:46.5776,8.0053,2320;u=10', { center }],
  ['geo:46.5776,8.0053?z=15', { center }],
  ['geo:0,0?q=46.5776,8.0053(Eiger+hut)', { center, name: 'Eiger hut' }],
  ['geo:0,0?q=46.5776,8.0053(Hut 12 45)', { center, name: 'Hut 12 45' }],
  ['geo:0,0?q=10%20Downing%20St', { query: '10 Downing St' }],
  ['geo:95,8', null],
  ['geo:0,0', null],
  ['geo:', null],
])('reads %s as %j', (url, expected) => {
  expect(readGeoLink(url)).toEqual(expected);
});
