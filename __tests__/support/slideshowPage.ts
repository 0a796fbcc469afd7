import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { MediaItem } from '@/services/api/types';
import { loadEntitlementStore } from '@/store/entitlement';
import type { Settings } from '@/store/settings';

import { buildPhotos } from './builders';
import { advanceTime } from './device';
import { FakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { renderApp } from './renderApp';

interface SlideshowOptions {
  items?: MediaItem[];
  settings?: Partial<Settings>;
  isPro?: boolean;
}

/** Renders the app at Folders. `startSlideshow` then plays the library. */
export async function renderSlideshowSource({
  items = buildPhotos(20),
  settings,
  isPro = false,
}: SlideshowOptions = {}) {
  const backend = new FakeBackend({ items });
  const services = createFakeServices(backend);
  if (isPro) {
    await (await loadEntitlementStore(services)).runBillingAction('startTrial');
  }
  const app = await renderApp({ backend, services, settings });

  async function press(name: string | RegExp, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
    await advanceTime(0);
  }

  return { ...app, press, startSlideshow: () => press('Slideshow') };
}

export async function renderSlideshow(options?: SlideshowOptions) {
  const app = await renderSlideshowSource(options);
  await app.startSlideshow();
  return app;
}

export async function renderWithTv({ isPro = true } = {}) {
  const app = await renderSlideshow({
    isPro,
    items: buildPhotos(20, { width: 6400, height: 3600 }),
  });
  await act(() => app.services.externalDisplay.attach({ width: 3840, height: 2160 }));
  return app;
}

export async function showOnTv() {
  const app = await renderWithTv();
  await app.press('Show on TV');
  return app;
}

export function getSlideTitle(): string {
  return screen.getByRole('img', { name: /, / }).props.accessibilityLabel.split(', ')[0];
}

export async function swipeSlide(translationX: number) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('slide-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(0);
}
