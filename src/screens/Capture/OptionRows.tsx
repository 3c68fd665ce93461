import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FieldError } from '../../components/FieldError';
import { GoalMismatchNotice } from '../../components/GoalMismatchNotice';
import { CooldownRow } from '../../components/CooldownRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { canCreditGoal } from '../../domain/goal/goalCredit';
import type { Hold } from '../../domain/hold/hold';
import { useGoal } from '../../libs/hooks/useAppStore';
import type { DraftEditor } from '../../store/capture/draftEditor';
import { GoalRow } from './GoalRow';
import { NoteRow } from './NoteRow';

interface OptionRowsProps {
  editor: DraftEditor;
  editedHold: Hold | null;
  onPressPhoto: () => void;
}

export function OptionRows({ editor, editedHold, onPressPhoto }: OptionRowsProps): ReactElement {
  const { t } = useTranslation('capture');
  const { draft, photoStatus } = useStore(editor.state);
  const goal = useGoal(draft.goalId);
  const photoAction = t(draft.imagePath === null ? 'add' : 'change');
  return (
    <>
      <RowGroup>
        <GoalRow selectedGoal={goal} onChange={goalId => editor.changeValues({ goalId })} />
        {editedHold?.status !== 'ready' && (
          <CooldownRow
            label={t('wait')}
            cooldownHours={draft.cooldownHours}
            startMs={editedHold?.cooldownStartedAt}
            onChange={cooldownHours => editor.changeValues({ cooldownHours })}
          />
        )}
        <ListRow
          icon="camera-outline"
          label={t('photo.label')}
          value={photoStatus === 'loading' ? t('photo.loading') : photoAction}
          onPress={onPressPhoto}
        />
        <NoteRow note={draft.note} onChange={note => editor.changeValues({ note })} />
      </RowGroup>
      {photoStatus === 'failed' && <FieldError message={t('photo.failed')} />}
      {goal !== null && !canCreditGoal(goal, draft.currency) && (
        <GoalMismatchNotice goal={goal} holdCurrency={draft.currency} />
      )}
    </>
  );
}
