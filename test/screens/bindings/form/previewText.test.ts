import type { BindingSettings } from '@/bindings/settings';
import { describePreview } from '@/screens/bindings/form/previewText';

import { BOTTLE, createRows, deriveReadings, SCALE } from '../../../bindings/bindingFixtures';
import { localizer } from '../formFixtures';

it.each<[string, BindingSettings, number[]]>([
  ['This reading will be saved.', SCALE, [71.4]],
  ['Will be skipped: outside the plausible range of 0.2–\u2060700\u00a0kg', SCALE, [7140]],
  [
    'Will be skipped: outside your range of 54–\u206063\u00a0kg',
    { ...SCALE, acceptedRange: { min: 54, max: 63 } },
    [71.4],
  ],
  ['Nothing new to save. The next reading will be saved.', SCALE, [0]],
  ['The sensor has no value right now. Its next reading will be saved.', SCALE, []],
  ['This binding is off, so nothing will be saved.', { ...SCALE, enabled: false }, [71.4]],
  ['650 mL will be saved now, and then each increase.', BOTTLE, [100, 350, 750]],
  ['Nothing to save yet. Each increase from here on will be saved.', BOTTLE, [750]],
])('displays "%s"', (expectedText, settings, values) => {
  const value = values.at(-1);
  const primaryState = value === undefined ? null : { value, unit: settings.sourceUnit };
  const readings = deriveReadings(settings, createRows(values, 600));
  const data = { readings, isComplete: true, historyStartTime: null, missingRoles: [] };

  const { status } = describePreview(
    settings,
    { primaryState, diastolicState: null },
    { data, error: null, isPlaceholderData: false },
    localizer,
  );

  expect(status.text).toBe(expectedText);
});
