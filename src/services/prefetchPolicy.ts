import type { NetworkState } from './device/network';

export function isNetworkConstrained({ isMetered, isLowDataMode }: NetworkState): boolean {
  return isMetered || isLowDataMode;
}

/** The one rule for loading images before they are on screen. */
export function isPrefetchAllowed(network: NetworkState, prefetchOnCellular: boolean): boolean {
  return prefetchOnCellular || !isNetworkConstrained(network);
}
