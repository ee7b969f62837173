import { METRIC_KEYS } from '@/metrics/catalog';

const SETTINGS_PAGES = [
  'hub',
  'automations',
  'history',
  'watch',
  'shortcuts',
  'units',
  'language',
  'appearance',
  'about',
];

/** Omits the onboarding routes, so that no link skips the disclaimer or opens the token form. */
const ALLOWED_PATHS = new Set([
  '/',
  '/metrics',
  '/bindings',
  '/log',
  '/sync-check',
  '/paywall',
  '/privacy',
  '/terms',
  '/settings',
  ...SETTINGS_PAGES.map((page) => `/settings/${page}`),
  ...METRIC_KEYS.map((key) => `/metric/${key}`),
]);

const APP_SCHEME_PREFIX = /^vitalume:/i;
const QUERY_AND_FRAGMENT = /[?#].*/s;

interface DeepLink {
  /** The whole URL. */
  path: string;
  /** Whether the link launched the app. */
  initial: boolean;
}

/**
 * Returns the route for a link from outside the app, without its parameters. Any other link, such
 * as expo-dev-client's, which native code handles, launches the app normally or is ignored (null).
 */
export function resolveDeepLink({ path, initial }: DeepLink): string | null {
  const segments = path.replace(APP_SCHEME_PREFIX, '').replace(QUERY_AND_FRAGMENT, '').split('/');
  const routePath = `/${segments.filter((segment) => segment !== '').join('/')}`;
  if (ALLOWED_PATHS.has(routePath)) return routePath;
  return initial ? '/' : null;
}
