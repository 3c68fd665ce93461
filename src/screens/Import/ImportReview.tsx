import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useActions } from '../../libs/hooks/useAppStore';
import type { ImportPreview } from '../../store/actions/importActions';
import { ImportConfirmation } from './ImportConfirmation';
import { ImportSummary } from './ImportSummary';

export function ImportReview({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('transfer');
  const actions = useActions();
  const [isImporting, setIsImporting] = useState(false);
  const [isImported, setIsImported] = useState(false);
  // Leaving the screen deletes the picked file, from which photos are still being copied.
  usePreventRemove(isImporting, () => {});

  const confirmImport = useAction(async () => {
    setIsImporting(true);
    await actions.confirmImport(preview.file).finally(() => setIsImporting(false));
    setIsImported(true);
  }, t('import.writeFailed'));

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
