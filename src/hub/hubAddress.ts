import ipaddr from 'ipaddr.js';
import { toASCII } from 'punycode/punycode.js';

import { cleanPastedText } from './cleanPastedText';

export type ConnectionKind = 'local' | 'remote';

/** `public` is a public IP address or Home Assistant Cloud. `otherName` can resolve to anything. */
type HostType = 'loopback' | 'tailscale' | 'local' | 'otherName' | 'public';

/** Who can read a request: for plain http it depends on the host. */
export type AddressType = 'https' | HostType;

/** What a typed address can mean. */
export interface HubUrl {
  /** The candidates, in the order of preference. */
  origins: string[];
  /** Usually a page of the hub, but a proxy can serve the whole hub below it. */
  path: string;
}

const TAILSCALE_RANGES = ['100.64.0.0/10', 'fd7a:115c:a1e0::/48'].map((range) =>
  ipaddr.parseCIDR(range),
);
const LOCAL_RANGE_NAMES = ['private', 'uniqueLocal', 'linkLocal'];
const LOCAL_NAME_PATTERN = /^[^.]+$|\.(local|lan|home|home\.arpa|internal|localdomain)$/;

/** Matches "http://" and its common typos, "http:/", "http//" and "http:". */
const HTTP_SCHEME_PREFIX = /^(https?)(?::\/*|\/+)\s*/i;
/** Captures the host, the port, and the rest. */
const ADDRESS_PATTERN = /^(\[[^\]]+\]|[^:/?#]+)(?::(\d+))?((?:\/(?!\/)|[?#]).*)?$/;
const HOSTNAME_PATTERN = /^(?:[\w-]+(?:\.[\w-]+)*\.?|\[[\da-f:.]+\])$/;

/** New installations of Home Assistant OS listen on port 80 instead. */
const DEFAULT_HUB_PORT = 8123;

function getHostType(hostname: string): HostType {
  const host = hostname.replace(/^\[|[\].]$/g, '');
  if (ipaddr.isValid(host)) {
    const address = ipaddr.process(host);
    if (address.range() === 'loopback') return 'loopback';
    if (ipaddr.subnetMatch(address, { tailscale: TAILSCALE_RANGES }) === 'tailscale') {
      return 'tailscale';
    }
    return LOCAL_RANGE_NAMES.includes(address.range()) ? 'local' : 'public';
  }

  if (host === 'localhost') return 'loopback';
  if (host.endsWith('.ts.net')) return 'tailscale';
  if (host.endsWith('.nabu.casa')) return 'public';
  return LOCAL_NAME_PATTERN.test(host) ? 'local' : 'otherName';
}

export function getAddressType(baseUrl: string): AddressType {
  const { protocol, hostname } = new URL(baseUrl);
  return protocol === 'https:' ? 'https' : getHostType(hostname);
}

/** Returns whether the host of `baseUrl` exists only in a private network, with either scheme. */
export function hasLocalHost(baseUrl: string): boolean {
  return getHostType(new URL(baseUrl).hostname) === 'local';
}

/** Returns whether the network that carries a request can neither read it nor respond to it. */
export function isProtectedAddress(baseUrl: string): boolean {
  const addressType = getAddressType(baseUrl);
  return addressType === 'https' || addressType === 'loopback' || addressType === 'tailscale';
}

/** Returns the ASCII form of a typed `host`, or null when it is invalid or ambiguous. */
function parseHostname(host: string): string | null {
  // The URL class of phones does not implement IDNA.
  const asciiHost = toASCII(host.toLowerCase());
  if (!HOSTNAME_PATTERN.test(asciiHost) || !URL.canParse(`http://${asciiHost}`)) return null;

  // The URL parser reads "192.168.1" as 192.168.0.1 and "10.0.0.010" as 10.0.0.8.
  const { hostname } = new URL(`http://${asciiHost}`);
  return ipaddr.IPv4.isValid(hostname) && hostname !== asciiHost ? null : hostname;
}

function listCandidateUrls(
  { scheme, hostname, port }: { scheme?: string; hostname: string; port?: string },
  kind: ConnectionKind,
): string[] {
  const host = port ? `${hostname}:${port}` : hostname;
  const httpsUrl = `https://${host}`;
  const httpUrl = `http://${host}`;
  const defaultPortUrls = port ? [] : [`${httpUrl}:${DEFAULT_HUB_PORT}`];
  const hostType = getHostType(hostname);
  const isLocalHost = hostType !== 'otherName' && hostType !== 'public';

  if (scheme === 'https' || port === '443') return [httpsUrl];
  if (scheme === 'http') return isLocalHost ? [httpUrl, ...defaultPortUrls] : [httpUrl];
  if (kind === 'local' && isLocalHost) return [...defaultPortUrls, httpUrl];
  return hostType === 'tailscale' ? [httpsUrl, ...defaultPortUrls, httpUrl] : [httpsUrl];
}

/** Parses an address as people type or paste it. Returns null when it is not one. */
export function parseHubUrl(input: string, kind: ConnectionKind): HubUrl | null {
  const text = cleanPastedText(input);
  const scheme = HTTP_SCHEME_PREFIX.exec(text)?.[1]?.toLowerCase();
  const address = text.replace(HTTP_SCHEME_PREFIX, '');
  const bracketedAddress = ipaddr.IPv6.isValid(address) ? `[${address}]` : address;
  const [, host = '', port, suffix = ''] = ADDRESS_PATTERN.exec(bracketedAddress) ?? [];
  const hostname = parseHostname(host);
  if (hostname === null) return null;

  const urls = listCandidateUrls({ scheme, hostname, port }, kind);
  if (!urls.every((url) => URL.canParse(url))) return null;
  return {
    origins: urls.map((url) => new URL(url).origin),
    path: new URL(`http://${hostname}${suffix}`).pathname,
  };
}
