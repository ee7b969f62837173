export type HealthStoreErrorCode =
  /** The user denied access, or was never asked. */
  | 'accessDenied'
  /** HealthKit cannot be read until the phone is unlocked. */
  | 'deviceLocked'
  /** Health Connect refuses temporarily: its quota is exhausted, or it allows no background read. */
  | 'deferred'
  /** The health store is missing or outdated, or lacks the metric. */
  | 'unavailable'
  /** The platform does not accept the sample. A retry gives the same result. */
  | 'invalidSample'
  /** Health Connect has records but totals none, because their app is not among its data sources. */
  | 'noDataSource'
  | 'unknown';

export class HealthStoreError extends Error {
  override readonly name = 'HealthStoreError';
  readonly code: HealthStoreErrorCode;

  constructor(code: HealthStoreErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getHealthStoreErrorCode(error: unknown): HealthStoreErrorCode {
  return error instanceof HealthStoreError ? error.code : 'unknown';
}

/** The codes of a call that the platform refuses now and accepts later. */
export const DEFERRAL_CODES = ['deviceLocked', 'deferred'] as const;

export type DeferralCode = (typeof DEFERRAL_CODES)[number];

export type ReadFailure = DeferralCode | 'accessDenied' | 'readFailed';

export function isDeferralCode(code: string | null): code is DeferralCode {
  return DEFERRAL_CODES.some((deferralCode) => deferralCode === code);
}

export function classifyReadError(error: unknown): ReadFailure {
  const code = getHealthStoreErrorCode(error);
  if (isDeferralCode(code)) return code;
  return code === 'accessDenied' ? code : 'readFailed';
}
