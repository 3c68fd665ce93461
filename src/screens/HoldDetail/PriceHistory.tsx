import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import type { Hold } from '../../domain/hold/hold';
import { isPriceUnreadable } from '../../domain/priceCheck/priceCheckResult';
import { canWatchPrice } from '../../domain/priceCheck/priceCheckSchedule';
import { listPriceHistory } from '../../domain/priceCheck/pricePoint';
import { formatElapsedTime } from '../../libs/format/formatDuration';
import { useAppData, useTier } from '../../libs/hooks/useAppStore';
import { useMinuteClock } from '../../libs/hooks/useClockValue';
import { PriceChart } from './PriceChart';

export function PriceHistory({ hold }: { hold: Hold }): ReactElement | null {
  const { t } = useTranslation('holdDetail');
  const { hasPriceAlerts } = useTier();
  const pricePoints = useAppData(data => data.pricePoints);
  const { lastCheckedAt } = hold;
  const nowMs = useMinuteClock(lastCheckedAt ?? 0);
  const hasCheckedPrice = hold.lastCheckedPrice !== null;
  if (!hasPriceAlerts || !(hasCheckedPrice || canWatchPrice(hold))) {
    return null;
  }
  const noticeName = getNoticeName(hold);
  const checkOutcome = hold.priceCheckFailureCount === 0 ? 'checked' : 'checkFailed';
  return (
    <View>
      <SectionHeader
        title={t('price.title')}
        detail={
          lastCheckedAt === null
            ? undefined
            : t(`price.${checkOutcome}`, { elapsed: formatElapsedTime(nowMs - lastCheckedAt) })
        }
      />
      <View style={styles.content}>
        {hasCheckedPrice && (
          <PriceChart history={listPriceHistory(hold, pricePoints)} currency={hold.currency} />
        )}
        {noticeName !== null && (
          <Notice
            icon={noticeName === 'unreadable' ? 'alert-circle-outline' : 'pricetag-outline'}
            message={t(`price.${noticeName}`)}
          />
        )}
      </View>
    </View>
  );
}

function getNoticeName(hold: Hold): 'unreadable' | 'alertOff' | 'notChecked' | 'noPriceYet' | null {
  if (isPriceUnreadable(hold)) {
    return 'unreadable';
  }
  if (hold.lastCheckedPrice !== null) {
    return null;
  }
  if (!hold.priceAlertOn) {
    return 'alertOff';
  }
  return hold.lastCheckedAt === null ? 'notChecked' : 'noPriceYet';
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
