import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { HoldRow } from '../../components/HoldRow';
import type { DecidedHold } from '../../domain/hold/hold';
import { formatElapsedTime } from '../../libs/format/formatDuration';
import { useAction } from '../../libs/hooks/useAction';
import { useActions } from '../../libs/hooks/useAppStore';
import { useCanUndo } from '../../libs/hooks/useCanUndo';
import { useMinuteClock } from '../../libs/hooks/useClockValue';

export function HistoryRow({ hold }: { hold: DecidedHold }): ReactElement {
  const { t } = useTranslation('history');
  const canUndo = useCanUndo(hold);
  return canUndo ? (
    <UndoableRow hold={hold} />
  ) : (
    <HoldRow hold={hold} caption={t(`filters.${hold.status}`)} />
  );
}

function UndoableRow({ hold }: { hold: DecidedHold }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const elapsedMs = useMinuteClock(hold.decidedAt) - hold.decidedAt;
  const undoDecision = useAction(useActions().undoDecision);
  return (
    <HoldRow
      hold={hold}
      caption={t(`recent.${hold.status}`, { elapsed: formatElapsedTime(elapsedMs) })}
      action={
        <Chip
          label={t('common:actions.undo')}
          accessibilityLabel={t('undoDecision', { title: hold.title })}
          onPress={() => undoDecision(hold.id)}
        />
      }
    />
  );
}
