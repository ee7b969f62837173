import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { useLocalizer } from '@/data/runtime';
import { useProGate } from '@/screens/shared/proGate';

import { BindingIllustration } from './BindingIllustration';

/** Replaces the list without Pro. `bindingCount` is above 0 for a user who has lost Pro. */
export function BindingsGate({ bindingCount }: { bindingCount: number }): ReactElement {
  const { translate } = useLocalizer();
  const { openPaywall } = useProGate();
  const hasBindings = bindingCount > 0;

  return (
    <EmptyState
      illustration={<BindingIllustration />}
      title={
        hasBindings
          ? translate('bindings.gate.pausedTitle', { count: bindingCount })
          : translate('bindings.gate.title')
      }
      description={translate(
        hasBindings ? 'bindings.gate.pausedDescription' : 'bindings.gate.description',
      )}
      action={{
        label: translate('bindings.gate.action'),
        icon: Sparkles,
        onPress: () => openPaywall(),
      }}
    />
  );
}
