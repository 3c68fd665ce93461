import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import type { Goal } from '../../domain/goal/goal';
import { getGoalPercent } from '../../domain/goal/goalCredit';
import { findById } from '../../domain/records';
import { canAddGoal } from '../../domain/tier/tierRules';
import { formatGoalName } from '../../libs/format/formatNames';
import { useAppData, useAppStore } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useSheetDismissal } from '../../libs/hooks/useSheetDismissal';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';

interface GoalRowProps {
  goals: Goal[];
  selectedGoal: Goal | null;
  onChange: (goalId: string | null) => void;
}

export function GoalRow({ goals, selectedGoal, onChange }: GoalRowProps): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const canCreateGoal = useAppData(canAddGoal);
  const { openSheet, sheetProps } = useSheetVisibility();
  const { closeSheetAndRun, onDismissed } = useSheetDismissal(sheetProps.onClose);
  useGoalCreationListener(onChange);

  function selectGoal(goalId: string | null): void {
    sheetProps.onClose();
    onChange(goalId);
  }

  return (
    <>
      <ListRow
        icon="flag-outline"
        label={t('goal.label')}
        value={selectedGoal === null ? t('goal.none') : formatGoalName(selectedGoal)}
        onPress={openSheet}
      />
      <Sheet title={t('goal.label')} onDismissed={onDismissed} {...sheetProps}>
        <AppText color="textMuted">{t('goal.explanation')}</AppText>
        <RowGroup>
          {goals.map(goal => (
            <OptionRow
              key={goal.id}
              label={formatGoalName(goal)}
              value={formatPercent(getGoalPercent(goal))}
              isSelected={goal.id === selectedGoal?.id}
              onPress={() => selectGoal(goal.id)}
            />
          ))}
          <OptionRow
            label={t('goal.none')}
            isSelected={selectedGoal === null}
            onPress={() => selectGoal(null)}
          />
        </RowGroup>
        {canCreateGoal && (
          <Button
            label={t('goal.create')}
            icon="add"
            variant="secondary"
            onPress={() => closeSheetAndRun(() => navigation.navigate('GoalForm'))}
          />
        )}
      </Sheet>
    </>
  );
}

/** A goal that is created while the form is open is meant for this hold. */
function useGoalCreationListener(onCreate: (goalId: string) => void): void {
  const { state } = useAppStore();
  const handleCreate = useEffectEvent(onCreate);
  useEffect(
    () =>
      state.subscribe(({ data }, previous) => {
        const newGoal = data.goals.find(({ id }) => findById(previous.data.goals, id) === null);
        if (newGoal !== undefined) {
          handleCreate(newGoal.id);
        }
      }),
    [state],
  );
}
