import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import type { Goal } from '../../domain/goal/goal';
import {
  createEditGoalForm,
  createEmptyGoalForm,
  validateGoalForm,
  type GoalFormErrors,
  type GoalFormValues,
} from '../../domain/goal/goalForm';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { usePaywall } from '../../libs/hooks/usePaywall';

export interface GoalForm {
  mode: 'create' | 'edit';
  values: GoalFormValues;
  /** Empty until the first attempt to save. From then on they follow each keystroke. */
  errors: GoalFormErrors;
  hasChanges: boolean;
  isSaved: boolean;
  shouldAssignHolds: boolean;
  setShouldAssignHolds: (shouldAssignHolds: boolean) => void;
  changeValues: (changes: Partial<GoalFormValues>) => void;
  saveGoal: () => void;
}

/** Edits `editedGoal`, or creates a goal when it is null on the first render. */
export function useGoalForm(
  editedGoal: Goal | null,
  onInvalid: (errors: GoalFormErrors) => void,
): GoalForm {
  const { actions, getData } = useAppStore();
  const { locale } = useFormatter();
  const openPaywall = usePaywall();
  const [mode] = useState<GoalForm['mode']>(editedGoal === null ? 'create' : 'edit');
  const [id] = useState(() => editedGoal?.id ?? createUuid());
  const [initialValues] = useState(() =>
    editedGoal === null
      ? createEmptyGoalForm(getData().settings.currency)
      : createEditGoalForm(editedGoal, locale),
  );
  const [values, setValues] = useState(initialValues);
  const [shouldAssignHolds, setShouldAssignHolds] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const validation = validateGoalForm(values, locale);

  const submitForm = useAction(async (onGoalLimit?: () => void) => {
    setHasSubmitted(true);
    if (!validation.ok) {
      onInvalid(validation.error);
      return;
    }
    const change = await (mode === 'create'
      ? actions.createGoal({
          ...validation.value,
          id,
          currency: values.currency,
          shouldAssignHolds,
        })
      : actions.editGoal(id, validation.value));
    if (change.ok) {
      setIsSaved(true);
    } else if (change.error === 'goalLimit') {
      onGoalLimit?.();
    }
  });

  return {
    mode,
    values,
    errors: hasSubmitted && !validation.ok ? validation.error : {},
    hasChanges: !shallow(values, initialValues),
    isSaved,
    shouldAssignHolds,
    setShouldAssignHolds,
    changeValues: changes => setValues(current => ({ ...current, ...changes })),
    saveGoal: () => submitForm(() => openPaywall('goalLimit', submitForm)),
  };
}
