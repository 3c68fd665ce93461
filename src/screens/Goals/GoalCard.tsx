import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import type { Goal } from '../../domain/goal/goal';
import { getGoalPercent, listCreditedHolds } from '../../domain/goal/goalCredit';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { GoalSymbol } from './GoalSymbol';

/** In a narrower window the amounts do not fit between the symbol and the percentage. */
const MIN_INLINE_PROGRESS_WIDTH = 375;

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const { formatAmount, formatDate, formatPercent } = useFormatter();
  const isLargeText = useIsLargeText();
  const isProgressInline = useWindowDimensions().width >= MIN_INLINE_PROGRESS_WIDTH && !isLargeText;
  const holds = useAppData(data => data.holds);
  const skipCount = useMemo(() => listCreditedHolds(goal, holds).length, [goal, holds]);

  const { creditedMinor, targetMinor, currency, reachedAt } = goal;
  const isReached = reachedAt !== null;
  const percent = getGoalPercent(goal);
  const progressText = t('progress', {
    credited: formatAmount(creditedMinor, currency),
    target: formatAmount(targetMinor, currency),
  });
  const footnote = isReached
    ? t('reachedOn', { date: formatDate(reachedAt) })
    : t('remainingAndSkips', {
        amount: formatAmount(targetMinor - creditedMinor, currency),
        count: skipCount,
      });
  const nameLine = <AppText weight="semibold">{goal.name}</AppText>;
  const progressLine = (
    <AppText variant="caption" color="textMuted">
      {progressText}
    </AppText>
  );
  return (
    <Touchable
      aria-label={[goal.name, formatPercent(percent), progressText, footnote].join(', ')}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      style={styles.container}
    >
      <Card color={isReached && !goal.archived ? 'successSurface' : 'surface'} style={styles.card}>
        <View style={styles.header}>
          <GoalSymbol emoji={goal.emoji} size={isProgressInline ? 48 : 40} />
          <View style={styles.fill}>
            {!isLargeText && nameLine}
            {isProgressInline && progressLine}
          </View>
          {isReached ? (
            <ReachedBadge />
          ) : (
            <AppText variant="heading">{formatPercent(percent)}</AppText>
          )}
        </View>
        {isLargeText && nameLine}
        {!isProgressInline && progressLine}
        <View style={styles.bar}>
          <ProgressBar percent={percent} color={goal.archived ? 'textMuted' : 'success'} />
        </View>
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      </Card>
    </Touchable>
  );
}

function ReachedBadge(): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <View style={styles.badge}>
      <Icon name="checkmark-circle" size={20} color="success" />
      <AppText variant="caption" weight="semibold" color="success">
        {t('reached')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 12 },
  card: { paddingBottom: 14, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  bar: { marginTop: 4, marginBottom: 2 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
