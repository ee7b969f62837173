import type { Localizer } from '@/i18n/localizer';
import type { SyncContext } from '@/sync/syncContext';

/** The state of the app for one command, catalog or watch snapshot. */
export interface CommandContext extends SyncContext {
  /** False until setup is complete or demo mode is on. The health store is not read before that. */
  canSync: boolean;
  isDemo: boolean;
  /** The user's entitlement. Unlike `isAllowed`, it also applies in demo mode. */
  isPro: boolean;
  /** In the language of the receiver, which for Siri is not the app's. */
  localizer: Localizer;
}
