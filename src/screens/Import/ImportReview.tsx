import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { useActions } from '../../libs/hooks/useAppStore';
import { usePendingAction } from '../../libs/hooks/usePendingAction';
import type { ImportPreview } from '../../store/actions/importActions';
import { ImportConfirmation } from './ImportConfirmation';
import { ImportSummary } from './ImportSummary';

export function ImportReview({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('transfer');
  const actions = useActions();
  const [isImported, setIsImported] = useState(false);
  const [confirmImport, isImporting] = usePendingAction(async () => {
    await actions.confirmImport(preview.file);
    setIsImported(true);
  }, t('import.writeFailed'));

  // Leaving the screen deletes the picked file, from which photos are still being copied.
  usePreventRemove(isImporting, () => {});

  return isImported ? (
    <ImportConfirmation />
  ) : (
    <>
      <ScreenBody>
        <ImportSummary {...preview} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('import.confirm')} isLoading={isImporting} onPress={confirmImport} />
      </ScreenFooter>
    </>
  );
}
