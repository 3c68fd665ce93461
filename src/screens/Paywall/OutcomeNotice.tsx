import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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

export function OutcomeNotice({ outcome }: { outcome: CheckoutOutcome }): ReactElement {
  const { t } = useTranslation('paywall');
  // With large text, a long refusal reason would otherwise leave no room for the plans.
  const maxHeight = useWindowDimensions().height * 0.4;
  const message =
    outcome.code === 'refused'
      ? t('outcomes.refused', { reason: outcome.reason })
      : t(`outcomes.${outcome.code}`);
  useAnnouncement(message);
  return (
    <ScrollView alwaysBounceVertical={false} style={[styles.container, { maxHeight }]}>
      <Notice icon={OUTCOME_ICONS[outcome.code]} tone="accent" message={message} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, marginTop: 8 },
});
