import { ConnectError } from './ConnectError';
import type { Connection } from './connection';
import { findSavedRoute, type TestedConnection } from './connectionEdits';
import { type AddressInput, addressInputSchema } from './connectionInput';
import { assertReachable, discoverOrigin } from './discovery';
import { getAddressType } from './hubAddress';
import { hasHubErrorCode, isBlockedByProxy } from './HubError';
import type { HubAddress } from './hubHttp';
import { createHubRouter, type RoutingServices } from './hubRouter';
import { getWifiSubnet, listRoutes } from './routes';
import { sendChallenge } from './webhook';

/** Where the hub of a typed address has responded. */
export interface LocatedHub extends Pick<TestedConnection, 'route' | 'homeSubnet'> {
  /** `route`, or the other saved address when `route` is unchanged and not usable here. */
  address: HubAddress;
  /** The connection that was saved when the test started. */
  previousConnection: Connection | null;
}

/** Returns the first of `connection`'s addresses that responds and may receive a credential. */
export function findUsableAddress(
  services: RoutingServices,
  connection: Connection,
  signal?: AbortSignal,
): Promise<HubAddress> {
  const { callHub } = createHubRouter({ ...services, getConnection: () => connection });
  return callHub(async ({ baseUrl, headers }) => {
    await assertReachable({ baseUrl, headers }, signal);
    return { baseUrl, headers };
  }, signal);
}

/** Returns where to test a new token, or null when the hub redirects and must be discovered again. */
async function findSavedAddress(
  services: RoutingServices,
  connection: Connection,
  signal?: AbortSignal,
): Promise<HubAddress | null> {
  try {
    return await findUsableAddress(services, connection, signal);
  } catch (error) {
    if (hasHubErrorCode(error, 'proxyLogin')) return null;
    // A hub that has lost the device, as after a reinstallation, still needs a new token.
    if (!hasHubErrorCode(error, 'deviceRemoved', 'deviceUnknown')) throw error;
    return findUsableAddress(services, { ...connection, device: null }, signal);
  }
}

/** Finds where a credential for the typed address may be sent. It sends none itself. */
export async function locateHub(
  services: RoutingServices,
  connection: Connection | null,
  input: AddressInput,
  signal?: AbortSignal,
): Promise<LocatedHub> {
  const parsedAddress = addressInputSchema.parse(input);
  const { kind, origins, headers } = parsedAddress;
  const savedRoute = connection?.isSetupComplete && findSavedRoute(connection, parsedAddress);

  if (savedRoute) {
    const address = await findSavedAddress(services, connection, signal);
    if (address) {
      return { route: savedRoute, address, homeSubnet: null, previousConnection: connection };
    }
  }

  const subnet = getWifiSubnet(await services.networkMonitor.getNetworkState());
  if (subnet === null && origins.some((origin) => getAddressType(origin) === 'otherName')) {
    throw new ConnectError('wifiRequired');
  }
  const route = { kind, baseUrl: await discoverOrigin(parsedAddress, signal), headers };
  const homeSubnet = kind === 'local' ? subnet : null;
  return { route, address: route, homeSubnet, previousConnection: connection };
}

/** Two hubs share no token and no webhook secret. Without either, the address decides. */
export async function isSameHub(
  { getRandomBytes }: RoutingServices,
  connection: Connection,
  { route, address, token }: TestedConnection & LocatedHub,
  signal?: AbortSignal,
): Promise<boolean> {
  const { device } = connection;
  if (token === connection.token) return true;
  if (!device) return listRoutes(connection).some(({ baseUrl }) => baseUrl === route.baseUrl);

  try {
    await sendChallenge({ address, device, getRandomBytes }, signal);
    return true;
  } catch (error) {
    if (hasHubErrorCode(error, 'deviceRemoved') || isBlockedByProxy(error)) return false;
    throw error;
  }
}
