import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { observeNetwork } from '@/services/device/network';

function createNetworkFixture() {
  const isLowDataMode = createStore(() => false);
  const network = observeNetwork({
    isEnabled: isLowDataMode.getState,
    subscribe: isLowDataMode.subscribe,
  });
  return { network, isLowDataMode };
}

test.each([
  [{ type: 'wifi', isConnected: true, details: {} }, true, false],
  [{ type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } }, true, true],
  [{ type: 'cellular', isConnected: true, details: {} }, true, true],
  [{ type: 'none', isConnected: false, details: null }, false, false],
  [{ type: 'unknown', isConnected: null, details: null }, true, false],
])('NetInfo state %j gives isOnline %s and isMetered %s', (state, isOnline, isMetered) => {
  const { network } = createNetworkFixture();

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(network.getState()).toMatchObject({ isOnline, isMetered });
});

test('a change of Low Data Mode is observed', () => {
  const { network, isLowDataMode } = createNetworkFixture();

  isLowDataMode.setState(true);

  expect(network.getState().isLowDataMode).toBe(true);
});

test('NetInfo does not poll an outside URL', () => {
  createNetworkFixture();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
