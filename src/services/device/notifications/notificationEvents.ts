import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { createEmitter } from '../../../libs/utils/emitter';
import type { NotificationEvent, Notifier } from '../../notifier.service';
import { OPEN_ACTION_ID, SKIP_ACTION_ID } from './notificationChannels';

/** Returns null for the notification of the iOS share extension, which has no hold. */
export function parseEvent({ id, data }: Notification): NotificationEvent | null {
  const holdId = data?.holdId;
  return id !== undefined && typeof holdId === 'string' ? { notificationId: id, holdId } : null;
}

export function listenForEvents(): Pick<Notifier, 'onOpen' | 'setSkipActionHandler'> {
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
