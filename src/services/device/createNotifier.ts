import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { SECOND_MS } from '../../domain/time/duration';
import type { Notifier } from '../notifier.service';
import { buildNotification } from './notifications/buildNotification';
import { registerChannelsAndCategories } from './notifications/notificationChannels';
import { listenForEvents, parseEvent } from './notifications/notificationEvents';
import { getPermission, requestPermission } from './notifications/notificationPermission';

export function createNotifier(): Notifier {
  const registration = registerChannelsAndCategories();

  return {
    ...listenForEvents(),
    getPermission,
    requestPermission,
    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async schedule(atMs, notification) {
      await registration;
      await notifee.createTriggerNotification(buildNotification(notification, atMs), {
        type: TriggerType.TIMESTAMP,
        // iOS truncates to whole seconds, which would deliver before the hold is ready.
        timestamp: Math.ceil(atMs / SECOND_MS) * SECOND_MS,
        // An exact alarm needs a permission that Android 14 denies to new installs.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    async displayNotification(notification) {
      await registration;
      await notifee.displayNotification(buildNotification(notification, Date.now()));
    },
    cancel: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    async listDeliveredIds() {
      const delivered = await notifee.getDisplayedNotifications();
      return delivered.flatMap(
        ({ notification }) => parseEvent(notification)?.notificationId ?? [],
      );
    },
  };
}
