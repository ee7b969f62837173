import { z, ZodError } from 'zod';

import type { HubState } from '../HubState';
import { CommandError } from './CommandError';
import { RECORDER_COMMANDS } from './recorderCommands';

const envelopeSchema = z.object({ id: z.int(), type: z.string() });

/** Returns the reply to a message from an authenticated socket. */
export function executeCommand(
  { statisticsStore, faults }: HubState,
  message: unknown,
  isAdministrator: boolean,
): object {
  const reply = { id: envelopeSchema.safeParse(message).data?.id ?? 0, type: 'result' };
  try {
    const command = RECORDER_COMMANDS.get(envelopeSchema.parse(message).type);
    if (!command || faults.settings.isRecorderDisabled) {
      throw new CommandError('unknown_command', 'Unknown command.');
    }
    if (command.requiresAdministrator && !isAdministrator) {
      throw new CommandError('unauthorized', 'Unauthorized');
    }
    return { ...reply, success: true, result: command.handleMessage(statisticsStore, message) };
  } catch (error) {
    return { ...reply, success: false, error: serializeError(error) };
  }
}

function serializeError(error: unknown): { code: string; message: string } {
  if (error instanceof CommandError) return { code: error.code, message: error.message };
  if (error instanceof ZodError) return { code: 'invalid_format', message: z.prettifyError(error) };
  throw error;
}
