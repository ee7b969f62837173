import { z } from 'zod';

import { HealthStoreError, type HealthStoreErrorCode } from '@/health/HealthStoreError';

import type { AccessType } from '../HealthStore';

const nativeErrorSchema = z.object({ code: z.string() });

function getErrorCode(error: unknown, accessType: AccessType): HealthStoreErrorCode {
  // Neither an exhausted quota nor a refused background read has a code of its own.
  if (/quota|rate.?limit|must be in foreground/i.test(String(error))) return 'deferred';

  switch (nativeErrorSchema.safeParse(error).data?.code) {
    case 'PERMISSION_ERROR':
      return 'accessDenied';
    case 'SERVICE_UNAVAILABLE':
    case 'SDK_VERSION_ERROR':
    case 'CLIENT_NOT_INITIALIZED':
      return 'unavailable';
    case 'ARGUMENT_VALIDATION_ERROR':
      return accessType === 'write' ? 'invalidSample' : 'unknown';
    default:
      return 'unknown';
  }
}

export function convertError(cause: unknown, accessType: AccessType): HealthStoreError {
  if (cause instanceof HealthStoreError) return cause;
  return new HealthStoreError(getErrorCode(cause, accessType), String(cause), { cause });
}

/**
 * Some phones store step records of zero length. The client fails to parse any page that contains
 * one, while aggregates still count it.
 */
export function isZeroLengthRecordError(error: unknown): boolean {
  return String(error).includes('startTime must be before endTime');
}

/** Before Android 14, deleting a record that does not exist fails the whole request. */
export function isMissingRecordError(error: unknown): boolean {
  return /invalid UID/i.test(String(error));
}
