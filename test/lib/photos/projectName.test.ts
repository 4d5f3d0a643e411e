import {
  matchProjectName,
  normalizeProjectName,
} from '~/lib/photos/projectName';

it.each([
  ['  North\u00A0 pier\n', 'North pier'],
  ['Cafe\u0301', 'Caf\u00E9'],
  ['Pier\u202E 3', 'Pier 3'],
  ['  ', null],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeProjectName(text)).toBe(expected);
});

it.each([
  ['north PIER', 'North pier'],
  ['dam', 'dam'],
  ['North', 'North'],
])('matches %j to the project %j', (name, expected) => {
  expect(matchProjectName(name, ['North pier', 'Dam', 'dam'])).toBe(expected);
});
