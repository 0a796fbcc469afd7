import { screen } from '@testing-library/react-native';

import { buildClip } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { closeViewer, renderViewer } from '@tests/support/viewer';

async function leaveClipAfter(durationMs: number) {
  const app = await renderViewer('Waterfall', { items: [buildClip({ title: 'Waterfall' })] });
  await advanceTime(durationMs);
  await closeViewer();
  return app;
}

test('a clip left part-way resumes from its card after a restart', async () => {
  const { user, restartApp } = await leaveClipAfter(12_000);
  await restartApp();

  await user.press(await screen.findByRole('button', { name: 'Resume Waterfall, 1:00 left' }));

  expect(await screen.findByText('Resumed at 0:12')).toBeOnTheScreen();
});

test('removing the last clip hides "Continue watching"', async () => {
  const { user } = await leaveClipAfter(12_000);

  await user.press(screen.getByRole('button', { name: 'Remove Waterfall from Continue watching' }));
  await advanceTime(10);

  expect(screen.queryByRole('heading', { name: 'Continue watching' })).toBeNull();
});
