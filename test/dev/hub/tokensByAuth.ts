import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';

/** The token for each `auth` value of a recorded exchange. `none` has no token. */
export const TOKENS_BY_AUTH: Record<string, string> = {
  admin: ADMIN_TOKEN,
  non_admin: NON_ADMIN_TOKEN,
  invalid: 'invalid-token',
};
