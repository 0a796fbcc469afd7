import { getResumePositionMs } from '@/services/playback/resumePosition';

test.each([
  [40_000, 72_000, 40_000],
  [66_999, 72_000, 66_999],
  [67_000, 72_000, 0],
  [80_000, 72_000, 0],
  [1_000, 4_000, 0],
])('%i ms of %i ms resumes at %i ms', (positionMs, durationMs, expectedMs) => {
  expect(getResumePositionMs(positionMs, durationMs)).toBe(expectedMs);
});
