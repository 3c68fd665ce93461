import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import type { CheckoutOutcome } from './useCheckout';

const OUTCOME_ICONS = {
  pending: 'hourglass-outline',
  nothingToRestore: 'information-circle-outline',
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  refused: 'alert-circle-outline',
  notSaved: 'alert-circle-outline',
} as const;

interface OutcomeNoticeProps {
  outcome: Exclude<CheckoutOutcome, { code: 'cancelled' }>;
}

export function OutcomeNotice({ outcome }: OutcomeNoticeProps): ReactElement {
  const { t } = useTranslation('paywall');
  const message =
    outcome.code === 'refused'
      ? t('outcomes.refused', { reason: outcome.reason })
      : t(`outcomes.${outcome.code}`);
  useAnnouncement(message);
  return (
    <Notice
      icon={OUTCOME_ICONS[outcome.code]}
      tone="accent"
      message={message}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: 4 },
});
