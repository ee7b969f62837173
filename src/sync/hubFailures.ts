import type { HubError, HubErrorCode } from '@/hub/HubError';
import type { LogMessage } from '@/stores/logStore';
import type { SyncInterruption } from '@/stores/statusStore';

/** Every further request of the run would fail in the same way. */
const INTERRUPTING_CODES = [
  'unauthorized',
  'banned',
  'unreachable',
  'awayFromHome',
  'cancelled',
] as const;

const LOG_MESSAGE_KEYS: Partial<Record<HubErrorCode, LogMessage['key']>> = {
  unauthorized: 'tokenRejected',
  banned: 'banned',
  unreachable: 'hubUnreachable',
  serverError: 'hubUnreachable',
  notAHub: 'notAHub',
  proxyNotTrusted: 'proxyNotTrusted',
};

/** Returns the reason for which `error` ends a sync run, or null when the run can continue. */
export function getInterruption(error: HubError): SyncInterruption | null {
  return INTERRUPTING_CODES.find((code) => code === error.code) ?? null;
}

/** Returns whether the app, and not the hub or the network, ended the request. */
export function isWithheldRequest({ code }: HubError): boolean {
  return code === 'cancelled' || code === 'awayFromHome';
}

export function createHubFailureMessage({ code, httpStatus }: HubError): LogMessage {
  return { key: LOG_MESSAGE_KEYS[code] ?? 'rejected', httpStatus };
}
