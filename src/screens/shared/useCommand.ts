import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Command, Reply } from '@/commands/commandSchema';
import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useRuntime } from '@/data/runtime';

/** Runs `command` through the handler that serves Siri and the watch, with haptic feedback. */
export function useCommand(command: Command): UseMutationResult<Reply, Error, void> {
  const { runCommand } = useRuntime();
  return useMutation({
    mutationFn: () => runCommand(command),
    onSuccess: ({ ok }) => (ok ? playSuccessHaptic() : playErrorHaptic()),
  });
}
