import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationPermission, PowerRestriction } from '@/runtime/Services';
import { isAwaitingRun } from '@/sync/status';

import { usePreference } from './preferences';
import { useRuntime, useSyncContext } from './runtime';
import { useSyncStatusValue } from './syncStatus';

/** Queries a system setting, and again when the user returns from where it can be changed. */
function useSystemSetting<Value>(
  name: string,
  readValue: () => Promise<Value>,
): UseQueryResult<Value> {
  const { appState, contextId } = useSyncContext();
  const query = useQuery({ queryKey: [contextId, name], queryFn: readValue, staleTime: 0 });
  const { refetch } = query;
  useEffect(
    () =>
      appState.subscribeToChanges(() => {
        if (appState.isInForeground()) void refetch({ cancelRefetch: false });
      }),
    [appState, refetch],
  );
  return query;
}

/** `unsupported` means that this phone's health store has no background reads to grant. */
type BackgroundAccess = 'granted' | 'denied' | 'unsupported';

interface BackgroundSync {
  isEnabled: boolean;
  /** Undefined until it has been read, and while the health store is unavailable. */
  access: BackgroundAccess | undefined;
  /** Enabling also requests background access. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useBackgroundSync(): BackgroundSync {
  const { preferenceStore } = useRuntime();
  const { healthStore } = useSyncContext();
  const { data: access, refetch } = useSystemSetting<BackgroundAccess>(
    'backgroundAccess',
    async () => {
      if (!healthStore.supportsBackgroundAccess()) return 'unsupported';
      return (await healthStore.hasBackgroundAccess()) ? 'granted' : 'denied';
    },
  );

  return {
    isEnabled: usePreference('backgroundEnabled'),
    access,
    async setEnabled(backgroundEnabled) {
      if (backgroundEnabled) {
        await healthStore.requestAccess({ includesBackground: true });
        await refetch();
      }
      await preferenceStore.commitChange(() => ({ backgroundEnabled }));
    },
  };
}

interface PowerRestrictionState {
  /** Undefined until they have been read. */
  activeRestrictions: PowerRestriction[] | undefined;
  openSettings: (restriction: PowerRestriction) => Promise<void>;
}

export function usePowerRestrictions(): PowerRestrictionState {
  const { powerRestrictions } = useRuntime().services;
  const { data: activeRestrictions } = useSystemSetting('powerRestrictions', () =>
    powerRestrictions.getActiveRestrictions(),
  );
  return {
    activeRestrictions,
    openSettings: (restriction) => powerRestrictions.openSettings(restriction),
  };
}

interface StoppedNotificationSetting {
  /** Whether the user wants the notification. */
  isEnabled: boolean;
  /** Whether it is enabled, but the system does not permit it. */
  isBlocked: boolean;
  /** Requests the permission. The choice is saved also when the user refuses it. */
  enableNotification: () => Promise<NotificationPermission>;
  disableNotification: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export function useStoppedNotification(): StoppedNotificationSetting {
  const { preferenceStore, services } = useRuntime();
  const { notifier } = services;
  const isEnabled = usePreference('stoppedNotificationEnabled');
  const { data: permission = 'granted', refetch } = useSystemSetting('notificationPermission', () =>
    notifier.getPermission(),
  );

  function saveChoice(stoppedNotificationEnabled: boolean): Promise<void> {
    return preferenceStore.commitChange(() => ({
      stoppedNotificationEnabled,
      hasOfferedNotification: true,
    }));
  }

  return {
    isEnabled,
    isBlocked: isEnabled && permission !== 'granted',
    async enableNotification() {
      const newPermission = await notifier.requestPermission();
      await refetch();
      await saveChoice(true);
      return newPermission;
    },
    disableNotification: () => saveChoice(false),
    openSettings: () => notifier.openSettings(),
  };
}

/** The offer follows the first confirmed push, and yields to a status that needs the user. */
export function useIsNotificationOffered(): boolean {
  const { mode } = useSyncContext();
  const hasChosen = usePreference('hasOfferedNotification');
  const isPushConfirmed = useSyncStatusValue(
    (status) =>
      (status.code === 'upToDate' || isAwaitingRun(status)) &&
      Object.values(status.pushStatuses).includes('sent'),
  );
  return mode === 'connected' && isPushConfirmed && !hasChosen;
}
