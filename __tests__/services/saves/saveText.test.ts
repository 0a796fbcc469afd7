import { describeFreeSaves, describeProgress } from '@/services/saves/saveText';

test.each([
  [22, '22 free saves left'],
  [1, '1 free save left'],
  [0, '0 free saves left'],
])('%i remaining saves read "%s"', (remainingCount, expectedText) => {
  expect(describeFreeSaves(remainingCount)).toBe(expectedText);
});

test.each([
  [31_200_000, 50_000_000, '31 of 50 MB'],
  [400_000, 2_400_000, '0.4 of 2.4 MB'],
  [12_000, 48_000, '12 of 48 KB'],
  [1_200_000_000, 4_000_000_000, '1.2 of 4.0 GB'],
  [3_100_000, null, '3.1 MB'],
])('%i of %s bytes read "%s"', (receivedBytes, totalBytes, expectedText) => {
  expect(describeProgress({ receivedBytes, totalBytes })).toBe(expectedText);
});
