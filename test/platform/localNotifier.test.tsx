import * as Notifications from 'expo-notifications';

import { localNotifier } from '@/platform/localNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.parse('2027-01-08T12:00Z');

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expected, response) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await localNotifier.getPermission()).toBe(expected);
});

it.each([
  ['2027-01-09T12:00Z', 86_400],
  ['2027-01-08T11:00Z', 1],
])('schedules a notification for %s in %d seconds', async (isoTime, seconds) => {
  await localNotifier.scheduleNotification({
    id: 'stopped',
    title: 'Title',
    body: 'Body',
    channelName: 'Channel',
    deliveryTime: Date.parse(isoTime),
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'stopped',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'timeInterval', seconds, channelId: 'sync' },
  });
});
