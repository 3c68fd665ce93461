import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hold } from '../domain/hold/hold';
import { useAction } from '../libs/hooks/useAction';
import { useActions } from '../libs/hooks/useAppStore';
import { useCanUndo } from '../libs/hooks/useCanUndo';
import { Button } from './Button';

/** Shown only while the hold's decision can be undone. */
export function UndoButton({ hold }: { hold: Hold }): ReactElement | null {
  const { t } = useTranslation();
  const canUndo = useCanUndo(hold);
  const undoDecision = useAction(useActions().undoDecision);
  return canUndo ? (
    <Button
      label={t('actions.undo')}
      variant="text"
      icon="arrow-undo-outline"
      onPress={() => undoDecision(hold.id)}
    />
  ) : null;
}
