import { createLauncherShortcut, type ShortcutAction } from '@/commands/commandCatalog';
import type { Reply } from '@/commands/commandSchema';
import { useShowToast } from '@/components/core/Toast';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer, useRuntime, useSyncContext } from '@/data/runtime';
import { useProGate } from '@/screens/shared/proGate';
import { useCommand } from '@/screens/shared/useCommand';
import { useErrorToast } from '@/screens/shared/userActions';

interface ShortcutActionControls {
  isLocked: boolean;
  isRunning: boolean;
  reply: Reply | undefined;
  runAction: () => void;
  pinAction: () => void;
}

export function useShortcutAction(action: ShortcutAction): ShortcutActionControls {
  const { translate } = useLocalizer();
  const { companionBridge } = useRuntime().services;
  const { healthStore } = useSyncContext();
  const { openPaywall } = useProGate();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  const { mutateAsync: runCommand, data: reply, isPending } = useCommand(action.command);
  const isLocked = !useIsEntitled('shortcuts') && action.command.name !== 'runSync';

  /** A command that runs outside the app cannot show the system's prompt. */
  async function requestMissingAccess(): Promise<void> {
    const { metric } = action;
    if (!metric) return;
    const status = await healthStore.getAccessStatus(metric, 'read');
    if (status === 'notRequested' || status === 'denied') {
      await healthStore.requestAccess({ read: [metric] });
    }
  }

  async function pinShortcut(): Promise<void> {
    const isSupported = await companionBridge.pinShortcut(createLauncherShortcut(action));
    if (!isSupported) showToast({ message: translate('shortcuts.android.pinUnsupported') });
  }

  function runWhenPermitted(task: () => Promise<unknown>): void {
    const startTask = (): void => showErrorOnFailure(requestMissingAccess().then(task));
    if (isLocked) openPaywall(startTask);
    else startTask();
  }

  return {
    isLocked,
    isRunning: isPending,
    reply,
    runAction: () => runWhenPermitted(runCommand),
    pinAction: () => runWhenPermitted(pinShortcut),
  };
}
