import type { NetworkMonitor, NetworkState } from '@/hub/NetworkMonitor';

import { ChangeEmitter } from './ChangeEmitter';

const NETWORKS = {
  homeWifi: { type: 'wifi', wifiAddress: '192.168.1.23' },
  otherWifi: { type: 'wifi', wifiAddress: '10.20.30.40' },
  cellular: { type: 'cellular', wifiAddress: null },
  offline: { type: 'none', wifiAddress: null },
} satisfies Record<string, NetworkState>;

export type FakeNetworkName = keyof typeof NETWORKS;

export class FakeNetworkMonitor extends ChangeEmitter implements NetworkMonitor {
  networkName: FakeNetworkName = 'homeWifi';

  async getNetworkState(): Promise<NetworkState> {
    return NETWORKS[this.networkName];
  }

  setNetwork(networkName: FakeNetworkName): void {
    this.networkName = networkName;
    this.emitChange();
  }
}
