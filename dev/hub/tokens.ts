export const ADMIN_TOKEN = 'dev-admin-token';

/** Reads states and registers a device, but cannot set a state. */
export const NON_ADMIN_TOKEN = 'dev-non-admin-token';

/** The user of `ADMIN_TOKEN`. */
export const ADMIN_LOGIN = { username: 'admin', password: 'dev-admin-password' };

/** The user of `NON_ADMIN_TOKEN`. */
export const NON_ADMIN_LOGIN = { username: 'member', password: 'dev-member-password' };

/** An administrator with an authenticator app. */
export const MFA_LOGIN = { username: 'mfa', password: 'dev-mfa-password', code: '100486' };

/** The hub accepts this password and then blocks the login. */
export const DEACTIVATED_LOGIN = { username: 'former', password: 'dev-former-password' };
