import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LargeAmount } from '../../components/LargeAmount';
import { ProgressRing } from '../../components/ProgressRing';
import { StatusPill } from '../../components/StatusPill';
import { SuccessBurst } from '../../components/SuccessBurst';
import type { Goal } from '../../domain/goal/goal';
import { getGoalPercent } from '../../domain/goal/goalCredit';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { GoalSymbol } from './GoalSymbol';

const MAX_RING_SIZE = 124;

export function GoalSummary({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals');
  const { formatAmount, formatDate, formatPercent } = useFormatter();
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height / 6.4);
  const { emoji, creditedMinor, targetMinor, currency, reachedAt } = goal;
  const isReached = reachedAt !== null;
  const percent = getGoalPercent(goal);
  const target = formatAmount(targetMinor, currency);
  return (
    <View style={styles.summary}>
      {isReached ? (
        <SuccessBurst icon="trophy-outline" emoji={emoji} />
      ) : (
        <ProgressRing
          progress={percent / 100}
          size={ringSize}
          strokeWidth={ringSize / 13}
          color={goal.archived ? 'textMuted' : 'success'}
        >
          <GoalSymbol emoji={emoji} size={ringSize * 0.72} />
        </ProgressRing>
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.name}>
        {goal.name}
      </AppText>
      <LargeAmount label={t('detail.saved')} amountMinor={creditedMinor} currency={currency} />
      <AppText color="textMuted" isCentered>
        {isReached
          ? t('detail.target', { target })
          : t('detail.percentOfTarget', { percent: formatPercent(percent), target })}
      </AppText>
      <View style={styles.pills}>
        {isReached && (
          <StatusPill
            tone="success"
            icon="checkmark-circle"
            label={t('reachedOn', { date: formatDate(reachedAt) })}
          />
        )}
        {!isReached && !goal.archived && (
          <StatusPill
            tone="success"
            label={t('remaining', { amount: formatAmount(targetMinor - creditedMinor, currency) })}
          />
        )}
        {goal.archived && <StatusPill icon="archive-outline" label={t('archived')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 8, alignItems: 'center' },
  name: { marginTop: 14 },
  pills: {
    marginTop: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    alignSelf: 'stretch',
  },
});
