import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { SECOND_MS } from '../../domain/time/duration';
import { i18n } from '../../libs/i18n/i18n';
import { LIGHT_COLORS } from '../../libs/theme/colors';
import type { LocalNotification, NotificationEvent, Notifier } from '../notifier.service';
import type { PermissionStatus } from '../permissionStatus';
import { createEmitter } from '../../libs/utils/emitter';

/** Notifee launches the main activity only for a press action with this id. */
const OPEN_ACTION_ID = 'default';
const SKIP_ACTION_ID = 'skip';
const REMINDER_CHANNEL_IDS = ['cooldownEnd', 'cooldownEndSilent'] as const;
const CHANNEL_IDS = [...REMINDER_CHANNEL_IDS, 'priceDrop', 'priceDropSilent'] as const;

const PERMISSION_PROMPT_API_LEVEL = 33;
const PERMISSION_REQUESTED_KEY = 'wasPermissionRequested';
const permissionStorage = createAsyncStorage('wantwait-notifier');

/** Android reports DENIED before the first request too. */
async function isAndroidPromptPending(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= PERMISSION_PROMPT_API_LEVEL &&
    (await permissionStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
  );
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
  }
  const channels = await Promise.all(REMINDER_CHANNEL_IDS.map(id => notifee.getChannel(id)));
  return channels.some(channel => channel?.blocked) ? 'denied' : 'granted';
}

function getAlertOptions(isSilent: boolean): { importance: AndroidImportance; sound?: string } {
  return isSilent
    ? { importance: AndroidImportance.LOW }
    : { importance: AndroidImportance.DEFAULT, sound: 'default' };
}

async function registerChannelsAndCategories(): Promise<void> {
  await notifee.createChannels(
    CHANNEL_IDS.map(id => {
      const isSilent = id.endsWith('Silent');
      const name = i18n.t(`notifications:channels.${id}`);
      return { id, name, vibration: !isSilent, ...getAlertOptions(isSilent) };
    }),
  );
  await notifee.setNotificationCategories([
    {
      id: 'cooldownEnd',
      actions: [{ id: SKIP_ACTION_ID, title: i18n.t('notifications:skipAction') }],
    },
  ]);
}

/** Notifee parses Android notification text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildNotification(notification: LocalNotification, deliveryMs: number): Notification {
  const { id, holdId, kind, isSilent } = notification;
  const body = escapeText(notification.body);
  const skipAction = {
    title: i18n.t('notifications:skipAction'),
    pressAction: { id: SKIP_ACTION_ID },
  };
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { holdId, deliveryKey: `${id}@${deliveryMs}` },
    android: {
      channelId: isSilent ? `${kind}Silent` : kind,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      pressAction: { id: OPEN_ACTION_ID },
      actions: kind === 'cooldownEnd' ? [skipAction] : [],
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      // Android 7 has no channels, and reads these options from the notification.
      defaults: [isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
      ...getAlertOptions(isSilent),
    },
    ios: { categoryId: kind, ...(!isSilent && { sound: 'default' }) },
  };
}

/** Returns null for the notification of the iOS share extension, which has no hold. */
function parseEvent({ id, data }: Notification): NotificationEvent | null {
  const holdId = data?.holdId;
  return id !== undefined && typeof holdId === 'string' ? { notificationId: id, holdId } : null;
}

function listenForEvents(): Pick<Notifier, 'onOpen' | 'setSkipActionHandler'> {
  const openEvents = createEmitter<NotificationEvent>({ isBuffered: true });
  // A cold-start tap can arrive both as an event and as the initial notification.
  const openedDeliveryKeys = new Set<unknown>();
  let handleSkipAction: ((event: NotificationEvent) => Promise<void>) | undefined;

  function handleOpen(notification: Notification): void {
    const event = parseEvent(notification);
    const deliveryKey = notification.data?.deliveryKey;
    if (event && !openedDeliveryKeys.has(deliveryKey)) {
      openedDeliveryKeys.add(deliveryKey);
      openEvents.emit(event);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const { notification = {}, pressAction } = detail;
    const event = parseEvent(notification);
    if (type === EventType.PRESS) {
      handleOpen(notification);
    } else if (event && type === EventType.ACTION_PRESS && pressAction?.id === SKIP_ACTION_ID) {
      await handleSkipAction?.(event);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => {
    // pressAction is absent when Android's Recents screen replays the intent of an earlier tap.
    if (initial?.pressAction?.id === OPEN_ACTION_ID) {
      handleOpen(initial.notification);
    }
  });

  return {
    onOpen: openEvents.subscribe,
    setSkipActionHandler(handler) {
      handleSkipAction = handler;
    },
  };
}

export function createNotifier(): Notifier {
  const registration = registerChannelsAndCategories();

  return {
    ...listenForEvents(),
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await permissionStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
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
