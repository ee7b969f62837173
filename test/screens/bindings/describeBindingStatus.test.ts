import { describeBindingStatus } from '@/screens/bindings/describeBindingStatus';
import type { Binding } from '@/stores/bindingStore';

import { SCALE_BINDING } from '../../support/TestApp';
import { localizer } from './bindingFixtures';

function describeStatus(overrides: Partial<Binding>) {
  return describeBindingStatus(
    {
      ...SCALE_BINDING,
      cursor: null,
      historyStartTime: null,
      lastResult: null,
      error: null,
      ...overrides,
    },
    localizer,
    { now: Date.parse('2027-01-08T12:00Z'), timeZone: 'UTC' },
  );
}

it.each([
  ['2027-01-08T10:58Z', 'Saved today, 10:58'],
  ['2027-01-07T23:59Z', 'Saved yesterday, 23:59'],
  ['2027-01-05T21:14Z', 'Saved Tuesday, 21:14'],
])('describes a sample of %s as "%s"', (isoTime, expectedText) => {
  expect(describeStatus({ lastResult: { outcome: 'saved', at: Date.parse(isoTime) } }).text).toBe(
    expectedText,
  );
});

it('names the accepted range that skipped a value', () => {
  const status = describeStatus({
    acceptedRange: { min: 66, max: 78 },
    lastResult: { outcome: 'outsideAcceptedRange', at: 0 },
  });

  expect(status.text).toBe('Skipped: outside your range of 66–78 kg');
});

it.each([
  ['waiting', {}],
  ['failed', { error: 'entityMissing', lastResult: { outcome: 'saved', at: 0 } }],
  ['disabled', { enabled: false, error: 'entityMissing' }],
] as const)('is "%s" with %j', (expectedKind, overrides) => {
  expect(describeStatus(overrides).kind).toBe(expectedKind);
});
