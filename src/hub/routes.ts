import ipaddr from 'ipaddr.js';

import type { Connection } from './connection';
import type { ConnectionKind } from './hubAddress';
import type { NetworkState } from './NetworkMonitor';

/** One of the hub's addresses. */
export interface HubRoute {
  kind: ConnectionKind;
  baseUrl: string;
}

/** Loopback traffic stays on the phone, and Tailscale encrypts its own. */
const PROTECTED_IP_RANGES = ['127.0.0.0/8', '::1/128', '100.64.0.0/10', 'fd7a:115c:a1e0::/48'].map(
  (range) => ipaddr.parseCIDR(range),
);

function isProtectedHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (!ipaddr.isValid(host)) return host === 'localhost' || host.endsWith('.ts.net');
  return ipaddr.subnetMatch(ipaddr.parse(host), { protected: PROTECTED_IP_RANGES }) === 'protected';
}

/** Returns whether a request to `baseUrl` shows the token to the Wi-Fi network that carries it. */
export function requiresHomeNetwork(baseUrl: string): boolean {
  const { protocol, hostname } = new URL(baseUrl);
  return protocol === 'http:' && !isProtectedHost(hostname);
}

/** Returns the Wi-Fi network's subnet, such as "192.168.1.0/24", or null on any other network. */
export function getWifiSubnet({ wifiAddress }: NetworkState): string | null {
  if (wifiAddress === null) return null;
  return `${ipaddr.IPv4.networkAddressFromCIDR(`${wifiAddress}/24`).toString()}/24`;
}

/** Returns the addresses that may be used on `network`, in the order in which to try them. */
export function selectRoutes(connection: Connection, network: NetworkState): HubRoute[] {
  const { kind, baseUrl, remoteUrl, homeSubnets } = connection;
  const mainRoute: HubRoute = { kind, baseUrl };
  const remoteRoutes: HubRoute[] =
    remoteUrl === null ? [] : [{ kind: 'remote', baseUrl: remoteUrl }];
  const subnet = getWifiSubnet(network);

  if (subnet !== null && homeSubnets.includes(subnet)) return [mainRoute, ...remoteRoutes];
  if (!requiresHomeNetwork(baseUrl)) return [...remoteRoutes, mainRoute];
  // On mobile data a VPN may reach the local address.
  if (remoteUrl === null && network.type !== 'wifi') return [mainRoute];
  return remoteRoutes;
}
