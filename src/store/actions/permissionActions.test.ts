import { createLoadedStore } from '../../../test/support/testEnvironment';

test.each([
  ['refreshNotificationPermission', 'undetermined', 'undetermined', []],
  ['enableNotifications', 'undetermined', 'granted', []],
  ['enableNotifications', 'denied', 'denied', ['notificationSettings']],
])(
  '%s with the permission %s leaves it %s and opens %j',
  async (name, notificationPermission, expectedPermission, expectedDestinations) => {
    const { store, actions, device } = await createLoadedStore({
      device: { notificationPermission },
    });
    await actions.refreshNotificationPermission();

    await actions[name]();

    expect(store.state.getState().notificationPermission).toBe(expectedPermission);
    expect(device.getState().externalDestinations).toEqual(expectedDestinations);
  },
);
