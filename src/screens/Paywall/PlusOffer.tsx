import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { findById } from '../../domain/records';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, useColors } from '../../libs/theme';
import type { PaywallReason } from '../../navigation/routes';
import { YEARLY_PLAN_ID, type PlanId } from '../../services/billing.service';
import { FeatureList } from './FeatureList';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHeadline } from './PaywallHeadline';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PlansError, PlansLoading } from './PlansStatus';
import { PurchaseSection } from './PurchaseSection';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

/** In a shorter window the plans come before the features, so the prices show without scrolling. */
const FULL_LAYOUT_MIN_HEIGHT = 820;

export function PlusOffer({ reason }: { reason: PaywallReason }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT || isLargeText;
  const { plans, isLoading, error, reloadPlans } = usePlans();
  const checkout = useCheckout();
  const { outcome, activeRequest } = checkout;
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>(YEARLY_PLAN_ID);
  const plan = findById(plans, selectedPlanId) ?? plans[0];

  const restoreControl =
    activeRequest === 'restore' ? (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('restoring')}
        color={colors.accent}
        style={styles.spinner}
      />
    ) : (
      <TextButton label={t('restore')} color="textMuted" onPress={checkout.restorePurchases} />
    );
  // With large text these would fill a fixed footer, so they scroll with the content.
  const purchaseControls = (
    <View style={styles.controls}>
      {plan && <PurchaseSection plan={plan} checkout={checkout} />}
      {!plan && !isLoading && <Button label={t('common:actions.retry')} onPress={reloadPlans} />}
      <PaywallLinks />
    </View>
  );
  return (
    <>
      <ScreenHeader dismissal="close" trailing={restoreControl} />
      <ScreenBody contentContainerStyle={styles.body}>
        <PaywallHeadline reason={reason} hasBrandMark={!isCompact && outcome === null} />
        {!isCompact && <FeatureList />}
        {plan && <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={setSelectedPlanId} />}
        {!plan && (isLoading ? <PlansLoading /> : <PlansError error={error} />)}
        {isLargeText && purchaseControls}
        {isCompact && <FeatureList />}
      </ScreenBody>
      <View style={styles.footer}>
        {outcome !== null && <OutcomeNotice outcome={outcome} />}
        {!isLargeText && purchaseControls}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
  body: { paddingBottom: 8, gap: 16 },
  controls: { paddingTop: 8 },
  footer: { paddingHorizontal: SCREEN_MARGIN },
});
