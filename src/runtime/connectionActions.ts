import { union } from 'd3-array';

import type { Connection } from '@/hub/connection';
import { getWifiSubnet } from '@/hub/routes';
import { type HubAccount, testConnection } from '@/hub/testConnection';
import type { MetricKey } from '@/metrics/catalog';
import { requireConnection, updateConnection } from '@/stores/connectionStore';

import type { ContextManager } from './contextManager';
import type { RuntimeDependencies } from './runtimeStores';

/** Outputs of `createHubUrlSchema` and `accessTokenSchema`. */
export type HubCredentials = Pick<Connection, 'kind' | 'baseUrl' | 'token'>;

export interface ConnectionActions {
  /** Tests and saves `credentials` and leaves demo mode. A failed test rejects with `HubError`. */
  connectHub: (credentials: HubCredentials, signal?: AbortSignal) => Promise<void>;
  /** Enables `metricKeys` and starts syncing, after connecting to a new hub. */
  completeSetup: (metricKeys: readonly MetricKey[]) => Promise<void>;
  /** Tests and saves the hub's second address; null removes it. A failed test saves nothing. */
  setRemoteUrl: (remoteUrl: string | null) => Promise<void>;
  /** Allows plain http on the current Wi-Fi network. Returns false when it has no known subnet. */
  addHomeNetwork: () => Promise<boolean>;
  removeHomeNetwork: (subnet: string) => Promise<void>;
  setDemoMode: (demoMode: boolean) => Promise<void>;
}

function mergeCredentials(
  previous: Connection | null,
  credentials: HubCredentials,
  account: HubAccount,
  subnet: string | null,
): Connection {
  const isLocal = credentials.kind === 'local';
  const hasSameAddress = previous?.baseUrl === credentials.baseUrl;
  const isSameHub = hasSameAddress || previous?.token === credentials.token;
  return {
    ...credentials,
    ...account,
    customHeaders: [],
    isTokenCreatedByApp: false,
    device: isSameHub ? previous.device : null,
    shouldAddDevice: isSameHub && previous.shouldAddDevice,
    pendingRegistrationId: isSameHub ? previous.pendingRegistrationId : null,
    remoteUrl: isLocal && isSameHub ? previous.remoteUrl : null,
    homeSubnets: [
      ...union(hasSameAddress ? previous.homeSubnets : [], isLocal && subnet ? [subnet] : []),
    ],
    // Another hub can have someone else's entities, about which the setup asks.
    isSetupComplete: isSameHub && previous.isSetupComplete,
  };
}

export function createConnectionActions(
  { connectionStore, preferenceStore, networkMonitor }: RuntimeDependencies,
  { replaceContext, waitForContext }: ContextManager,
): ConnectionActions {
  async function getCurrentSubnet(): Promise<string | null> {
    return getWifiSubnet(await networkMonitor.getNetworkState());
  }

  /** Retries the queue and updates the hub status after the usable addresses changed. */
  async function startSyncRun(): Promise<void> {
    const context = await waitForContext();
    void context.engine.runSync('networkChange');
  }

  return {
    async connectHub(credentials, signal) {
      const account = await testConnection(credentials, signal);
      const subnet = await getCurrentSubnet();
      await replaceContext(async () => {
        await connectionStore.commitChange(({ connection }) => ({
          connection: mergeCredentials(connection, credentials, account, subnet),
        }));
        await preferenceStore.commitChange(() => ({ demoMode: false }));
      });

      const context = await waitForContext();
      if (context.mode === 'connected') void context.engine.runSync('manual');
      else await context.metrics.resetHubState();
    },

    completeSetup: (metricKeys) =>
      replaceContext(async (context) => {
        await context.metrics.enableInitialPushes(metricKeys);
        await updateConnection(connectionStore, () => ({ isSetupComplete: true }));
      }),

    async setRemoteUrl(remoteUrl) {
      const { token } = requireConnection(connectionStore.getState());
      if (remoteUrl !== null) await testConnection({ baseUrl: remoteUrl, token });
      await updateConnection(connectionStore, () => ({ remoteUrl }));
      await startSyncRun();
    },

    async addHomeNetwork() {
      const subnet = await getCurrentSubnet();
      if (subnet === null) return false;
      await updateConnection(connectionStore, ({ homeSubnets }) => ({
        homeSubnets: [...union(homeSubnets, [subnet])],
      }));
      await startSyncRun();
      return true;
    },

    async removeHomeNetwork(subnet) {
      await updateConnection(connectionStore, ({ homeSubnets }) => ({
        homeSubnets: homeSubnets.filter((other) => other !== subnet),
      }));
      await startSyncRun();
    },

    setDemoMode: (demoMode) =>
      replaceContext(() => preferenceStore.commitChange(() => ({ demoMode }))),
  };
}
