import { formatBytes } from '../../storage/formatBytes';

it.each([
  [0, '0 MB'],
  [1_440_000, '1.4 MB'],
  [340_200_000, '340 MB'],
  [999_700_000, '1.0 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount).replace('\u00A0', ' ')).toBe(expected);
});
