import type { CommandContext } from '@/commands/CommandContext';
import type { Localizer } from '@/i18n/localizer';

import type { ActiveContext } from '../createActiveContext';
import type { RuntimeStores } from '../runtimeStores';

export function createCommandContext(
  context: ActiveContext,
  { entitlementStore }: RuntimeStores,
  localizer: Localizer,
): CommandContext {
  return {
    ...context,
    canSync: context.mode === 'connected' || context.mode === 'demo',
    isDemo: context.mode === 'demo',
    isPro: entitlementStore.getState().pro,
    localizer,
  };
}
