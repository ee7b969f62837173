import { act, renderHook } from '@testing-library/react-native';

import { getMetric } from '@/metrics/catalog';
import { AppProviders } from '@/screens/navigation/AppProviders';
import { getMetricStatus, useMetricStatus } from '@/screens/shared/metricStatus';
import { SECOND_MS } from '@/time/durations';

import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

it.each([
  ['off', undefined, false, null],
  ['sent', undefined, false, { direction: 'push', name: 'sent' }],
  ['noData', undefined, false, { direction: 'push', name: 'notSynced' }],
  ['outOfRange', 'saved', false, { direction: 'push', name: 'skipped', reason: 'outOfRange' }],
  ['earlierDate', undefined, false, { direction: 'push', name: 'skipped', reason: 'earlierDate' }],
  ['accessDenied', undefined, false, { direction: 'push', name: 'noAccess' }],
  ['readFailed', undefined, false, { direction: 'push', name: 'failed', reason: 'readFailed' }],
  ['proRequired', undefined, false, { direction: 'push', name: 'paused', reason: 'proRequired' }],
  [
    'entityDisabled',
    undefined,
    false,
    { direction: 'push', name: 'disabled', reason: 'entityDisabled' },
  ],
  ['pending', 'failed', false, { direction: 'push', name: 'pending' }],
  ['sent', 'failed', false, { direction: 'pull', name: 'failed', reason: 'pullFailed' }],
  ['sent', 'saved', true, { direction: 'both', name: 'bothWays' }],
  ['sent', 'idle', false, { direction: 'push', name: 'sent' }],
  ['sent', undefined, true, { direction: 'pull', name: 'saved' }],
  ['off', 'idle', false, { direction: 'pull', name: 'notSynced' }],
] as const)(
  'reduces pushStatus=%s, pullStatus=%s and isReadingPulled=%s to %j',
  (pushStatus, pullStatus, isReadingPulled, expectedStatus) => {
    expect(getMetricStatus(pushStatus, pullStatus, isReadingPulled)).toEqual(expectedStatus);
  },
);

it('does not render again when another metric is pushed', async () => {
  app.addSample('heart_rate', 68);
  await app.connectHub(['steps', 'heart_rate']);
  const useHeartRateStatus = jest.fn(useMetricStatus);
  renderHook(() => useHeartRateStatus(getMetric('heart_rate')), {
    wrapper: ({ children }) => <AppProviders runtime={app.runtime}>{children}</AppProviders>,
  });

  app.addSample('steps', 500);
  await act(() => app.advanceTime(SECOND_MS));

  expect(useHeartRateStatus).toHaveBeenCalledTimes(1);
});
