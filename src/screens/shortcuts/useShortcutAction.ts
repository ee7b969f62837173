import type { ShortcutAction } from '@/commands/commandCatalog';
import type { Reply } from '@/commands/commandSchema';
import { useShowToast } from '@/components/core/Toast';
import { useCommandActions } from '@/data/commands';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { useOpenPaywall, useUnlockedAction } from '@/screens/shared/proGate';
import { useCommand } from '@/screens/shared/syncActions';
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
  const { pinShortcut, requestMissingAccess } = useCommandActions();
  const openPaywall = useOpenPaywall();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  const { mutateAsync: runCommand, data: reply, isPending } = useCommand(action.command);
  const isLocked = !useIsEntitled('shortcuts') && action.command.name !== 'runSync';

  const commandName = action.command.name;

  async function runAction(): Promise<void> {
    if (action.metric) await requestMissingAccess(action.metric);
    await runCommand();
  }

  async function pinAction(): Promise<void> {
    if (action.metric) await requestMissingAccess(action.metric);
    if (!(await pinShortcut(action))) {
      showToast({ message: translate('shortcuts.android.pinUnsupported') });
    }
  }

  useUnlockedAction('runShortcut', runAction, (pending) => pending.commandName === commandName);
  useUnlockedAction('pinShortcut', pinAction, (pending) => pending.commandName === commandName);

  return {
    isLocked,
    isRunning: isPending,
    reply,
    runAction: () =>
      isLocked
        ? openPaywall({ name: 'runShortcut', commandName })
        : showErrorOnFailure(runAction()),
    pinAction: () =>
      isLocked
        ? openPaywall({ name: 'pinShortcut', commandName })
        : showErrorOnFailure(pinAction()),
  };
}
