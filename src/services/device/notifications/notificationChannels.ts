import notifee, { AndroidImportance } from '@notifee/react-native';
import { i18n } from '../../../libs/i18n/i18n';

/** Notifee launches the main activity only for a press action with this id. */
export const OPEN_ACTION_ID = 'default';
export const SKIP_ACTION_ID = 'skip';
export const REMINDER_CHANNEL_IDS = ['cooldownEnd', 'cooldownEndSilent'] as const;
const CHANNEL_IDS = [...REMINDER_CHANNEL_IDS, 'priceDrop', 'priceDropSilent'] as const;

export function getAlertOptions(isSilent: boolean): {
  importance: AndroidImportance;
  sound?: string;
} {
  return isSilent
    ? { importance: AndroidImportance.LOW }
    : { importance: AndroidImportance.DEFAULT, sound: 'default' };
}

export async function registerChannelsAndCategories(): Promise<void> {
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
