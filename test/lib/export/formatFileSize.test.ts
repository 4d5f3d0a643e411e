import { formatFileSize } from '~/lib/export/formatFileSize';

it.each([
  [1000, '0.1 MB'],
  [4_240_000, '4.2 MB'],
  [9_960_000, '10 MB'],
  [999_600_000, '1.0 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes, 'en')).toBe(expected);
});
