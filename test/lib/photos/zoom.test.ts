import {
  getCropLayout,
  getSliderPosition,
  getSliderZoom,
  snapZoom,
  splitZoom,
} from '~/lib/photos/zoom';

it.each([
  { zoom: 5, baseZoom: 1, maxZoom: 100, deviceZoom: 5, cropFactor: 1 },
  { zoom: 5, baseZoom: 1, maxZoom: 2, deviceZoom: 2, cropFactor: 2.5 },
  { zoom: 1, baseZoom: 2, maxZoom: 20, deviceZoom: 2, cropFactor: 1 },
  { zoom: 30, baseZoom: 2, maxZoom: 20, deviceZoom: 20, cropFactor: 3 },
])(
  'splits $zoom x on a camera whose range is $baseZoom to $maxZoom',
  ({ zoom, baseZoom, maxZoom, ...expected }) => {
    expect(splitZoom(zoom, { baseZoom, maxZoom })).toEqual(expected);
  },
);

it.each([0.5, 31, NaN])('refuses the zoom %d', zoom => {
  expect(() => splitZoom(zoom, { baseZoom: 1, maxZoom: 8 })).toThrow(
    `zoom must be between 1 and 30, received ${zoom}`,
  );
});

it('saves a moderate centre crop pixel for pixel', () => {
  expect(getCropLayout({ width: 4032, height: 3024 }, 2)).toEqual({
    cropRect: { x: 1008, y: 756, width: 2016, height: 1512 },
    outputSize: { width: 2016, height: 1512 },
  });
});

it.each([
  [0.2, 1],
  [4.96, 5],
  [9.94, 9.9],
  [12.4, 12],
  [80, 30],
])('snaps the zoom %d to %d', (zoom, expected) => {
  expect(snapZoom(zoom)).toBe(expected);
});

it('spaces the stops equally', () => {
  expect([1, 2, 5, 10, 30].map(getSliderPosition)).toEqual([
    0, 0.25, 0.5, 0.75, 1,
  ]);
});

it.each([
  [0.54, 5],
  [0.56, 5.9],
])('snaps the position %d to %dx within 0.05', (position, expected) => {
  expect(getSliderZoom(position, 0.05)).toBe(expected);
});

it.each([1, 1.5, 5, 7.3, 18, 30])(
  'reads %dx back from its slider position',
  zoom => {
    expect(getSliderZoom(getSliderPosition(zoom))).toBe(zoom);
  },
);
