import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../../permissionStatus';
import { REMINDER_CHANNEL_IDS } from './notificationChannels';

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

export async function getPermission(): Promise<PermissionStatus> {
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

export async function requestPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission();
  await permissionStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}
