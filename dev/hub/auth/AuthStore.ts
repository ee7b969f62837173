import { createHexId } from '../formats';
import {
  ADMIN_LOGIN,
  ADMIN_TOKEN,
  DEACTIVATED_LOGIN,
  MFA_LOGIN,
  NON_ADMIN_LOGIN,
  NON_ADMIN_TOKEN,
} from '../tokens';

export interface User {
  id: string;
  name: string;
  username: string;
  password: string;
  /** The code of the user's authenticator app, which never changes. */
  code?: string;
  role: 'owner' | 'administrator' | 'member' | 'deactivated';
}

/** A refresh token, with the one access token that the fake issues for it. */
export interface Token {
  id: string;
  user: User;
  type: 'normal' | 'long_lived_access_token';
  /** The client ID of a normal token, or the name of a long-lived one. */
  client: string;
  accessToken: string;
  refreshToken: string;
  createdAt: number;
  revocationListeners: Set<() => void>;
}

const OWNER: User = { ...ADMIN_LOGIN, id: createHexId(), name: 'Admin', role: 'owner' };
const MEMBER: User = { ...NON_ADMIN_LOGIN, id: createHexId(), name: 'Member', role: 'member' };

export const USERS: User[] = [
  OWNER,
  MEMBER,
  { ...MFA_LOGIN, id: createHexId(), name: 'Second admin', role: 'administrator' },
  { ...DEACTIVATED_LOGIN, id: createHexId(), name: 'Former member', role: 'deactivated' },
];

export function isAdministrator({ role }: User): boolean {
  return role === 'owner' || role === 'administrator';
}

export class AuthStore {
  failedLoginCount = 0;
  private readonly tokens = new Set<Token>();

  constructor(private readonly getTime: () => number) {
    this.createToken(OWNER, 'long_lived_access_token', 'Development', ADMIN_TOKEN);
    this.createToken(MEMBER, 'long_lived_access_token', 'Development', NON_ADMIN_TOKEN);
  }

  listTokens(): Token[] {
    return [...this.tokens];
  }

  findToken(accessToken: unknown): Token | undefined {
    return this.listTokens().find((token) => token.accessToken === accessToken);
  }

  createToken(user: User, type: Token['type'], client: string, accessToken?: string): Token {
    const id = createHexId();
    const token: Token = {
      id,
      user,
      type,
      client,
      accessToken: accessToken ?? createJsonWebToken(id),
      refreshToken: createHexId(64),
      createdAt: this.getTime(),
      revocationListeners: new Set(),
    };
    this.tokens.add(token);
    return token;
  }

  /** Revokes the token whose `field` equals `tokenText`, if any. */
  revokeToken(field: 'accessToken' | 'refreshToken', tokenText: string | null): void {
    const token = this.listTokens().find((candidate) => candidate[field] === tokenText);
    if (!token) return;
    this.tokens.delete(token);
    for (const listener of token.revocationListeners) listener();
  }
}

/** As on the hub, the issuer is the ID of the refresh token. The signature is random. */
function createJsonWebToken(tokenId: string): string {
  const parts = [
    JSON.stringify({ alg: 'HS256', typ: 'JWT' }),
    JSON.stringify({ iss: tokenId }),
    createHexId(),
  ];
  return parts.map((part) => Buffer.from(part).toString('base64url')).join('.');
}
