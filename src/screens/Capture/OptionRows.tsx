import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { CooldownRow } from '../../components/CooldownRow';
import { FieldError } from '../../components/FieldError';
import { GoalMismatchNotice } from '../../components/GoalMismatchNotice';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getDraftCooldownHours } from '../../domain/draft/getDraftCooldownHours';
import { canCreditGoal } from '../../domain/goal/goalCredit';
import { findById } from '../../domain/records';
import { useAppData, useHold } from '../../libs/hooks/useAppStore';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import { GoalRow } from './GoalRow';
import { NoteRow } from './NoteRow';
import { PhotoSheet } from './PhotoSheet';
import { useDraftEditor } from './useDraftEditor';
import type { Focusable } from './useFieldFocus';

interface OptionRowsProps {
  noteRef: Ref<Focusable>;
}

export function OptionRows({ noteRef }: OptionRowsProps): ReactElement {
  const { t } = useTranslation('capture');
  const { editor, draft, photoStatus } = useDraftEditor();
  const hold = useHold(draft.id);
  const cooldownHours = useAppData(data => getDraftCooldownHours(draft, data));
  const goals = useAppData(data => data.goals.filter(goal => !goal.archived));
  const goal = findById(goals, draft.goalId);
  return (
    <>
      <RowGroup>
        <GoalRow
          goals={goals}
          selectedGoal={goal}
          onChange={goalId => editor.changeValues({ goalId })}
        />
        {hold?.status !== 'ready' && (
          <CooldownRow
            label={t('wait')}
            cooldownHours={cooldownHours}
            startMs={hold?.cooldownStartedAt}
            onChange={hours => editor.changeValues({ cooldownHours: hours })}
          />
        )}
        <PhotoRow />
        <NoteRow ref={noteRef} note={draft.note} onChange={note => editor.changeValues({ note })} />
      </RowGroup>
      {photoStatus === 'failed' && <FieldError message={t('photo.failed')} />}
      {goal !== null && !canCreditGoal(goal, draft.currency) && (
        <GoalMismatchNotice goal={goal} holdCurrency={draft.currency} />
      )}
    </>
  );
}

function PhotoRow(): ReactElement {
  const { t } = useTranslation('capture');
  const { draft, photoStatus } = useDraftEditor();
  const { openSheet, sheetProps } = useSheetVisibility();
  const action = t(draft.imagePath === null ? 'add' : 'change');
  return (
    <>
      <ListRow
        icon="camera-outline"
        label={t('photo.label')}
        value={photoStatus === 'loading' ? t('photo.loading') : action}
        onPress={openSheet}
      />
      <PhotoSheet {...sheetProps} />
    </>
  );
}
