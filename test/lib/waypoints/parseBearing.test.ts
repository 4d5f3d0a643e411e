import { parseBearing } from '~/lib/waypoints/parseBearing';

it.each([
  ['247', 247],
  ['247.5', 247.5],
  ['247,5', 247.5],
  ['247°', 247],
  ['247º', 247],
  [' 247 ° ', 247],
  ['247,', 247],
  ['047', 47],
  [',5', 0.5],
  ['0', 0],
  ['360', 0],
  ['247.46', 247.5],
  ['359.9', 359.9],
  ['359.96', 0],
])('reads "%s" as %d degrees', (text, bearingDeg) => {
  expect(parseBearing(text)).toEqual({ status: 'valid', bearingDeg });
});

it.each(['', '  '])('reports "%s" as empty', text => {
  expect(parseBearing(text)).toEqual({ status: 'empty' });
});

it.each(['360.1', '2475', '-10', '−10'])(
  'reports "%s" as out of range',
  text => {
    expect(parseBearing(text)).toEqual({ status: 'outOfRange' });
  },
);

it.each(['SW', '24 7', '2.4.7', '1e2', '0x10', ',', '247°30′'])(
  'does not recognize "%s"',
  text => {
    expect(parseBearing(text)).toEqual({ status: 'unrecognized' });
  },
);
