import { playErrorHaptic, playImpactHaptic } from '@/components/core/feedback';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';
import type { Binding } from '@/stores/bindingStore';
import type { BindingConflict } from '@/sync/entityRules';

import { describeBindingConflict } from './describeBindingConflict';

/** Each action reports a conflict or a failure in a toast. */
interface BindingListActions {
  setEnabled: (binding: Binding, isEnabled: boolean) => void;
  deleteWithUndo: (bindingId: string) => void;
}

export function useBindingListActions(): BindingListActions {
  const { translate } = useLocalizer();
  const { bindingStore } = useSyncContext();
  const { saveBinding, deleteBinding, restoreBinding } = useSyncContext().bindings;
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  function showConflict(conflict: BindingConflict | null): void {
    if (!conflict) return;
    playErrorHaptic();
    showToast({ message: describeBindingConflict(conflict, translate) });
  }

  async function deleteAndOfferUndo(bindingId: string): Promise<void> {
    const { bindings } = bindingStore.getState();
    const index = bindings.findIndex(({ id }) => id === bindingId);
    const binding = bindings[index];
    if (!binding) return;

    await deleteBinding(bindingId);
    playImpactHaptic();
    showToast({
      message: translate('bindings.card.deleted', { name: binding.name }),
      action: {
        label: translate('bindings.card.undo'),
        onPress: () => showErrorOnFailure(restoreBinding(binding, index).then(showConflict)),
      },
    });
  }

  return {
    setEnabled: (binding, enabled) =>
      showErrorOnFailure(saveBinding({ ...binding, enabled }).then(showConflict)),
    deleteWithUndo: (bindingId) => showErrorOnFailure(deleteAndOfferUndo(bindingId)),
  };
}
