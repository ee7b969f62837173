import { z } from 'zod';

import { isAdministrator, type Token } from '../auth/AuthStore';
import { CommandError } from '../errors';
import type { HubState } from '../HubState';

/**
 * Returns the result for a message's fields other than `id` and `type`. Throws `ZodError` or
 * `CommandError`.
 */
export type Command<Fields = unknown> = (
  hubState: HubState,
  fields: Fields,
  token: Token,
) => unknown;

/** Adds the access check and validation to `execute`. The hub rejects a field that `shape` lacks. */
export function defineCommand<Shape extends z.ZodRawShape>(
  access: 'user' | 'administrator',
  shape: Shape,
  execute: Command<z.infer<z.ZodObject<Shape>>>,
): Command {
  const schema = z.strictObject(shape);
  return (hubState, fields, token) => {
    if (access === 'administrator' && !isAdministrator(token.user)) {
      throw new CommandError('unauthorized', 'Unauthorized');
    }
    return execute(hubState, schema.parse(fields), token);
  };
}
