import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getPotentialCredit } from '../../domain/goal/goalCredit';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData, useGoal } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useRecordUntilDeleted } from '../../libs/hooks/useRecordUntilDeleted';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import type { StackScreenProps } from '../../navigation/routes';
import { GoalSkipList } from './GoalSkipList';
import { GoalSummary } from './GoalSummary';
import { RestoreGoalButton } from './RestoreGoalButton';

export function GoalDetailScreen({
  navigation,
  route,
}: StackScreenProps<'GoalDetail'>): ReactElement | null {
  const { t } = useTranslation(['goals', 'common']);
  const { formatAmount } = useFormatter();
  const actions = useActions();
  const { goalId } = route.params;
  const goal = useRecordUntilDeleted(useGoal(goalId));
  const holds = useAppData(data => data.holds);
  const archiveGoal = useAction(() => actions.archiveGoal(goalId));
  const deleteGoal = useAction(() => actions.deleteGoal(goalId));
  const archiveSheet = useSheetVisibility();
  const deletionSheet = useSheetVisibility();
  if (goal === null) {
    return null;
  }
  const potentialCredit = getPotentialCredit(goal, holds);
  const hasFooter = goal.archived || goal.reachedAt !== null;
  return (
    <Screen extendsToBottom={!hasFooter}>
      <ScreenHeader
        trailing={
          <>
            <IconButton
              icon="create-outline"
              label={t('common:actions.edit')}
              onPress={() => navigation.navigate('GoalForm', { goalId })}
            />
            {!goal.archived && (
              <IconButton
                icon="archive-outline"
                label={t('archive.action')}
                onPress={archiveSheet.openSheet}
              />
            )}
            <IconButton
              icon="trash-outline"
              label={t('common:actions.delete')}
              onPress={deletionSheet.openSheet}
            />
          </>
        }
      />
      <GoalSkipList goal={goal}>
        <GoalSummary goal={goal} />
        {potentialCredit.holdCount > 0 && (
          <Notice
            icon="hourglass-outline"
            message={t('detail.potential', {
              count: potentialCredit.holdCount,
              amount: formatAmount(potentialCredit.amountMinor, goal.currency),
            })}
            style={styles.notice}
          />
        )}
      </GoalSkipList>
      {hasFooter && (
        <ScreenFooter>
          {goal.archived ? (
            <RestoreGoalButton goalId={goalId} />
          ) : (
            <Button
              label={t('archive.moveToArchive')}
              variant="secondary"
              onPress={archiveSheet.openSheet}
            />
          )}
        </ScreenFooter>
      )}
      <ConfirmSheet
        title={t('archive.title')}
        message={t('archive.message', { count: potentialCredit.holdCount })}
        choices={[{ label: t('archive.confirm'), variant: 'primary', onChoose: archiveGoal }]}
        {...archiveSheet.sheetProps}
      />
      <ConfirmSheet
        title={t('delete.title')}
        message={t('delete.message')}
        choices={[{ label: t('delete.confirm'), variant: 'danger', onChoose: deleteGoal }]}
        {...deletionSheet.sheetProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
});
