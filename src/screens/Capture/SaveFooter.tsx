import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CooldownEndText } from '../../components/CooldownEndText';
import { FieldError } from '../../components/FieldError';
import { ScreenFooter } from '../../components/Screen';
import { getDraftCooldownHours } from '../../domain/draft/getDraftCooldownHours';
import { isActiveHold } from '../../domain/hold/holdStatus';
import { useAppData, useHold } from '../../libs/hooks/useAppStore';
import { useDraftEditor } from './useDraftEditor';

interface SaveFooterProps {
  onSave: () => void;
}

export function SaveFooter({ onSave }: SaveFooterProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { draft } = useDraftEditor();
  const hold = useHold(draft.id);
  const cooldownHours = useAppData(data => getDraftCooldownHours(draft, data));
  const isNewHold = draft.mode === 'create';
  const canSave = isNewHold || (hold !== null && isActiveHold(hold));
  return (
    <ScreenFooter>
      {!canSave && <FieldError isCentered message={t('noLongerEditable')} />}
      {(isNewHold || hold?.status === 'waiting') && (
        <CooldownEndText cooldownHours={cooldownHours} startMs={hold?.cooldownStartedAt} />
      )}
      <Button label={t('common:actions.save')} isDisabled={!canSave} onPress={onSave} />
    </ScreenFooter>
  );
}
