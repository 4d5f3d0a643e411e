import { normalizeProjectName } from '~/lib/photos/projectName';

it.each([
  ['  North\u00A0 pier\n', 'North pier'],
  ['Cafe\u0301', 'Caf\u00E9'],
  ['  ', null],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeProjectName(text)).toBe(expected);
});
