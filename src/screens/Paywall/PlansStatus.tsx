import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useColors } from '../../libs/theme';
import type { StoreRequestError } from '../../store/actions/billingActions';

/** The height of the two plan cards, so that nothing moves when they replace the status. */
const CARD_HEIGHT = 149;

const ERROR_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  unavailable: 'alert-circle-outline',
} as const;

export function PlansLoading(): ReactElement {
  const { t } = useTranslation('paywall');
  const colors = useColors();
  return (
    <Card accessible role="progressbar" aria-label={t('plans.loading')} style={styles.card}>
      <ActivityIndicator color={colors.accent} style={styles.spinner} />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('plans.loading')}
      </AppText>
    </Card>
  );
}

interface PlansErrorProps {
  /** Null when the store answered with no plans. */
  error: StoreRequestError | null;
}

export function PlansError({ error }: PlansErrorProps): ReactElement {
  const { t } = useTranslation('paywall');
  const code = error?.code === 'offline' || error?.code === 'timeout' ? error.code : 'unavailable';
  const title = t(`loadErrors.${code}.title`);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <Icon name={ERROR_ICONS[code]} size={28} />
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {error?.code === 'refused' ? error.reason : t(`loadErrors.${code}.message`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 4 },
  spinner: { marginBottom: 6 },
});
