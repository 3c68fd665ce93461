import type { AppData } from '../appData';
import { getReminderId } from '../hold/cooldown';
import type { Hold } from '../hold/hold';
import { isActiveHold, listHoldsByStatus } from '../hold/holdStatus';
import type { Settings } from '../settings/settings';

/** Android's limit of pending notifications. The limit on iOS is 64. */
const MAX_SCHEDULED_REMINDERS = 50;
export const QUIET_HOURS_START = 22;
export const QUIET_HOURS_END = 8;

interface NotificationPlan {
  holdsToSchedule: Hold[];
  /** Every other scheduled or delivered notification is stale. */
  validScheduledIds: Set<string>;
  validDeliveredIds: Set<string>;
}

export function getPriceDropNotificationId(hold: Hold): string {
  return `price-drop:${hold.id}:${hold.extensionsUsed}`;
}

export function isInQuietHours(timeMs: number, settings: Settings): boolean {
  const hour = new Date(timeMs).getHours();
  return settings.quietHoursEnabled && (hour >= QUIET_HOURS_START || hour < QUIET_HOURS_END);
}

/** `scheduledIds` are the notifications that the platform has not delivered yet. */
export function planNotifications(
  { holds, settings }: AppData,
  scheduledIds: string[],
): NotificationPlan {
  const activeHolds = holds.filter(isActiveHold);
  const holdsWithReminder = settings.notifyOnEnd ? activeHolds : [];
  const readyIds = listHoldsByStatus(holdsWithReminder, 'ready').map(getReminderId);
  // An inexact alarm can be late, so a ready hold keeps its pending reminder.
  const overdueIds = readyIds.filter(id => scheduledIds.includes(id));
  const availableCount = Math.max(0, MAX_SCHEDULED_REMINDERS - overdueIds.length);
  const holdsToSchedule = listHoldsByStatus(holdsWithReminder, 'waiting').slice(0, availableCount);
  return {
    holdsToSchedule,
    validScheduledIds: new Set([...overdueIds, ...holdsToSchedule.map(getReminderId)]),
    validDeliveredIds: new Set([...readyIds, ...activeHolds.map(getPriceDropNotificationId)]),
  };
}
