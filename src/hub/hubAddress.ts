import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { cleanPastedText } from './cleanPastedText';

export type ConnectionKind = 'local' | 'remote';

export type HubUrlIssueCode = 'urlEmpty' | 'urlInvalid' | 'urlNeedsHttps';

/** Matches "http://" and its common typos, "http:/", "http//" and "http:". */
const HTTP_SCHEME_PREFIX = /^(https?)(?::\/*|\/+)\s*/i;
const OTHER_SCHEME_PREFIX = /^[a-z][a-z0-9+-]*(:\/|\/\/)/i;
/** Home Assistant Cloud serves only https, and http would expose the token to the internet. */
const CLOUD_ADDRESS_PATTERN = /^[^/]+\.nabu\.casa(?:[:/?#]|$)/i;
const HOSTNAME_PATTERN = /^(?:[\w-]+(?:\.[\w-]+)*\.?|\[[\da-f:]+\])$/;

/** Outputs the origin of a typed or pasted address. An issue's message is a `HubUrlIssueCode`. */
export function createHubUrlSchema(kind: ConnectionKind): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    function rejectInput(code: HubUrlIssueCode): never {
      context.addIssue({ code: 'custom', message: code });
      return z.NEVER;
    }

    const text = cleanPastedText(input);
    if (text === '') return rejectInput('urlEmpty');
    const url = parseHubUrl(text, kind);
    if (url === null) return rejectInput('urlInvalid');
    if (kind === 'remote' && url.protocol !== 'https:') return rejectInput('urlNeedsHttps');
    return url.origin;
  });
}

function parseHubUrl(text: string, kind: ConnectionKind): URL | null {
  const address = text.replace(HTTP_SCHEME_PREFIX, '');
  if (OTHER_SCHEME_PREFIX.test(address) || address.startsWith('/')) return null;

  const scheme = HTTP_SCHEME_PREFIX.exec(text)?.[1] ?? getDefaultScheme(address, kind);
  const bracketedAddress = ipaddr.IPv6.isValid(address) ? `[${address}]` : address;
  try {
    const url = new URL(`${scheme}://${bracketedAddress}`);
    return hasUnambiguousHost(url, address) ? url : null;
  } catch {
    return null;
  }
}

function getDefaultScheme(address: string, kind: ConnectionKind): string {
  return kind === 'remote' || CLOUD_ADDRESS_PATTERN.test(address) ? 'https' : 'http';
}

/**
 * The URL parser reads "192.168.1" as 192.168.0.1, "10.0.0.010" as 10.0.0.8 and an email address
 * as its domain. Each would send the token to a host that the user did not mean.
 */
function hasUnambiguousHost(url: URL, address: string): boolean {
  if (url.username !== '' || url.password !== '') return false;
  if (ipaddr.IPv4.isValid(url.hostname)) return address.startsWith(url.hostname);
  return HOSTNAME_PATTERN.test(url.hostname);
}
