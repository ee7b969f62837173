import { z } from 'zod';

import { HealthStoreError, type HealthStoreErrorCode } from '@/health/HealthStoreError';

type Operation = 'read' | 'backgroundRead' | 'write';

const nativeErrorSchema = z.object({ code: z.string() });

function getErrorCode(error: unknown, operation: Operation): HealthStoreErrorCode {
  // An exhausted quota has no code of its own.
  if (/quota|rate.?limit/i.test(String(error))) return 'deferred';

  switch (nativeErrorSchema.safeParse(error).data?.code) {
    case 'PERMISSION_ERROR':
      // A missing background permission is indistinguishable from a denied record type.
      return operation === 'backgroundRead' ? 'deferred' : 'accessDenied';
    case 'SERVICE_UNAVAILABLE':
    case 'SDK_VERSION_ERROR':
    case 'CLIENT_NOT_INITIALIZED':
      return 'unavailable';
    case 'ARGUMENT_VALIDATION_ERROR':
      return operation === 'write' ? 'invalidSample' : 'unknown';
    default:
      return 'unknown';
  }
}

export function convertError(cause: unknown, operation: Operation): HealthStoreError {
  if (cause instanceof HealthStoreError) return cause;
  return new HealthStoreError(getErrorCode(cause, operation), String(cause), { cause });
}

/**
 * Some phones store step records of zero length. The client fails to parse any page that contains
 * one, while aggregates still count it.
 */
export function isZeroLengthRecordError(error: unknown): boolean {
  return String(error).includes('startTime must be before endTime');
}
