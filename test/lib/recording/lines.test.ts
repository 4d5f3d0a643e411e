import { extendLines } from '~/lib/recording/lines';

const createPoints = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    lat: index / 1000,
    lon: 0,
    altM: null,
    time: index,
    isSegmentStart: index === 0,
  }));

it('continues a full line from its last point', () => {
  const [, secondLine] = extendLines([], createPoints(501));

  expect(secondLine?.map(({ lat }) => lat)).toEqual([0.499, 0.5]);
});

it('does not join two segments', () => {
  const lines = extendLines([], [...createPoints(2), ...createPoints(3)]);

  expect(lines.map(line => line.length)).toEqual([2, 3]);
});

it('keeps the identity of complete lines', () => {
  const points = createPoints(502);
  const lines = extendLines([], points.slice(0, 501));

  expect(extendLines(lines, points.slice(501))[0]).toBe(lines[0]);
});
