import { HealthStoreError, type HealthStoreErrorCode } from '@/health/HealthStoreError';

/** An NSError reaches JavaScript as its description, of which only this part is not localized. */
const ERROR_CODE_PATTERN = /Domain=com\.apple\.healthkit Code=(\d+)/;

/** Keyed by `HKError.Code`. */
const ERROR_CODES: Record<number, HealthStoreErrorCode> = {
  1: 'unavailable', // errorHealthDataUnavailable
  2: 'unavailable', // errorHealthDataRestricted
  4: 'accessDenied', // errorAuthorizationDenied
  5: 'accessDenied', // errorAuthorizationNotDetermined
  6: 'deviceLocked', // errorDatabaseInaccessible
};

const WRITE_ERROR_CODES: Record<number, HealthStoreErrorCode> = {
  ...ERROR_CODES,
  3: 'invalidSample', // errorInvalidArgument
};

function convertError(cause: unknown, codes: typeof ERROR_CODES): HealthStoreError {
  if (cause instanceof HealthStoreError) return cause;
  const message = String(cause);
  const nativeCode = Number(ERROR_CODE_PATTERN.exec(message)?.[1]);
  return new HealthStoreError(codes[nativeCode] ?? 'unknown', message, { cause });
}

export function throwStoreError(cause: unknown): never {
  throw convertError(cause, ERROR_CODES);
}

export function throwWriteError(cause: unknown): never {
  throw convertError(cause, WRITE_ERROR_CODES);
}
