import { z } from 'zod';

import { RequestError } from '../errors';
import { createHexId } from '../formats';
import { type AuthStore, type User, USERS } from './AuthStore';

interface LoginFlow {
  id: string;
  clientId: string;
  /** Set when the password was accepted and the flow waits for a code. */
  user: User | null;
  invalidCodeCount: number;
  isExpired: boolean;
}

const HANDLER = ['homeassistant', null];
const MAX_INVALID_CODE_COUNT = 5;
const MFA_PLACEHOLDERS = { mfa_module_name: 'Authenticator app', mfa_module_id: 'totp' };

const MALFORMED_INPUT = { error: () => 'User input malformed' };
const passwordInputSchema = z.strictObject({ username: z.string(), password: z.string() });
const codeInputSchema = z.strictObject({ code: z.string() });

/** The logins in progress. `startFlow` and `continueFlow` return the next step as the hub sends it. */
export class LoginFlows {
  private readonly flowsById = new Map<string, LoginFlow>();
  private readonly grantsByCode = new Map<string, { clientId: string; user: User }>();

  constructor(private readonly authStore: AuthStore) {}

  startFlow(clientId: string): object {
    const flow = { id: createHexId(), clientId, user: null, invalidCodeCount: 0, isExpired: false };
    this.flowsById.set(flow.id, flow);
    return createFormStep(flow);
  }

  /** Throws `RequestError` or `ZodError`. */
  continueFlow(flowId: string, input: unknown): object {
    const flow = this.getFlow(flowId);
    return flow.user ? this.checkCode(flow, flow.user, input) : this.checkPassword(flow, input);
  }

  cancelFlow(flowId: string): void {
    this.flowsById.delete(this.getFlow(flowId).id);
  }

  /** Returns the user of an authorization code, which is valid once and for one client. */
  redeemCode(code: string, clientId: string): User | null {
    const grant = this.grantsByCode.get(code);
    if (grant?.clientId !== clientId) return null;
    this.grantsByCode.delete(code);
    return grant.user;
  }

  expireFlows(): void {
    for (const flow of this.flowsById.values()) flow.isExpired = true;
  }

  clearFlows(): void {
    this.flowsById.clear();
    this.grantsByCode.clear();
  }

  private getFlow(flowId: string): LoginFlow {
    const flow = this.flowsById.get(flowId);
    if (!flow) throw new RequestError(404, 'Invalid flow specified');
    return flow;
  }

  private checkPassword(flow: LoginFlow, input: unknown): object {
    const { username, password } = passwordInputSchema.parse(input, MALFORMED_INPUT);
    const user = USERS.find((candidate) => candidate.username === username.trim().toLowerCase());
    if (user?.password !== password) return this.rejectInput(flow, 'invalid_auth');
    if (user.code === undefined) return this.completeFlow(flow, user);
    flow.user = user;
    return createFormStep(flow);
  }

  private checkCode(flow: LoginFlow, user: User, input: unknown): object {
    const { code } = codeInputSchema.parse(input, MALFORMED_INPUT);
    if (flow.isExpired) return this.abortFlow(flow, 'login_expired');
    if (code === user.code) return this.completeFlow(flow, user);
    flow.invalidCodeCount += 1;
    return flow.invalidCodeCount < MAX_INVALID_CODE_COUNT
      ? this.rejectInput(flow, 'invalid_code')
      : this.abortFlow(flow, 'too_many_retry');
  }

  private rejectInput(flow: LoginFlow, errorCode: string): object {
    this.authStore.failedLoginCount += 1;
    return createFormStep(flow, { base: errorCode });
  }

  private abortFlow({ id }: LoginFlow, reason: string): object {
    this.flowsById.delete(id);
    return { type: 'abort', flow_id: id, handler: HANDLER, reason, description_placeholders: null };
  }

  private completeFlow({ id, clientId }: LoginFlow, user: User): object {
    this.flowsById.delete(id);
    if (user.role === 'deactivated') {
      throw new RequestError(403, 'Login blocked: User is not active');
    }
    const code = createHexId();
    this.grantsByCode.set(code, { clientId, user });
    return {
      type: 'create_entry',
      flow_id: id,
      handler: HANDLER,
      description: null,
      description_placeholders: null,
      result: code,
    };
  }
}

function createFormStep({ id, user }: LoginFlow, errors: object = {}): object {
  const fieldNames = user ? ['code'] : ['username', 'password'];
  return {
    type: 'form',
    flow_id: id,
    handler: HANDLER,
    data_schema: fieldNames.map((name) => ({ type: 'string', name, required: true })),
    errors,
    description_placeholders: user ? MFA_PLACEHOLDERS : null,
    last_step: null,
    preview: null,
    step_id: user ? 'mfa' : 'init',
  };
}
