import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import type { Goal } from '../../domain/goal/goal';
import { getGoalPercent } from '../../domain/goal/goalCredit';
import { formatGoalName } from '../../libs/format/formatNames';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { SPLIT_ROW_STYLE } from '../../libs/theme';

interface GoalResultProps {
  goal: Goal;
  addedMinor: number;
}

/** The goal before and after a skip. */
export function GoalResult({ goal, addedMinor }: GoalResultProps): ReactElement {
  const { t } = useTranslation('decision');
  const { formatAmount, formatPercent } = useFormatter();
  const percentBefore = getGoalPercent(goal, -addedMinor);
  const percent = getGoalPercent(goal);
  const isReached = goal.reachedAt !== null;
  return (
    <Card accessible color={isReached ? 'successSurface' : 'surface'} style={styles.card}>
      <View style={styles.header}>
        <AppText weight="semibold" style={styles.name}>
          {formatGoalName(goal)}
        </AppText>
        <AppText color="textMuted">
          {`${formatPercent(percentBefore)} → `}
          <AppText weight="semibold" color="success">
            {formatPercent(percent)}
          </AppText>
        </AppText>
      </View>
      <ProgressBar initialPercent={percentBefore} percent={percent} />
      <AppText variant="caption" color="textMuted">
        {t(isReached ? 'skipped.goalComplete' : 'skipped.goalProgress', {
          credited: formatAmount(goal.creditedMinor, goal.currency),
          target: formatAmount(goal.targetMinor, goal.currency),
          remaining: formatAmount(goal.targetMinor - goal.creditedMinor, goal.currency),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: SPLIT_ROW_STYLE,
  name: { flexShrink: 1 },
});
