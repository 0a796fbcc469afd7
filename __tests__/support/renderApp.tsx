import { render, screen, userEvent } from '@testing-library/react-native';

import { createApp } from '@/App';
import type { MediaItem } from '@/services/api/types';
import { loadSessionStore } from '@/store/session';
import { loadSettingsStore, type Settings } from '@/store/settings';

import { advanceTime, PHONE_WINDOW, setAppState, setWindow, TABLET_WINDOW } from './device';
import { FakeBackend } from './fakeBackend';
import { createFakeServices, type FakeServices } from './fakeServices';

interface RenderOptions {
  /** `Folders` starts signed in with the backend's first library selected. */
  startAt?: 'Welcome' | 'ServerPicker' | 'Folders';
  /** Shorthand for a `backend` with these items. */
  items?: MediaItem[];
  backend?: FakeBackend;
  isTablet?: boolean;
  services?: FakeServices;
  settings?: Partial<Settings>;
}

/** Renders the whole app on fakes. */
export async function renderApp({
  startAt = 'Folders',
  items = [],
  backend = new FakeBackend({ items }),
  isTablet = false,
  services = createFakeServices(backend, { isTablet }),
  settings,
}: RenderOptions = {}) {
  await setWindow(isTablet ? TABLET_WINDOW : PHONE_WINDOW);
  await setAppState('active');

  if (startAt !== 'Welcome') {
    const now = new Date().toISOString();
    const sessionStore = await loadSessionStore(services);
    sessionStore.setState({ session: { ...backend.account, signedInAt: now, tokenIssuedAt: now } });
  }
  const [server] = backend.servers;
  const [library] = backend.libraries;
  const librarySelection = startAt === 'Folders' && server && library ? { server, library } : null;
  (await loadSettingsStore(services)).setState({ librarySelection, ...settings });

  async function startApp() {
    const App = createApp(services);
    await render(<App />);
    await advanceTime(10);
  }

  async function restartApp() {
    await advanceTime(10);
    await screen.unmount();
    await startApp();
  }

  await startApp();
  return { user: userEvent.setup({ advanceTimers: advanceTime }), backend, services, restartApp };
}
