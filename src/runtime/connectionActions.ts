import { hex } from '@scure/base';

import { testToken } from '@/hub/account';
import { createAddressVerifier } from '@/hub/addressVerifier';
import type { Connection } from '@/hub/connection';
import {
  addHomeSubnet,
  createConnection,
  editConnection,
  type TestedConnection,
} from '@/hub/connectionEdits';
import {
  accessTokenSchema,
  type AddressInput,
  type Login,
  loginSchema,
  signInCodeSchema,
} from '@/hub/connectionInput';
import type { ConnectionKind } from '@/hub/hubAddress';
import { HubError } from '@/hub/HubError';
import { findUsableAddress, isSameHub, type LocatedHub, locateHub } from '@/hub/hubLocator';
import { getWifiSubnet, listRoutes, serializeRoutes } from '@/hub/routes';
import { type LoginStep, openLoginSession, submitCode, submitPassword } from '@/hub/signIn';
import type { MetricKey } from '@/metrics/catalog';
import { requireConnection, updateConnection } from '@/stores/connectionStore';

import type { ContextManager } from './contextManager';
import type { RuntimeDependencies } from './runtimeStores';

const TOKEN_SUFFIX_BYTE_COUNT = 3;

/** A sign-in that is waiting for an authenticator code. It does not hold the password. */
export interface PendingSignIn {
  hub: LocatedHub;
  flowId: string;
}

/**
 * Inputs are text as typed, which the schemas of `connectionInput` accept. Connecting leaves demo
 * mode; when it fails, it rejects with `HubError` or `ConnectError` and saves nothing.
 */
export interface ConnectionActions {
  /** Tests and saves an address and a token. */
  connectHub: (input: AddressInput & { token: string }, signal?: AbortSignal) => Promise<void>;
  /** Creates a token and saves it with the address. Resolves with null unless a code is needed. */
  signIn: (input: AddressInput & Login, signal?: AbortSignal) => Promise<PendingSignIn | null>;
  submitSignInCode: (
    pendingSignIn: PendingSignIn,
    code: string,
    signal?: AbortSignal,
  ) => Promise<PendingSignIn | null>;
  /** Enables `metricKeys` and starts syncing, after connecting to a new hub. */
  completeSetup: (metricKeys: readonly MetricKey[]) => Promise<void>;
  /** Removes the address of `kind` and its custom headers, unless it is the only address. */
  removeAddress: (kind: ConnectionKind) => Promise<void>;
  /** Trusts the current Wi-Fi network. Returns false when it has no known subnet. */
  addHomeNetwork: () => Promise<boolean>;
  removeHomeNetwork: (subnet: string) => Promise<void>;
  /** Returns the saved address that may receive a login now. Rejects with `HubError`. */
  findHubUrl: () => Promise<string>;
  setDemoMode: (demoMode: boolean) => Promise<void>;
}

export function createConnectionActions(
  {
    connectionStore,
    preferenceStore,
    networkMonitor,
    diagnostics,
    deviceInfo,
    getRandomBytes,
    clock,
  }: RuntimeDependencies,
  { replaceContext, waitForContext }: ContextManager,
): ConnectionActions {
  const addressVerifier = createAddressVerifier(networkMonitor, getRandomBytes);
  const services = { networkMonitor, addressVerifier, clock, getRandomBytes };

  async function saveConnection(
    tested: TestedConnection & LocatedHub,
    signal?: AbortSignal,
  ): Promise<void> {
    const { previousConnection } = tested;
    // Another hub can have another installation's entities, about which the setup asks.
    const isEdit =
      previousConnection !== null &&
      (await isSameHub(services, previousConnection, tested, signal));
    await replaceContext(async () => {
      if (signal?.aborted) throw new HubError('cancelled');
      await connectionStore.commitChange((state) => ({
        connection: isEdit
          ? editConnection(requireConnection(state), tested)
          : createConnection(tested),
      }));
      await preferenceStore.commitChange(() => ({ demoMode: false }));
    });

    const context = await waitForContext();
    if (context.mode === 'connected') void context.engine.runSync('manual');
    else await context.metrics.resetHubState();
  }

  async function completeSignIn(
    hub: LocatedHub,
    step: LoginStep,
    signal?: AbortSignal,
  ): Promise<PendingSignIn | null> {
    if (step.type === 'codeRequired') return { hub, flowId: step.flowId };

    const session = await openLoginSession(hub.address, step.authorizationCode, signal);
    try {
      const account = await testToken(session.endpoint, signal);
      const nameSuffix = hex.encode(getRandomBytes(TOKEN_SUFFIX_BYTE_COUNT));
      const token = await session.createToken(`Vitalume (${deviceInfo.model}) ${nameSuffix}`);
      await saveConnection({ ...hub, token, account, isTokenCreatedByApp: true }, signal);
      return null;
    } finally {
      await session
        .revokeSession()
        .catch((error: unknown) => diagnostics.reportError(error, 'revokeSession'));
    }
  }

  /** Saves a change of the usable addresses, then retries the queue and updates the status. */
  async function changeRouting(
    getChange: (connection: Connection) => Partial<Connection>,
  ): Promise<void> {
    await updateConnection(connectionStore, getChange);
    const context = await waitForContext();
    void context.engine.runSync('networkChange');
  }

  return {
    async connectHub(input, signal) {
      const token = accessTokenSchema.parse(input.token);
      const hub = await locateHub(services, connectionStore.getState().connection, input, signal);
      const account = await testToken({ ...hub.address, token }, signal);
      await saveConnection({ ...hub, token, account, isTokenCreatedByApp: false }, signal);
    },

    async signIn(input, signal) {
      const login = loginSchema.parse(input);
      const hub = await locateHub(services, connectionStore.getState().connection, input, signal);
      return completeSignIn(hub, await submitPassword(hub.address, login, signal), signal);
    },

    async submitSignInCode({ hub, flowId }, code, signal) {
      const step = await submitCode(hub.address, flowId, signInCodeSchema.parse(code), signal);
      return completeSignIn(hub, step, signal);
    },

    completeSetup: (metricKeys) =>
      replaceContext(async (context) => {
        await context.metrics.enableInitialPushes(metricKeys);
        await updateConnection(connectionStore, () => ({ isSetupComplete: true }));
      }),

    removeAddress: (kind) =>
      changeRouting((connection) => {
        const otherRoute = listRoutes(connection).find((route) => route.kind !== kind);
        return otherRoute ? serializeRoutes(otherRoute) : {};
      }),

    async addHomeNetwork() {
      const subnet = getWifiSubnet(await networkMonitor.getNetworkState());
      if (subnet === null) return false;
      await changeRouting(({ homeSubnets }) => ({
        homeSubnets: addHomeSubnet(homeSubnets, subnet),
      }));
      return true;
    },

    removeHomeNetwork: (subnet) =>
      changeRouting(({ homeSubnets }) => ({
        homeSubnets: homeSubnets.filter((other) => other !== subnet),
      })),

    async findHubUrl() {
      const connection = requireConnection(connectionStore.getState());
      return (await findUsableAddress(services, connection)).baseUrl;
    },

    setDemoMode: (demoMode) =>
      replaceContext(() => preferenceStore.commitChange(() => ({ demoMode }))),
  };
}
