import { getStampHeightShare } from '~/lib/photos/stampHeight';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';

it('is the stored height', () => {
  const photo = buildPhoto('a', { stampHeight: 1008 });

  expect(getStampHeightShare(photo)).toBe(0.25);
});

it.each([
  { width: 3024, height: 4032, expected: 0.252 },
  { width: 4032, height: 3024, expected: 0.336 },
])(
  'covers the five lines of an earlier release at $width × $height',
  ({ expected, ...size }) => {
    const photo = buildPhoto('a', {
      ...size,
      projectName: 'Pier',
      stampHeight: null,
    });

    expect(getStampHeightShare(photo)).toBeCloseTo(expected, 3);
  },
);

it('is zero for an earlier photo without fields', () => {
  const photo = buildPhoto('a', {
    ...SNAPSHOT_WITHOUT_FIELDS,
    stampHeight: null,
  });

  expect(getStampHeightShare(photo)).toBe(0);
});
