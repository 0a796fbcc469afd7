import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { LowDataMode } from '@modules/low-data-mode';

import type { ObservableValue } from './observableValue';

export interface NetworkState {
  isOnline: boolean;
  /** Cellular, or Wi-Fi that the system marks as metered. */
  isMetered: boolean;
  isLowDataMode: boolean;
}

export function observeNetwork(lowDataMode: LowDataMode): ObservableValue<NetworkState> {
  const network = createStore<NetworkState>(() => ({
    isOnline: true,
    isMetered: false,
    isLowDataMode: lowDataMode.isEnabled(),
  }));

  // The reachability check polls a third-party URL; the backend is the only server the app calls.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type, details }) =>
    network.setState({
      isOnline: isConnected !== false,
      isMetered: type === 'cellular' || details?.isConnectionExpensive === true,
    }),
  );
  lowDataMode.subscribe(() => network.setState({ isLowDataMode: lowDataMode.isEnabled() }));

  return network;
}
