import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, NativeModules, Platform } from 'react-native';
import type { LocalNotification } from '../notifier.service';
import { createNotifier } from './createNotifier';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => {
  jest.requireActual('../../../test/libraryMocks/notifeeNativeModule');
  return jest.requireActual('@notifee/react-native');
});

const FUTURE_MS = Date.UTC(2100, 0, 1);
const EVENT = { notificationId: 'reminder-1', holdId: 'hold-1' };
const REMINDER: LocalNotification = {
  id: 'reminder-1',
  holdId: 'hold-1',
  kind: 'cooldownEnd',
  title: 'Still want it?',
  body: 'Desk lamp',
  isSilent: false,
};

const nativeModule = NativeModules.NotifeeApiModule;
const registerListener = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};

beforeEach(async () => {
  jest.clearAllMocks();
  await createAsyncStorage('wantwait-notifier').clear();
});

async function scheduleNotification(overrides: Partial<LocalNotification> = {}, atMs = FUTURE_MS) {
  await createNotifier().schedule(atMs, { ...REMINDER, ...overrides });
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitPress(state: keyof typeof registerListener, notification: object, id = 'default') {
  const type = id === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  const [listener] = registerListener[state].mock.lastCall!;
  return listener({ type, detail: { notification, pressAction: { id } } });
}

function mockAuthorization(authorizationStatus: AuthorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

async function launchWithInitialNotification(initialNotification: object | null) {
  nativeModule.getInitialNotification.mockResolvedValueOnce(initialNotification);
  const listener = jest.fn();
  const notifier = createNotifier();
  await nativeModule.getInitialNotification.mock.results.at(-1).value;
  notifier.onOpen(listener);
  return listener;
}

describe('scheduling', () => {
  test('uses an inexact alarm that fires while idle', async () => {
    const { trigger } = await scheduleNotification();

    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('rounds the time up to a whole second', async () => {
    const { trigger } = await scheduleNotification({}, FUTURE_MS + 1);

    expect(trigger.timestamp).toBe(FUTURE_MS + 1000);
  });

  test('rejects a time in the past', async () => {
    await expect(scheduleNotification({}, 1000)).rejects.toThrow('must be in the future');
  });

  test('cancels both the scheduled and the delivered notification', async () => {
    const cancelNotification = jest.spyOn(notifee, 'cancelNotification').mockResolvedValue();

    await createNotifier().cancel('reminder-1');

    expect(cancelNotification).toHaveBeenCalledWith('reminder-1');
  });

  test('lists only delivered notifications that belong to a hold', async () => {
    const notifier = createNotifier();
    await notifier.displayNotification(REMINDER);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: nativeModule.displayNotification.mock.lastCall[0] },
      { notification: { id: 'share-extension' } },
    ]);

    expect(await notifier.listDeliveredIds()).toEqual(['reminder-1']);
  });
});

describe.each(['foreground', 'background'] as const)('%s events', state => {
  test('reports a tap', async () => {
    const { notification } = await scheduleNotification();
    const listener = await launchWithInitialNotification(null);

    await emitPress(state, notification);

    expect(listener.mock.calls).toEqual([[EVENT]]);
  });

  test('settles after the skip handler has finished', async () => {
    const { notification } = await scheduleNotification();
    const handledEvents: object[] = [];
    createNotifier().setSkipActionHandler(async event => {
      await new Promise(resolve => setTimeout(resolve));
      handledEvents.push(event);
    });

    await emitPress(state, notification, 'skip');

    expect(handledEvents).toEqual([EVENT]);
  });

  test('ignores a tap on a notification without a hold', async () => {
    const listener = await launchWithInitialNotification(null);

    await emitPress(state, { id: 'share-extension' });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('cold start', () => {
  const pressAction = { id: 'default' };

  test('reports the initial notification to a later listener', async () => {
    const { notification } = await scheduleNotification();

    const listener = await launchWithInitialNotification({ notification, pressAction });

    expect(listener.mock.calls).toEqual([[EVENT]]);
  });

  test.each([
    ['ignores a tap event of the same delivery', FUTURE_MS, 1],
    ['reports a tap event of a later delivery with the same id', FUTURE_MS + 1000, 2],
  ])('after the initial notification, %s', async (_, atMs, expectedCount) => {
    const { notification } = await scheduleNotification();
    const { notification: tappedNotification } = await scheduleNotification({}, atMs);
    const listener = await launchWithInitialNotification({ notification, pressAction });

    await emitPress('background', tappedNotification);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['an intent replayed from Recents', undefined],
    ['the skip action', { id: 'skip' }],
  ])('reports no tap for %s', async (_, pressAction) => {
    const { notification } = await scheduleNotification();

    const listener = await launchWithInitialNotification({ notification, pressAction });

    expect(listener).not.toHaveBeenCalled();
  });
});

// Notifee reads Platform.OS on import, so each Jest project runs the tests of its own platform.
if (Platform.OS === 'android') {
  const getApiLevel = jest.spyOn(Platform, 'Version', 'get');

  test('opens the app on a tap, but not on "Skip it"', async () => {
    const { android } = (await scheduleNotification()).notification;

    expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
    expect(android.actions).toEqual([{ title: 'Skip it', pressAction: { id: 'skip' } }]);
  });

  test('gives a price drop no action', async () => {
    const { notification } = await scheduleNotification({ kind: 'priceDrop', body: '' });

    expect(notification.android.actions).toBeUndefined();
  });

  test.each([
    ['cooldownEnd', false, 'default', AndroidImportance.DEFAULT],
    ['cooldownEnd', true, undefined, AndroidImportance.LOW],
    ['priceDrop', false, 'default', AndroidImportance.DEFAULT],
    ['priceDrop', true, undefined, AndroidImportance.LOW],
  ] as const)('creates the channel of %s with isSilent %s', async (kind, isSilent, ...expected) => {
    const { android } = (await scheduleNotification({ kind, isSilent })).notification;

    const [channels] = nativeModule.createChannels.mock.lastCall;
    const channel = channels.find(({ id }: { id: string }) => id === android.channelId);
    expect([channel.sound, channel.importance]).toEqual(expected);
  });

  test('escapes markup in the text', async () => {
    const { notification } = await scheduleNotification({ title: '<b>', body: 'R&amp;D' });

    expect(notification).toMatchObject({ title: '&lt;b>', body: 'R&amp;amp;D' });
  });

  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('at API level %d, reads DENIED before any request as %s', async (apiLevel, permission) => {
    getApiLevel.mockReturnValue(apiLevel);
    mockAuthorization(AuthorizationStatus.DENIED);

    expect(await createNotifier().getPermission()).toBe(permission);
  });

  test('remembers a refused request after a restart', async () => {
    getApiLevel.mockReturnValue(33);
    mockAuthorization(AuthorizationStatus.DENIED);

    await createNotifier().requestPermission();

    expect(await createNotifier().getPermission()).toBe('denied');
  });

  test.each([
    ['cooldownEnd', 'denied'],
    ['cooldownEndSilent', 'denied'],
    ['priceDrop', 'granted'],
  ])('reads a blocked %s channel as %s', async (blockedId, permission) => {
    mockAuthorization(AuthorizationStatus.AUTHORIZED);
    nativeModule.getChannel.mockImplementation(async (id: string) => ({
      blocked: id === blockedId,
    }));

    expect(await createNotifier().getPermission()).toBe(permission);
  });
} else {
  test('gives a reminder a "Skip it" action that stays in the background', async () => {
    const { ios } = (await scheduleNotification()).notification;

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      { id: ios.categoryId, actions: [{ id: 'skip', title: 'Skip it' }] },
    ]);
  });

  test.each([
    [false, 'default'],
    [true, undefined],
  ])('with isSilent %s, uses the sound %s', async (isSilent, sound) => {
    expect((await scheduleNotification({ isSilent })).notification.ios.sound).toBe(sound);
  });

  test('does not escape the text', async () => {
    expect((await scheduleNotification({ body: 'R&D <b>' })).notification.body).toBe('R&D <b>');
  });

  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('reads authorization status %d as %s', async (status, permission) => {
    mockAuthorization(status);

    expect(await createNotifier().getPermission()).toBe(permission);
  });

  test("opens the app's page in Settings", async () => {
    await createNotifier().openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
}
