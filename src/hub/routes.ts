import ipaddr from 'ipaddr.js';

import type { Connection } from './connection';
import { type ConnectionKind, getAddressType } from './hubAddress';
import type { HubAddress } from './hubHttp';
import type { NetworkState } from './NetworkMonitor';

/** One of the hub's saved addresses. */
export interface HubRoute extends Required<Pick<HubAddress, 'baseUrl' | 'headers'>> {
  kind: ConnectionKind;
}

/** Link-local addresses, and the 192.0.0.x of an IPv6-only network, are the same everywhere. */
const UNIDENTIFIABLE_RANGE_NAMES = ['linkLocal', 'reserved', 'loopback', 'unspecified'];

/** Returns the Wi-Fi network's subnet, such as "192.168.1.0/24", or null when it has none. */
export function getWifiSubnet({ wifiAddress }: NetworkState): string | null {
  if (wifiAddress === null || !ipaddr.IPv4.isValid(wifiAddress)) return null;
  if (UNIDENTIFIABLE_RANGE_NAMES.includes(ipaddr.IPv4.parse(wifiAddress).range())) return null;
  return `${ipaddr.IPv4.networkAddressFromCIDR(`${wifiAddress}/24`).toString()}/24`;
}

function isHomeNetwork({ homeSubnets }: Connection, network: NetworkState): boolean {
  const subnet = getWifiSubnet(network);
  return subnet !== null && homeSubnets.includes(subnet);
}

/** Without a saved home network, as after connecting on IPv6-only Wi-Fi, any Wi-Fi can be home. */
export function isAwayFromHome(connection: Connection, network: NetworkState): boolean {
  if (network.type === 'cellular') return true;
  return connection.homeSubnets.length > 0 && !isHomeNetwork(connection, network);
}

/** Returns the saved addresses, the local one first. */
export function listRoutes({ kind, baseUrl, remoteUrl, customHeaders }: Connection): HubRoute[] {
  const routes = [{ kind, baseUrl }];
  if (remoteUrl !== null) routes.push({ kind: 'remote', baseUrl: remoteUrl });
  return routes.map((route) => ({
    ...route,
    headers: customHeaders
      .filter((header) => header.baseUrl === route.baseUrl)
      .map(({ name, value }) => ({ name, value })),
  }));
}

/** The inverse of `listRoutes`. `otherRoute` has the other kind. */
export function serializeRoutes(
  route: HubRoute,
  otherRoute?: HubRoute,
): Pick<Connection, 'kind' | 'baseUrl' | 'remoteUrl' | 'customHeaders'> {
  if (otherRoute?.kind === 'local') return serializeRoutes(otherRoute, route);
  return {
    kind: route.kind,
    baseUrl: route.baseUrl,
    remoteUrl: otherRoute?.baseUrl ?? null,
    customHeaders: (otherRoute ? [route, otherRoute] : [route]).flatMap(({ baseUrl, headers }) =>
      headers.map((header) => ({ baseUrl, ...header })),
    ),
  };
}

/** Returns whether only the network's subnet indicates that the hub is the host at `baseUrl`. */
function requiresHomeNetwork({ device }: Connection, baseUrl: string): boolean {
  const addressType = getAddressType(baseUrl);
  return addressType === 'otherName' || (addressType === 'local' && device === null);
}

export function usesHomeNetworks(connection: Connection): boolean {
  return listRoutes(connection).some(({ baseUrl }) => requiresHomeNetwork(connection, baseUrl));
}

function isRouteAllowed(connection: Connection, baseUrl: string, network: NetworkState): boolean {
  const addressType = getAddressType(baseUrl);
  // Format 1 accepted such an address.
  if (addressType === 'public') return false;
  if (!requiresHomeNetwork(connection, baseUrl) || isHomeNetwork(connection, network)) return true;

  // A Test over a VPN or on IPv6-only Wi-Fi saves no subnet, and setup has yet to add the device.
  const isTestedNetwork = connection.homeSubnets.length === 0 && getWifiSubnet(network) === null;
  return addressType === 'local' && !connection.isSetupComplete && isTestedNetwork;
}

/** Returns the addresses that may be used on `network`, in the order in which to try them. */
export function selectRoutes(connection: Connection, network: NetworkState): HubRoute[] {
  const routes = listRoutes(connection).filter(({ baseUrl }) =>
    isRouteAllowed(connection, baseUrl, network),
  );
  return isHomeNetwork(connection, network) ? routes : routes.reverse();
}
