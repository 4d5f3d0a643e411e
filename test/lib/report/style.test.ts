import { getPaperSize } from '~/lib/report/style';

it.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('gives the region %s the paper size %s', (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected);
});
