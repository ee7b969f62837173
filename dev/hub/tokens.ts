export const ADMIN_TOKEN = 'dev-admin-token';

/** Passes `GET /api/` and reads states, but cannot set one. */
export const NON_ADMIN_TOKEN = 'dev-non-admin-token';
