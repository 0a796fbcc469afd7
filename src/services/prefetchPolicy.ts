import type { NetworkState } from './device/network';

/** The one rule for loading images before they are on screen. */
export function isPrefetchAllowed(network: NetworkState, prefetchOnCellular: boolean): boolean {
  return prefetchOnCellular || !(network.isMetered || network.isLowDataMode);
}
