/** The part of `GET /api/config` that the fake hub serves. */
export const HUB_CONFIG = {
  location_name: 'Home',
  time_zone: 'Europe/Berlin',
  version: '2026.9.2',
};
