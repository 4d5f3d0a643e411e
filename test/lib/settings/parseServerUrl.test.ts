import { parseServerUrl } from '~/lib/settings/parseServerUrl';

it.each([
  ['https://geo.test', 'https://geo.test'],
  [' geo.test ', 'https://geo.test'],
  ['HTTPS://geo.test', 'https://geo.test'],
  ['geo.test:8443/nominatim/', 'https://geo.test:8443/nominatim/'],
  ['geo.test?key=abc', 'https://geo.test?key=abc'],
  ['192.0.2.7', 'https://192.0.2.7'],
])('reads "%s" as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

it.each([
  'http://geo.test',
  'https:/geo.test',
  'https:geo.test',
  'https//geo.test',
  'https:///geo.test',
  'https://https://geo.test',
])('refuses the scheme of "%s"', text => {
  expect(parseServerUrl(text)).toBeNull();
});

it.each([
  '',
  '247',
  'https://247',
  '46.5',
  '192.0.2.300',
  'Grindelwald',
  'geo..test',
  'geo,test',
  'geo .test',
  'anna@geo.test',
])('refuses the host of "%s"', text => {
  expect(parseServerUrl(text)).toBeNull();
});

it('refuses a port above 65535', () => {
  expect(parseServerUrl('geo.test:70000')).toBeNull();
});
