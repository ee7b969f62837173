import { z } from 'zod';

import { cleanPastedText } from './cleanPastedText';
import { type ConnectionKind, getAddressType, parseHubUrl } from './hubAddress';

/** The message of every issue that this module's schemas report. */
export type InputIssueCode =
  | 'urlEmpty'
  | 'urlInvalid'
  | 'urlNeedsHttps'
  | 'urlUnencrypted'
  | 'headersNeedHttps'
  | 'headerNameInvalid'
  | 'headerNameReserved'
  | 'headerNameRepeated'
  | 'headerValueEmpty'
  | 'headerValueInvalid'
  | 'tokenEmpty'
  | 'tokenInvalidCharacters'
  | 'usernameEmpty'
  | 'passwordEmpty'
  | 'codeInvalid';

const BEARER_PREFIX = /^(authorization:\s*)?bearer(\s+|$)/i;
/** A token in the sense of RFC 9110. */
const HEADER_NAME_PATTERN = /^[\w!#$%&*+.^|~-]+$/;
/** Printable ASCII, which is all that an HTTP header carries unchanged. */
const HEADER_VALUE_PATTERN = /^[ -~]*$/;
/** The app or the HTTP client sets these headers. */
const RESERVED_HEADER_PATTERN =
  /^(authorization|host|connection|upgrade|(accept|transfer)-encoding|(content|sec-websocket)-.*)$/i;

function createIssue(message: InputIssueCode): { message: InputIssueCode } {
  return { message };
}

/** Outputs the bare token. */
export const accessTokenSchema = z
  .string()
  .overwrite((text) => cleanPastedText(text).replace(BEARER_PREFIX, '').replace(/\s/g, ''))
  .min(1, createIssue('tokenEmpty'))
  .regex(HEADER_VALUE_PATTERN, createIssue('tokenInvalidCharacters'));

export const loginSchema = z.object({
  username: z.string().trim().min(1, createIssue('usernameEmpty')),
  password: z.string().min(1, createIssue('passwordEmpty')),
});

/** The hub counts a malformed code as a failed login, so none is sent. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => cleanPastedText(text).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, createIssue('codeInvalid'));

export interface CustomHeader {
  name: string;
  value: string;
}

/** Cloudflare's dashboard copies the whole line "Name: value", which users paste in either field. */
function cleanHeader(header: CustomHeader): CustomHeader {
  const name = cleanPastedText(header.name.split(':')[0] ?? '');
  const text = header.value.trim() || (header.name.includes(':') ? header.name.trim() : '');
  const hasNamePrefix = text.toLowerCase().startsWith(`${name.toLowerCase()}:`);
  return { name, value: hasNamePrefix ? text.slice(name.length + 1).trim() : text };
}

function isBlankHeader({ name, value }: CustomHeader): boolean {
  return name === '' && value === '';
}

function findNameIssue(name: string, previousHeaders: CustomHeader[]): InputIssueCode | null {
  if (!HEADER_NAME_PATTERN.test(name)) return 'headerNameInvalid';
  if (RESERVED_HEADER_PATTERN.test(name)) return 'headerNameReserved';
  const isRepeated = previousHeaders.some(
    (header) => header.name.toLowerCase() === name.toLowerCase(),
  );
  return isRepeated ? 'headerNameRepeated' : null;
}

function findValueIssue(value: string): InputIssueCode | null {
  if (value === '') return 'headerValueEmpty';
  return HEADER_VALUE_PATTERN.test(value) ? null : 'headerValueInvalid';
}

const customHeadersSchema = z
  .array(z.object({ name: z.string(), value: z.string() }).overwrite(cleanHeader))
  .superRefine((headers, context) => {
    for (const [index, header] of headers.entries()) {
      if (isBlankHeader(header)) continue;
      const issuesByField = {
        name: findNameIssue(header.name, headers.slice(0, index)),
        value: findValueIssue(header.value),
      };
      for (const [field, message] of Object.entries(issuesByField)) {
        if (message) context.addIssue({ code: 'custom', message, path: [index, field] });
      }
    }
  })
  .transform((headers) => headers.filter((header) => !isBlankHeader(header)));

function findOriginIssue(
  origin: string,
  kind: ConnectionKind,
  headers: CustomHeader[],
): InputIssueCode | null {
  const addressType = getAddressType(origin);
  if (addressType === 'https') return null;
  if (addressType === 'public') return 'urlUnencrypted';
  if (kind === 'remote' && addressType !== 'tailscale') return 'urlNeedsHttps';
  return headers.length > 0 ? 'headersNeedHttps' : null;
}

/** Outputs the origins at which to look for the hub, with the custom headers for them. */
export const addressInputSchema = z
  .object({
    kind: z.enum(['local', 'remote']),
    baseUrl: z.string(),
    headers: customHeadersSchema.default([]),
  })
  .transform(({ kind, baseUrl, headers }, context) => {
    function rejectUrl(message: InputIssueCode): never {
      context.addIssue({ code: 'custom', message, path: ['baseUrl'] });
      return z.NEVER;
    }

    if (cleanPastedText(baseUrl) === '') return rejectUrl('urlEmpty');
    const url = parseHubUrl(baseUrl, kind);
    if (url === null) return rejectUrl('urlInvalid');

    const issues = url.origins.map((origin) => findOriginIssue(origin, kind, headers));
    const origins = url.origins.filter((_origin, index) => issues[index] === null);
    if (issues[0] && origins.length === 0) return rejectUrl(issues[0]);
    return { kind, origins, path: url.path, headers };
  });

export type AddressInput = z.input<typeof addressInputSchema>;
export type ParsedAddress = z.output<typeof addressInputSchema>;
export type Login = z.input<typeof loginSchema>;
