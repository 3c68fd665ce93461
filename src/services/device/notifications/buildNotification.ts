import { AndroidDefaults, AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../../libs/i18n/i18n';
import { LIGHT_COLORS } from '../../../libs/theme/colors';
import type { LocalNotification } from '../../notifier.service';
import { getAlertOptions, OPEN_ACTION_ID, SKIP_ACTION_ID } from './notificationChannels';

/** Notifee parses Android notification text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function buildNotification(
  notification: LocalNotification,
  deliveryMs: number,
): Notification {
  const { id, holdId, kind, isSilent } = notification;
  const body = escapeText(notification.body);
  const skipAction = {
    title: i18n.t('notifications:skipAction'),
    pressAction: { id: SKIP_ACTION_ID },
  };
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { holdId, deliveryKey: `${id}@${deliveryMs}` },
    android: {
      channelId: isSilent ? `${kind}Silent` : kind,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      pressAction: { id: OPEN_ACTION_ID },
      actions: kind === 'cooldownEnd' ? [skipAction] : [],
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      // Android 7 has no channels, and reads these options from the notification.
      defaults: [isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
      ...getAlertOptions(isSilent),
    },
    ios: { categoryId: kind, ...(!isSilent && { sound: 'default' }) },
  };
}
