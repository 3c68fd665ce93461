import type { StoreContext } from '../storeContext';

export interface PermissionActions {
  refreshNotificationPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  /** Asks for the permission, or opens the system settings when it was denied. */
  enableNotifications(): Promise<void>;
}

export function createPermissionActions({ services, state }: StoreContext): PermissionActions {
  const { notifier } = services;

  async function requestNotificationPermission(): Promise<void> {
    state.setState({ notificationPermission: await notifier.requestPermission() });
  }

  return {
    async refreshNotificationPermission() {
      state.setState({ notificationPermission: await notifier.getPermission() });
    },
    requestNotificationPermission,
    enableNotifications: () =>
      state.getState().notificationPermission === 'denied'
        ? notifier.openNotificationSettings()
        : requestNotificationPermission(),
  };
}
