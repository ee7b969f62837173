import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Command, Reply } from '@/commands/commandSchema';
import { createStatusReply } from '@/commands/replies';
import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useCommandActions } from '@/data/commands';
import { useLocalizer } from '@/data/runtime';
import { useRunSync } from '@/data/syncStatus';

function playReplyHaptic({ ok }: Reply): void {
  if (ok) playSuccessHaptic();
  else playErrorHaptic();
}

/** Returns the action of the sync button and of pull-to-refresh, with haptic feedback. */
export function useManualSync(): () => Promise<Reply> {
  const { translate } = useLocalizer();
  const runSync = useRunSync();
  return async () => {
    const reply = createStatusReply(await runSync(), translate);
    playReplyHaptic(reply);
    return reply;
  };
}

/** Runs `command` through the handler that serves Siri and the watch, with haptic feedback. */
export function useCommand(command: Command): UseMutationResult<Reply, Error, void> {
  const { runCommand } = useCommandActions();
  return useMutation({
    mutationFn: () => runCommand(command),
    onSuccess: playReplyHaptic,
  });
}
