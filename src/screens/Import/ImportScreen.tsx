import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { hasImportChanges } from '../../domain/import/planImport';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useActions } from '../../libs/hooks/useAppStore';
import { usePendingAction } from '../../libs/hooks/usePendingAction';
import type { ImportPreviewResult } from '../../store/actions/importActions';
import { formatImportError } from './formatImportError';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('transfer', { keyPrefix: 'import' });
  const actions = useActions();
  const [result, setResult] = useState<ImportPreviewResult | null>(null);

  useEffect(() => () => void actions.discardImport(), [actions]);

  const [chooseFile, isReading] = usePendingAction(async () => {
    setResult(await actions.previewImport());
  }, t('readFailed'));

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {result?.ok && hasImportChanges(result.value.plan) ? (
        <ImportReview preview={result.value} />
      ) : (
        <>
          <ScreenBody>
            <FileStatus result={result} />
          </ScreenBody>
          <ScreenFooter>
            <Button
              label={t(result === null ? 'chooseFile' : 'chooseAnotherFile')}
              isLoading={isReading}
              onPress={chooseFile}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

/** Explains why there is nothing to confirm: no file yet, a refused file or one with no changes. */
function FileStatus({ result }: { result: ImportPreviewResult | null }): ReactElement {
  const { t } = useTranslation('transfer', { keyPrefix: 'import' });

  function getContent(): { icon: IconName; title: string; message: string } {
    if (result === null) {
      return { icon: 'download-outline', title: t('introTitle'), message: t('introMessage') };
    }
    return result.ok
      ? { icon: 'checkmark', title: t('unchangedTitle'), message: t('unchangedMessage') }
      : { icon: 'alert', title: t('refusedTitle'), message: formatImportError(result.error) };
  }

  const content = getContent();
  useAnnouncement(content.message);
  return <EmptyState {...content} />;
}
