import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from 'expo-network';

import type { NetworkMonitor, NetworkState } from '@/hub/NetworkMonitor';

/** What expo-network returns when the Wi-Fi interface has no IPv4 address. */
const MISSING_ADDRESS = '0.0.0.0';

const NETWORK_TYPES: Partial<Record<NetworkStateType, NetworkState['type']>> = {
  [NetworkStateType.NONE]: 'none',
  [NetworkStateType.WIFI]: 'wifi',
  [NetworkStateType.CELLULAR]: 'cellular',
};

export const networkMonitor: NetworkMonitor = {
  async getNetworkState() {
    const [{ type = NetworkStateType.UNKNOWN }, wifiAddress] = await Promise.all([
      getNetworkStateAsync(),
      getIpAddressAsync().catch(() => MISSING_ADDRESS),
    ]);
    // With a VPN or a captive portal the default route is not Wi-Fi, but local names resolve on it.
    if (wifiAddress !== MISSING_ADDRESS) return { type: 'wifi', wifiAddress };
    return { type: NETWORK_TYPES[type] ?? 'other', wifiAddress: null };
  },

  subscribeToChanges(callback) {
    const subscription = addNetworkStateListener(callback);
    return () => subscription.remove();
  },
};
