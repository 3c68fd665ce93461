import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { Plan } from '../../services/billing.service';
import type { Checkout } from './useCheckout';
import { useTrial } from './useTrial';

interface PurchaseSectionProps {
  plan: Plan;
  checkout: Checkout;
}

/** The purchase button with the renewal terms, which store review requires beside it. */
export function PurchaseSection({ plan, checkout }: PurchaseSectionProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatter();
  const trial = useTrial(plan);
  const price = t(`plans.${plan.id}.price`, { price: plan.displayPrice });
  return (
    <View style={styles.section}>
      <Button
        label={t(trial === null ? 'checkout.subscribe' : 'checkout.startTrial')}
        isLoading={checkout.activeRequest === 'purchase'}
        isDisabled={checkout.activeRequest === 'restore'}
        onPress={() => checkout.purchasePlan(plan.id)}
      />
      <AppText variant="footnote" color="textMuted" isCentered>
        {trial === null
          ? t('checkout.terms', { price })
          : t('checkout.trialTerms', { price, date: formatDate(trial.endsAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
