import { DAY_MS } from '@/constants/time';
import { DOWNLOAD_STALL_TIMEOUT_MS, startStallDetector } from '@/services/device/stallDetector';

test('time that passes while the app is suspended is not a stall', () => {
  const { signal } = startStallDetector();

  jest.setSystemTime(Date.now() + DAY_MS);
  jest.advanceTimersToNextTimer();

  expect(signal.aborted).toBe(false);
});

test('a stopped detector never aborts', () => {
  const { signal, stop } = startStallDetector();

  stop();
  jest.advanceTimersByTime(DOWNLOAD_STALL_TIMEOUT_MS);

  expect(signal.aborted).toBe(false);
});
