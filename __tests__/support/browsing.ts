import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NetworkState } from '@/services/device/network';
import type { TabName } from '@/types/navigation';

import { advanceTime } from './device';
import type { FakeServices } from './fakeServices';
import { findCell } from './grid';
import { renderApp } from './renderApp';

/** Lets requests that depend on an earlier reply finish, such as the counts after the first page. */
export async function flushRequests() {
  for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
    await advanceTime(10);
  }
}

export async function openTab(name: TabName) {
  await fireEvent.press(screen.getByRole('tab', { name }));
  await flushRequests();
}

export async function renderTab(name: TabName, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab(name);
  return app;
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushRequests();
}

export async function selectTile(title: string) {
  await fireEvent(await findCell(title), 'longPress');
}

export async function setNetwork(services: FakeServices, state: Partial<NetworkState>) {
  await act(() => services.network.setState(state));
  await flushRequests();
}

export function getHeadings(): string[] {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

export function getViewerPager() {
  return screen.getByRole('adjustable', { name: 'Photos and clips' });
}
