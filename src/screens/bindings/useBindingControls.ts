import { useRouter } from 'expo-router';

import type { Binding } from '@/bindings/binding';
import type { PulledReading } from '@/bindings/pulledReadings';
import { playErrorHaptic, playImpactHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useShowToast } from '@/components/core/Toast';
import { useBindingActions } from '@/data/bindings';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { useErrorToast } from '@/screens/shared/userActions';
import type { BindingConflict } from '@/sync/entityRules';

import { describeBindingConflict } from './bindingText';

/** Each control reports a conflict or a failure in a toast, and opens the Paywall if it needs Pro. */
interface BindingControls {
  setEnabled: (binding: Binding, isEnabled: boolean) => void;
  deleteWithUndo: (bindingId: string) => void;
  showReadings: (bindingId: string) => void;
  saveSkippedReading: (binding: Binding, reading: PulledReading) => void;
}

export function useBindingControls(): BindingControls {
  const { translate } = useLocalizer();
  const actions = useBindingActions();
  const isEntitled = useIsEntitled('bindings');
  const openPaywall = useOpenPaywall();
  const router = useRouter();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  function showFailure(message: string): void {
    playErrorHaptic();
    showToast({ message });
  }

  function showConflict(conflict: BindingConflict | null): void {
    if (conflict) showFailure(describeBindingConflict(conflict, translate));
  }

  async function deleteAndOfferUndo(bindingId: string): Promise<void> {
    const deletion = await actions.deleteBinding(bindingId);
    if (!deletion) return;
    playImpactHaptic();
    showToast({
      message: translate('bindings.card.deleted', { name: deletion.binding.name }),
      action: {
        label: translate('bindings.card.undo'),
        onPress: () => showErrorOnFailure(actions.restoreBinding(deletion).then(showConflict)),
      },
    });
  }

  async function saveReading(binding: Binding, reading: PulledReading): Promise<void> {
    const failure = await actions.saveSkippedReading(binding.id, reading.id);
    if (failure) showFailure(translate(`bindings.readings.errors.${failure}`));
    else playSuccessHaptic();
  }

  return {
    setEnabled(binding, isEnabled) {
      if (isEnabled && !isEntitled) openPaywall({ name: 'enableBinding', bindingId: binding.id });
      else {
        showErrorOnFailure(
          actions.saveBinding({ ...binding, enabled: isEnabled }).then(showConflict),
        );
      }
    },
    deleteWithUndo: (bindingId) => showErrorOnFailure(deleteAndOfferUndo(bindingId)),
    showReadings: (id) => router.navigate({ pathname: '/binding/[id]', params: { id } }),
    saveSkippedReading(binding, reading) {
      if (isEntitled) showErrorOnFailure(saveReading(binding, reading));
      else {
        openPaywall({ name: 'saveSkippedReading', bindingId: binding.id, readingId: reading.id });
      }
    },
  };
}
