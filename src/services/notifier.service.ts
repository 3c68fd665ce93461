import type { PermissionStatus } from './permissionStatus';
import type { Unsubscribe } from './unsubscribe';

export interface LocalNotification {
  id: string;
  holdId: string;
  /** A `cooldownEnd` notification has the "Skip it" action. */
  kind: 'cooldownEnd' | 'priceDrop';
  title: string;
  body: string;
  isSilent: boolean;
}

export interface NotificationEvent {
  notificationId: string;
  holdId: string;
}

export interface Notifier {
  /** Reads the permission without asking for it. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openNotificationSettings(): Promise<void>;
  /** Replaces a scheduled notification with the same id. Rejects unless `atMs` is in the future. */
  schedule(atMs: number, notification: LocalNotification): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or delivered. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  listDeliveredIds(): Promise<string[]>;
  /** Reports taps. A tap that had no listener, as in a cold start, goes to the next listener. */
  onOpen(listener: (event: NotificationEvent) => void): Unsubscribe;
  /** Sets the handler of "Skip it". In the background, the process lives until it settles. */
  setSkipActionHandler(handler: (event: NotificationEvent) => Promise<void>): void;
}
