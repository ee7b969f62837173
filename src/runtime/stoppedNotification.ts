import { createSerialQueue } from '@/scheduling/serialQueue';
import {
  combineStopFunctions,
  type StopFunction,
  subscribeToField,
} from '@/scheduling/subscriptions';
import { DAY_MS } from '@/time/durations';

import type { ActiveContext, ContextManager } from './contextManager';
import type { RuntimeDependencies } from './runtimeStores';

/** One ID serves both causes, so the user never has two notifications for one interruption. */
const NOTIFICATION_ID = 'syncStopped';

/** The time without a complete run after which the notification appears. */
const NOTIFICATION_DELAY_MS = DAY_MS;

type Cause = 'noRecentSync' | 'tokenRejected';

/** `keep` leaves a pending or delivered notification as it is. */
type Update = 'keep' | 'cancel' | { cause: Cause; deliveryTime: number };

/** An `other` event, such as a launch, never repeats a notification that is already due. */
type UpdateEvent = 'settingChange' | 'pauseChange' | 'other';

function getUpdate(
  { preferenceStore, connectionStore, clock }: RuntimeDependencies,
  context: ActiveContext,
  event: UpdateEvent,
): Update {
  const isEnabled = preferenceStore.getState().stoppedNotificationEnabled;
  if (!isEnabled || !connectionStore.getState().connection) return 'cancel';
  // The hub receives nothing during demo mode or an unfinished setup.
  if (context.mode !== 'connected') return 'keep';
  const { syncedMetrics, pausedMetrics } = context.selectionStore.getState();
  if (syncedMetrics.length === 0 && pausedMetrics.length === 0) return 'cancel';

  const now = clock.getTime();
  const { pauseCode, lastSyncAt } = context.statusStore.getState();
  if (pauseCode === 'unauthorized') {
    return event === 'other' ? 'keep' : { cause: 'tokenRejected', deliveryTime: now };
  }
  if (lastSyncAt !== null && lastSyncAt <= now && now < lastSyncAt + NOTIFICATION_DELAY_MS) {
    return { cause: 'noRecentSync', deliveryTime: lastSyncAt + NOTIFICATION_DELAY_MS };
  }
  if (event !== 'settingChange') return 'keep';
  return { cause: 'noRecentSync', deliveryTime: now + NOTIFICATION_DELAY_MS };
}

async function applyUpdate(
  { notifier, localizerStore }: RuntimeDependencies,
  update: Update,
): Promise<void> {
  if (update === 'keep') return;
  // Scheduling alone would not remove a delivered notification whose cause has ended.
  await notifier.cancelNotification(NOTIFICATION_ID);
  if (update === 'cancel') return;

  const { translate } = localizerStore.getState();
  await notifier.scheduleNotification({
    id: NOTIFICATION_ID,
    title: translate(`background.notification.${update.cause}.title`),
    body: translate(`background.notification.${update.cause}.body`),
    channelName: translate('background.notification.channelName'),
    deliveryTime: update.deliveryTime,
  });
}

/**
 * Keeps a local notification scheduled for 24 hours after the last complete run, so that it appears
 * even if the app never runs again. A rejected token delivers it immediately.
 */
export function startStoppedNotification(
  dependencies: RuntimeDependencies,
  { contextStore }: ContextManager,
): void {
  const { preferenceStore, localizerStore, backgroundScheduler, diagnostics } = dependencies;
  const enqueueTask = createSerialQueue();
  let unsubscribeFromContext: StopFunction | undefined;

  function updateNotification(context: ActiveContext, event: UpdateEvent): void {
    const update = getUpdate(dependencies, context, event);
    backgroundScheduler
      .runProtected(() => enqueueTask(() => applyUpdate(dependencies, update)))
      .catch((error: unknown) => diagnostics.reportError(error, 'updateStoppedNotification'));
  }

  subscribeToField(contextStore, 'context', () => {
    unsubscribeFromContext?.();
    const { context } = contextStore.getState();
    if (!context) return;

    const createListener = (event: UpdateEvent) => () => updateNotification(context, event);
    unsubscribeFromContext = combineStopFunctions([
      subscribeToField(
        preferenceStore,
        'stoppedNotificationEnabled',
        createListener('settingChange'),
      ),
      subscribeToField(context.statusStore, 'pauseCode', createListener('pauseChange')),
      subscribeToField(context.statusStore, 'lastSyncAt', createListener('other')),
      subscribeToField(context.selectionStore, 'syncedMetrics', createListener('other')),
      localizerStore.subscribe(createListener('other')),
    ]);
    updateNotification(context, 'other');
  });
}
