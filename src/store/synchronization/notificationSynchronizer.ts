import type { Hold } from '../../domain/hold/hold';
import { planNotifications } from '../../domain/notification/notificationPlan';
import { buildReminderNotification } from '../notificationContent';
import type { StoreContext } from '../storeContext';
import type { Synchronizer } from './synchronizer';

export function createNotificationSynchronizer(context: StoreContext): Synchronizer {
  const { services, getData, refreshStatuses } = context;
  const { notifier } = services;
  const scheduledContentById = new Map<string, string>();

  async function scheduleReminder(hold: Hold, scheduledIds: string[]): Promise<void> {
    const notification = buildReminderNotification(hold, getData().settings, services);
    const content = JSON.stringify(notification);
    const isCurrent =
      scheduledIds.includes(notification.id) &&
      scheduledContentById.get(notification.id) === content;
    if (!isCurrent) {
      await notifier.schedule(hold.endsAt, notification);
      scheduledContentById.set(notification.id, content);
    }
  }

  return {
    async synchronize() {
      const [scheduledIds, deliveredIds] = await Promise.all([
        notifier.listScheduledIds(),
        notifier.listDeliveredIds(),
      ]);
      // A reminder that was delivered a moment ago must find its hold ready.
      await refreshStatuses();
      const plan = planNotifications(getData(), scheduledIds);
      const staleIds = [
        ...scheduledIds.filter(id => !plan.validScheduledIds.has(id)),
        ...deliveredIds.filter(id => !plan.validDeliveredIds.has(id)),
      ];
      staleIds.forEach(id => scheduledContentById.delete(id));
      await Promise.allSettled(staleIds.map(id => notifier.cancel(id)));
      await Promise.allSettled(
        plan.holdsToSchedule.map(hold => scheduleReminder(hold, scheduledIds)),
      );
    },
    clearCache: () => scheduledContentById.clear(),
  };
}
