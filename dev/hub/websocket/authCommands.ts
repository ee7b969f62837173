import { z } from 'zod';

import { DAY_MS } from '@/time/durations';

import { type AuthStore, isAdministrator, type Token, type User } from '../auth/AuthStore';
import { CommandError } from '../errors';
import { formatTimestamp } from '../formats';
import { type Command, defineCommand } from './Command';

const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

export const AUTH_COMMANDS: Record<string, Command> = {
  'auth/current_user': defineCommand('user', {}, (_hubState, _fields, { user }) => ({
    id: user.id,
    name: user.name,
    is_owner: user.role === 'owner',
    is_admin: isAdministrator(user),
    credentials: [{ auth_provider_type: 'homeassistant', auth_provider_id: null }],
    mfa_modules: [{ id: 'totp', name: 'Authenticator app', enabled: user.code !== undefined }],
  })),

  'auth/long_lived_access_token': defineCommand(
    'user',
    { client_name: z.string(), client_icon: z.string().optional(), lifespan: z.int() },
    ({ authStore }, { client_name: clientName }, { user }) => {
      if (listUserTokens(authStore, user).some((token) => token.client === clientName)) {
        throw new CommandError('unknown_error', 'Unknown error');
      }
      return authStore.createToken(user, 'long_lived_access_token', clientName).accessToken;
    },
  ),

  'auth/refresh_tokens': defineCommand('user', {}, ({ authStore }, _fields, currentToken) =>
    listUserTokens(authStore, currentToken.user).map((token) => ({
      ...serializeToken(token),
      is_current: token === currentToken,
    })),
  ),

  'auth/delete_refresh_token': defineCommand(
    'user',
    { refresh_token_id: z.string() },
    ({ authStore }, { refresh_token_id: tokenId }, { user }) => {
      const token = listUserTokens(authStore, user).find(({ id }) => id === tokenId);
      if (!token) throw new CommandError('invalid_token_id', 'Received invalid token');
      authStore.revokeToken('refreshToken', token.refreshToken);
      return {};
    },
  ),
};

function listUserTokens(authStore: AuthStore, user: User): Token[] {
  return authStore.listTokens().filter((token) => token.user === user);
}

function serializeToken({ id, type, client, createdAt }: Token): object {
  const isLongLived = type === 'long_lived_access_token';
  return {
    id,
    type,
    auth_provider_type: isLongLived ? null : 'homeassistant',
    client_icon: null,
    client_id: isLongLived ? null : client,
    client_name: isLongLived ? client : null,
    created_at: formatTimestamp(createdAt),
    expire_at: isLongLived ? null : formatTimestamp(createdAt + REFRESH_TOKEN_LIFETIME_MS),
    last_used_at: formatTimestamp(createdAt),
    last_used_ip: isLongLived ? null : '127.0.0.1',
  };
}
