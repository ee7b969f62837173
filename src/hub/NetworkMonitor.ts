export interface NetworkState {
  /** `none` means no network interface. A Wi-Fi network without internet access is `wifi`. */
  type: 'none' | 'wifi' | 'cellular' | 'other';
  /** The phone's IPv4 address on Wi-Fi; null on other networks or when it is unknown. */
  wifiAddress: string | null;
}

export interface NetworkMonitor {
  getNetworkState(): Promise<NetworkState>;
  /** Calls `callback` when the network changes. Returns a function that unsubscribes. */
  subscribeToChanges(callback: () => void): () => void;
}
