import { type Binding, createBinding } from '@/bindings/binding';
import { describeCondition, describeReading } from '@/screens/bindings/bindingStatus';

import { CUFF, deriveReadings, parseClockTime, SCALE } from '../../bindings/bindingFixtures';
import { localizer } from './formFixtures';

it.each([
  ['11:58', 71.4, 'Saved today, 10:58'],
  ['00:59', 71.4, 'Saved yesterday, 23:59'],
  ['5 22:14', 71.4, 'Saved Tuesday, 21:14'],
  ['11:58', 58.2, 'Skipped: outside your range of 66–\u206078\u00a0kg'],
])('describes a reading at %s in Berlin of %d kg as "%s" in UTC', (time, value, expectedText) => {
  const [reading] = deriveReadings({ ...SCALE, acceptedRange: { min: 66, max: 78 } }, [
    [time, value],
  ]);
  const localTime = { now: parseClockTime('13:00'), timeZone: 'UTC' };

  expect(describeReading('weight', reading!, localizer, localTime).text).toBe(expectedText);
});

it.each<[Partial<Binding>, string | undefined]>([
  [{}, undefined],
  [{ hasUnreadChanges: true }, 'Catching up with your hub…'],
  [{ unavailableRoles: ['primary'] }, 'The systolic sensor is unavailable right now'],
  [{ unavailableRoles: ['primary', 'diastolic'] }, 'Both sensors are unavailable right now'],
  [
    { unavailableRoles: ['primary'], diastolicEntityId: null },
    'The sensor is unavailable right now',
  ],
  [
    { error: 'entityMissing', missingRoles: ['diastolic'] },
    'The diastolic sensor is not on your hub. If it was renamed, choose it again.',
  ],
  [{ error: 'hubFailed' }, 'Your hub could not be read. The next sync tries again.'],
  [{ error: 'hubFailed', enabled: false }, 'Off. Readings taken now are not saved.'],
])('describes the condition %j as %j', (overrides, expectedText) => {
  const binding = { ...createBinding(CUFF, null), hasUnreadChanges: false, ...overrides };

  expect(describeCondition(binding, false, localizer.translate)?.text).toBe(expectedText);
});
