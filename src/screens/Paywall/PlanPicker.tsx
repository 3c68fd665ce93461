import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getYearlySavingPercent } from '../../domain/plan/getYearlySavingPercent';
import { findById } from '../../domain/records';
import {
  MONTHLY_PLAN_ID,
  YEARLY_PLAN_ID,
  type Plan,
  type PlanId,
} from '../../services/billing.service';
import { PlanCard } from './PlanCard';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('paywall');
  const yearly = findById(plans, YEARLY_PLAN_ID);
  const monthly = findById(plans, MONTHLY_PLAN_ID);
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.picker}>
      {yearly && (
        <PlanCard
          plan={yearly}
          savingPercent={monthly && getYearlySavingPercent(monthly.priceMicros, yearly.priceMicros)}
          isSelected={selectedPlanId === yearly.id}
          onPress={() => onSelect(yearly.id)}
        />
      )}
      {monthly && (
        <PlanCard
          plan={monthly}
          isSelected={selectedPlanId === monthly.id}
          onPress={() => onSelect(monthly.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
});
