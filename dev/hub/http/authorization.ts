import type { Request } from 'express';

import { type AuthStore, isAdministrator, type User } from '../auth/AuthStore';
import { UnauthorizedError } from '../errors';

export function requireUser(authStore: AuthStore, request: Request): User {
  const token = authStore.findToken(request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1]);
  if (!token) throw new UnauthorizedError();
  return token.user;
}

/** The hub gives a non-administrator the same 401 as an invalid token. */
export function requireAdministrator(authStore: AuthStore, request: Request): void {
  if (!isAdministrator(requireUser(authStore, request))) throw new UnauthorizedError();
}
