import { formatDuration, formatQuantity } from '@/utils/format';

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [72_000, '1:12'],
  [3_725_000, '1:02:05'],
])('%d ms is formatted as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1204, '1,204 items'],
])('a count of %d is formatted as %s', (count, expectedText) => {
  expect(formatQuantity(count, 'item')).toBe(expectedText);
});
