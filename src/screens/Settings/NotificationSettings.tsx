import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { PermissionNotice } from '../../components/PermissionNotice';
import { RowGroup } from '../../components/RowGroup';
import { QUIET_HOURS_END, QUIET_HOURS_START } from '../../domain/notification/notificationPlan';
import { useAction } from '../../libs/hooks/useAction';
import { useAppState, useServices, useTier } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { PreferenceSwitch } from './PreferenceSwitch';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'home']);
  const { appInfo, notifier } = useServices();
  const { formatDateTime } = useFormatter();
  const { hasPriceAlerts } = useTier();
  const isPermissionGranted = useAppState(state => state.notificationPermission === 'granted');
  const openPaywall = usePaywall();
  const openSystemSettings = useAction(
    () => notifier.openNotificationSettings(),
    t('home:reminders.failed'),
  );

  const formatHour = (hour: number): string =>
    formatDateTime(new Date(2024, 0, 1, hour).getTime(), {
      hour: 'numeric',
      ...(appInfo.uses24HourClock && { minute: '2-digit' }),
    });
  const priceDropRow = { icon: 'pricetag-outline', label: t('notifications.priceDrop') } as const;
  return (
    <View style={styles.section}>
      <RowGroup title={t('notifications.title')}>
        <PreferenceSwitch
          preference="notifyOnEnd"
          icon="alarm-outline"
          label={t('notifications.cooldownEnd')}
        />
        {hasPriceAlerts ? (
          <PreferenceSwitch preference="notifyPriceDrop" {...priceDropRow} />
        ) : (
          <ListRow {...priceDropRow} hasPlusBadge onPress={() => openPaywall('priceAlert')} />
        )}
        <PreferenceSwitch
          preference="quietHoursEnabled"
          icon="moon-outline"
          label={t('notifications.quietHours', {
            start: formatHour(QUIET_HOURS_START),
            end: formatHour(QUIET_HOURS_END),
          })}
          description={t('notifications.quietHoursDetail')}
        />
        {isPermissionGranted && (
          <ListRow
            icon="notifications-outline"
            label={t('notifications.permission')}
            value={t('notifications.granted')}
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
      <PermissionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
