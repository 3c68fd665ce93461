import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAction } from '../libs/hooks/useAction';
import { useActions, useAppState } from '../libs/hooks/useAppStore';
import { Notice } from './Notice';

/** Shown only while the system does not allow notifications. */
export function PermissionNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('home');
  const permission = useAppState(state => state.notificationPermission);
  const enableNotifications = useAction(useActions().enableNotifications, t('reminders.failed'));
  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="notifications-off-outline"
      message={t('reminders.message')}
      action={{ label: t('reminders.enable'), onPress: enableNotifications }}
      style={style}
    />
  );
}
