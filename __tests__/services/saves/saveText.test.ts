import { describeFreeSaves, describeProgress } from '@/services/saves/saveText';

test.each([
  [22, '22 free saves left'],
  [1, '1 free save left'],
  [0, '0 free saves left'],
])('%i remaining saves read "%s"', (remainingCount, expectedText) => {
  expect(describeFreeSaves(remainingCount)).toBe(expectedText);
});

test.each([
  [31_200_000, 50_000_000, '31.2 MB of 50 MB'],
  [3_100_000, null, '3.1 MB'],
])('%i of %s bytes read "%s"', (receivedBytes, totalBytes, expectedText) => {
  expect(describeProgress({ receivedBytes, totalBytes })).toBe(expectedText);
});
