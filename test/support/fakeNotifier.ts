import { createEmitter } from '../../src/libs/utils/emitter';
import {
  answerPermissionRequest,
  openExternalDestination,
  type FakeDevice,
} from '../../dev/fakes/fakeDevice';
import { removeById, upsertById } from '../../src/domain/records';
import type { Clock } from '../../src/services/clock.service';
import type {
  LocalNotification,
  NotificationEvent,
  Notifier,
} from '../../src/services/notifier.service';

export interface FakeNotifier extends Notifier {
  pressNotification(notification: LocalNotification): void;
  pressSkipAction(notification: LocalNotification): Promise<void>;
}

/** Records notifications on `device`, and delivers each when `clock` reaches its time. */
export function createFakeNotifier(device: FakeDevice, clock: Clock): FakeNotifier {
  const presses = createEmitter<NotificationEvent>({ isBuffered: true });
  let skipActionHandler: ((event: NotificationEvent) => Promise<void>) | null = null;

  function removeNotification(id: string): void {
    device.setState(state => ({
      scheduledNotifications: removeById(state.scheduledNotifications, id),
      deliveredNotifications: removeById(state.deliveredNotifications, id),
    }));
  }

  function deliverNotification(notification: LocalNotification): void {
    removeNotification(notification.id);
    const { notificationPermission, deliveredNotifications } = device.getState();
    if (notificationPermission === 'granted') {
      device.setState({ deliveredNotifications: [...deliveredNotifications, notification] });
    }
  }

  clock.onTick(() => {
    const { scheduledNotifications } = device.getState();
    scheduledNotifications
      .filter(({ atMs }) => atMs <= clock.getNowMs())
      .forEach(deliverNotification);
  });

  return {
    getPermission: async () => device.getState().notificationPermission,
    requestPermission: async () => answerPermissionRequest(device, 'notificationPermission'),
    openNotificationSettings: () => openExternalDestination(device, 'notificationSettings'),
    async schedule(atMs, notification) {
      if (atMs <= clock.getNowMs()) {
        throw new RangeError(`atMs must be later than ${clock.getNowMs()}, received ${atMs}`);
      }
      device.setState(state => ({
        scheduledNotifications: upsertById(state.scheduledNotifications, { ...notification, atMs }),
      }));
    },
    displayNotification: async notification => deliverNotification(notification),
    cancel: async id => removeNotification(id),
    listScheduledIds: async () => device.getState().scheduledNotifications.map(({ id }) => id),
    listDeliveredIds: async () => device.getState().deliveredNotifications.map(({ id }) => id),
    onOpen: presses.subscribe,
    setSkipActionHandler(handler) {
      skipActionHandler = handler;
    },
    pressNotification({ id, holdId }) {
      removeNotification(id);
      presses.emit({ notificationId: id, holdId });
    },
    async pressSkipAction({ id, holdId }) {
      await skipActionHandler?.({ notificationId: id, holdId });
    },
  };
}
