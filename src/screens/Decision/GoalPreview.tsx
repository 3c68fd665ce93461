import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GoalMismatchNotice } from '../../components/GoalMismatchNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { canCreditGoal, getGoalPercent } from '../../domain/goal/goalCredit';
import type { Hold } from '../../domain/hold/hold';
import { formatGoalName } from '../../libs/format/formatNames';
import { useGoal } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { ColorName } from '../../libs/theme';

/** Shows what skipping `hold` would do to its goal. */
export function GoalPreview({ hold }: { hold: Hold }): ReactElement | null {
  const { t } = useTranslation('decision');
  const { formatPercent } = useFormatter();
  const goal = useGoal(hold.goalId);
  if (goal === null) {
    return null;
  }
  if (!canCreditGoal(goal, hold.currency)) {
    return <GoalMismatchNotice goal={goal} holdCurrency={hold.currency} />;
  }
  const percentBefore = getGoalPercent(goal);
  const percentAfter = getGoalPercent(goal, hold.price);
  return (
    <Card style={styles.card}>
      <AppText variant="caption">
        <Trans
          t={t}
          i18nKey={percentAfter > percentBefore ? 'goalPreview' : 'goalPreviewUnchanged'}
          values={{ before: formatPercent(percentBefore) }}
          components={{
            goal: <Emphasis text={formatGoalName(goal)} />,
            after: <Emphasis text={formatPercent(percentAfter)} color="success" />,
          }}
        />
      </AppText>
      <ProgressBar percent={percentBefore} previewPercent={percentAfter} />
    </Card>
  );
}

/** Takes its text as a prop, because Trans would parse markup in children or values. */
function Emphasis({ text, color }: { text: string; color?: ColorName }): ReactElement {
  return (
    <AppText variant="caption" weight="semibold" color={color}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 8 },
});
