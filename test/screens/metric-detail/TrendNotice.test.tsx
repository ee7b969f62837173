import { HealthStoreError } from '@/health/HealthStoreError';
import { getMetric } from '@/metrics/catalog';
import { getNoticeName } from '@/screens/metric-detail/TrendNotice';

it.each([
  ['accessDenied', 'denied', 'noAccess'],
  ['accessDenied', 'notRequested', 'notRequested'],
  ['unavailable', undefined, 'storeUnavailable'],
  ['deviceLocked', 'undisclosed', 'readFailed'],
  ['noDataSource', 'granted', 'noDataSource'],
  ['deferred', 'granted', 'readFailed'],
] as const)('explains the error %s with access %s as %s', (code, accessStatus, expectedName) => {
  expect(
    getNoticeName(getMetric('steps'), new HealthStoreError(code, code), accessStatus, false),
  ).toBe(expectedName);
});

it('explains an empty series with an older reading as emptyRange', () => {
  expect(getNoticeName(getMetric('weight'), null, 'granted', true)).toBe('emptyRange');
});
