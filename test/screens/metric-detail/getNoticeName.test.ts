import { HealthStoreError } from '@/health/HealthStoreError';
import { getNoticeName } from '@/screens/metric-detail/TrendNotice';

it.each([
  ['accessDenied', 'denied', 'noAccess'],
  ['accessDenied', 'notRequested', 'notRequested'],
  ['unavailable', undefined, 'storeUnavailable'],
  ['deviceLocked', 'undisclosed', 'readFailed'],
  ['deferred', 'granted', 'readFailed'],
] as const)('explains the error %s with access %s as %s', (code, accessStatus, expectedName) => {
  expect(getNoticeName(new HealthStoreError(code, code), accessStatus, false)).toBe(expectedName);
});

it.each([
  ['granted', false, 'noData'],
  ['undisclosed', false, 'noDataOrAccess'],
  ['undisclosed', true, 'emptyRange'],
] as const)(
  'explains an empty series with access %s and hasReading=%s as %s',
  (accessStatus, hasReading, expectedName) => {
    expect(getNoticeName(null, accessStatus, hasReading)).toBe(expectedName);
  },
);
