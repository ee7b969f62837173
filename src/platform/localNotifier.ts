import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@/runtime/Services';

import { showSystemPrompt } from './appStateMonitor';

const CHANNEL_ID = 'sync';

// Without a handler, a notification that is due while the app is open would be dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export const localNotifier: Notifier = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () =>
    toPermission(await showSystemPrompt(() => Notifications.requestPermissionsAsync())),

  async scheduleNotification({ id, title, body, channelName, deliveryTime }) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval that is not positive.
        seconds: Math.max(1, Math.ceil((deliveryTime - Date.now()) / 1000)),
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  openSettings: () => Linking.openSettings(),
};
