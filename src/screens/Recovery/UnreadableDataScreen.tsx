import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import type { LoadError } from '../../storage/repository';
import { deleteAllData } from '../../store/deleteAllData';

export function UnreadableDataScreen({ error }: { error: LoadError }): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const store = useAppStore();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const [isExporting, setIsExporting] = useState(false);
  const [isResetSheetVisible, setIsResetSheetVisible] = useState(false);

  const retryLoad = useAction(async () => {
    setRetryStatus('pending');
    setRetryStatus((await store.loadData()) ? 'idle' : 'failed');
  });
  const exportRawData = useAction(() => {
    setIsExporting(true);
    return store.actions.exportRawData().finally(() => setIsExporting(false));
  }, t('exportFailed'));
  const resetApp = useAction(() => deleteAllData(store), t('reset.failed'));

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={error === 'newerVersion' ? 'arrow-up' : 'alert'}
          title={t(`${error}.title`)}
          message={t(`${error}.message`)}
        />
      </ScreenBody>
      <ScreenFooter>
        {retryStatus === 'failed' && <FieldError isCentered message={t('retryFailed')} />}
        <Button
          label={t('common:actions.retry')}
          isLoading={retryStatus === 'pending'}
          onPress={retryLoad}
        />
        <Button
          label={t('exportRawData')}
          variant="secondary"
          isLoading={isExporting}
          onPress={exportRawData}
        />
        <Button
          label={t('reset.open')}
          variant="dangerText"
          isDisabled={isExporting}
          onPress={() => setIsResetSheetVisible(true)}
        />
      </ScreenFooter>
      <ConfirmSheet
        isVisible={isResetSheetVisible}
        title={t('reset.title')}
        message={t('reset.message')}
        choices={[{ label: t('reset.confirm'), variant: 'danger', onChoose: resetApp }]}
        onClose={() => setIsResetSheetVisible(false)}
      />
    </Screen>
  );
}
