export type HealthStoreErrorCode =
  /** The user denied access, or was never asked. */
  | 'accessDenied'
  /** HealthKit cannot be read until the phone is unlocked. */
  | 'deviceLocked'
  /** Health Connect refuses for now: its quota is used up, or it allows no background read. */
  | 'deferred'
  /** The health store is missing or outdated, or lacks the metric. */
  | 'unavailable'
  /** The platform does not accept the sample. A retry gives the same result. */
  | 'invalidSample'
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
