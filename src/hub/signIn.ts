import { z } from 'zod';

import { ConnectError } from './ConnectError';
import type { Login } from './connectionInput';
import { type AuthProvider, fetchAuthProviders } from './discovery';
import { HubError, isBlockedByProxy } from './HubError';
import {
  assertSuccessStatus,
  type HubAddress,
  type HubEndpoint,
  parseResponse,
  sendHubRequest,
} from './hubHttp';
import { openHubSocket } from './hubSocket';

/** The hub fetches nothing when the client ID and the redirect URI have the same origin. */
const CLIENT_ID = 'http://localhost/vitalume';

/** The providers whose form has a user name and a password. */
const PASSWORD_PROVIDER_TYPES = ['homeassistant', 'command_line'];

/** The lifespan of the tokens that the hub's profile page creates. */
const TOKEN_LIFESPAN_DAYS = 3650;

/** A login flow that is waiting for an authenticator code, or has ended successfully. */
export type LoginStep =
  { type: 'codeRequired'; flowId: string } | { type: 'authorized'; authorizationCode: string };

const formSchema = z.object({
  type: z.literal('form'),
  flow_id: z.string(),
  step_id: z.string(),
  errors: z.object({ base: z.string().optional() }).nullable(),
  /** Each option of a field is a pair of ID and name. */
  data_schema: z.array(z.object({ options: z.array(z.array(z.string())).optional() })),
});

const flowResultSchema = z.discriminatedUnion('type', [
  formSchema,
  z.object({ type: z.literal('create_entry'), result: z.string() }),
  z.object({ type: z.literal('abort'), reason: z.string() }),
]);

const flowErrorSchema = z.object({ message: z.string() });
const sessionSchema = z.object({ access_token: z.string(), refresh_token: z.string() });

function selectMfaModule({ data_schema: fields }: z.infer<typeof formSchema>): string | undefined {
  const moduleIds = fields[0]?.options?.map(([moduleId]) => moduleId) ?? [];
  return moduleIds.includes('totp') ? 'totp' : moduleIds[0];
}

async function submitFlowInput(
  address: HubAddress,
  flowId: string,
  input: object,
  signal?: AbortSignal,
): Promise<LoginStep> {
  const response = await sendHubRequest(address, {
    method: 'POST',
    path: `/auth/login_flow/${encodeURIComponent(flowId)}`,
    body: { client_id: CLIENT_ID, ...input },
    signal,
  });
  const message = flowErrorSchema.safeParse(response.body).data?.message;
  if (message?.startsWith('Login blocked')) throw new ConnectError('loginBlocked');
  if (message === 'Invalid flow specified' || message === 'IP address changed') {
    throw new ConnectError('loginExpired');
  }

  const result = parseResponse(response, flowResultSchema);
  if (result.type === 'create_entry') {
    return { type: 'authorized', authorizationCode: result.result };
  }
  if (result.type === 'abort') {
    if (result.reason === 'too_many_retry') throw new ConnectError('tooManyCodes');
    if (result.reason === 'login_expired') throw new ConnectError('loginExpired');
    throw new HubError('rejected', response.status);
  }

  if (result.errors?.base) {
    throw new ConnectError(result.step_id === 'mfa' ? 'codeRejected' : 'loginRejected');
  }
  if (result.step_id === 'mfa') return { type: 'codeRequired', flowId };
  if (result.step_id !== 'select_mfa_module') throw new ConnectError('signInUnavailable');
  const selection = { multi_factor_auth_module: selectMfaModule(result) };
  return submitFlowInput(address, flowId, selection, signal);
}

async function findPasswordProvider(
  address: HubAddress,
  signal?: AbortSignal,
): Promise<AuthProvider | undefined> {
  try {
    const providers = await fetchAuthProviders(address, signal);
    return providers.find(({ type }) => PASSWORD_PROVIDER_TYPES.includes(type));
  } catch (error) {
    if (isBlockedByProxy(error)) return undefined;
    throw error;
  }
}

/** Starts a login flow with `login`. Rejects with `ConnectError` or `HubError`. */
export async function submitPassword(
  address: HubAddress,
  login: Login,
  signal?: AbortSignal,
): Promise<LoginStep> {
  const provider = await findPasswordProvider(address, signal);
  if (!provider) throw new ConnectError('signInUnavailable');

  const response = await sendHubRequest(address, {
    method: 'POST',
    path: '/auth/login_flow',
    body: { client_id: CLIENT_ID, redirect_uri: CLIENT_ID, handler: [provider.type, provider.id] },
    signal,
  });
  return submitFlowInput(address, parseResponse(response, formSchema).flow_id, login, signal);
}

/** Only after `codeRejected` does the flow accept another code. */
export function submitCode(
  address: HubAddress,
  flowId: string,
  code: string,
  signal?: AbortSignal,
): Promise<LoginStep> {
  return submitFlowInput(address, flowId, { code }, signal);
}

/** The short-lived login that a completed flow gives. */
interface LoginSession {
  /** Holds the short-lived token. */
  endpoint: HubEndpoint;
  /** Creates a long-lived token. The hub refuses a `tokenName` that the user already has. */
  createToken: (tokenName: string) => Promise<string>;
  /** Ends the login, also after `signal` has aborted. The long-lived token stays valid. */
  revokeSession: () => Promise<void>;
}

export async function openLoginSession(
  address: HubAddress,
  authorizationCode: string,
  signal?: AbortSignal,
): Promise<LoginSession> {
  const grant = { grant_type: 'authorization_code', code: authorizationCode, client_id: CLIENT_ID };
  const response = await sendHubRequest(address, {
    method: 'POST',
    path: '/auth/token',
    form: grant,
    signal,
  });
  const session = parseResponse(response, sessionSchema);
  const endpoint = { ...address, token: session.access_token };

  return {
    endpoint,

    async createToken(tokenName) {
      const socket = await openHubSocket(endpoint, signal);
      const command = {
        type: 'auth/long_lived_access_token',
        client_name: tokenName,
        lifespan: TOKEN_LIFESPAN_DAYS,
      };
      return socket.sendCommand(command, z.string()).finally(() => socket.close());
    },

    async revokeSession() {
      const form = { token: session.refresh_token };
      assertSuccessStatus(
        await sendHubRequest(address, { method: 'POST', path: '/auth/revoke', form }),
      );
    },
  };
}
