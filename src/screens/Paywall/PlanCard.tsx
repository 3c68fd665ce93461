import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RadioIcon } from '../../components/RadioIcon';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { SPLIT_ROW_STYLE, useColors } from '../../libs/theme';
import type { Plan } from '../../services/billing.service';
import { useTrial } from './useTrial';

interface PlanCardProps {
  plan: Plan;
  savingPercent?: number | null;
  isSelected: boolean;
  onPress: () => void;
}

/** Store review requires the billed amount to be more prominent than the trial and the saving. */
export function PlanCard({
  plan,
  savingPercent = null,
  isSelected,
  onPress,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation('paywall');
  const colors = useColors();
  const { formatPercent } = useFormatter();
  const trial = useTrial(plan);

  const name = t(`plans.${plan.id}.name`);
  const priceText = t(`plans.${plan.id}.price`, { price: plan.displayPrice });
  const trialText = trial && t(`trial.${trial.unit}`, { count: trial.unitCount });
  const savingText =
    savingPercent === null ? null : t('plans.saving', { percent: formatPercent(savingPercent) });
  const outlineColor = isSelected ? colors.textPrimary : colors.border;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, priceText, trialText, savingText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { borderColor: outlineColor }]}
    >
      {trialText !== null && (
        <View style={[styles.banner, { backgroundColor: outlineColor }]}>
          <AppText variant="label" color={isSelected ? 'background' : 'textPrimary'} isCentered>
            {trialText}
          </AppText>
        </View>
      )}
      <View style={styles.content}>
        <RadioIcon isSelected={isSelected} />
        <View style={styles.texts}>
          <View>
            <AppText weight="semibold">{name}</AppText>
            {savingText !== null && (
              <AppText variant="caption" color="textMuted">
                {savingText}
              </AppText>
            )}
          </View>
          <AppText variant="section" weight="bold" style={styles.price}>
            {plan.displayPrice}{' '}
            <AppText variant="caption" color="textMuted">
              {t(`plans.${plan.id}.period`)}
            </AppText>
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderRadius: 16, overflow: 'hidden' },
  banner: { paddingTop: 3, paddingBottom: 5 },
  content: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, ...SPLIT_ROW_STYLE },
  price: { flexShrink: 1 },
});
