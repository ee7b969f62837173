import { createPullReply } from '@/commands/pullReply';
import type { PullOutcome } from '@/sync/pull/pullBindings';

import { SCALE } from '../bindings/bindingFixtures';
import { localizer } from '../screens/bindings/formFixtures';

const NO_CHANGE = {
  savedCount: 0,
  skippedCount: 0,
  skipCode: null,
  hasUnreadChanges: false,
  error: null,
  hubError: null,
};

it.each<[Partial<PullOutcome>, boolean, string]>([
  [{}, true, 'Bathroom scale has no new reading.'],
  [{ savedCount: 3 }, true, 'Saved 3 readings from Bathroom scale.'],
  [
    { savedCount: 1, skippedCount: 1, skipCode: 'outsideAcceptedRange' },
    true,
    'Saved 1 reading from Bathroom scale. Skipped 1 other. It’s outside your range.',
  ],
  [
    { skippedCount: 2, skipCode: 'weightJump' },
    false,
    'Skipped 2 readings from Bathroom scale. See why under Bindings in Vitalume.',
  ],
  [
    { hasUnreadChanges: true },
    true,
    'Vitalume is still reading Bathroom scale, and saves the rest at the next sync.',
  ],
  [
    { savedCount: 1, error: 'historyFailed' },
    false,
    'Saved 1 reading from Bathroom scale. Your hub didn’t return the earlier readings for Bathroom scale. Vitalume will try again.',
  ],
])('replies to the outcome %j with ok=%s and "%s"', (outcome, ok, message) => {
  expect(createPullReply({ ...NO_CHANGE, ...outcome }, SCALE, localizer)).toMatchObject({
    ok,
    message,
  });
});
