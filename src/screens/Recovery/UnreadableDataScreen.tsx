import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import { usePendingAction } from '../../libs/hooks/usePendingAction';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import type { LoadError } from '../../storage/repository';
import { deleteAllData } from '../../store/deleteAllData';

export function UnreadableDataScreen({ error }: { error: LoadError }): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const store = useAppStore();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const { openSheet, sheetProps } = useSheetVisibility();

  const [retryLoad, isRetrying] = usePendingAction(async () => {
    const isLoaded = await store.loadData();
    setHasRetryFailed(!isLoaded);
  });
  const [exportRawData, isExporting] = usePendingAction(
    store.actions.exportRawData,
    t('exportFailed'),
  );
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
        {hasRetryFailed && !isRetrying && <FieldError isCentered message={t('retryFailed')} />}
        <Button label={t('common:actions.retry')} isLoading={isRetrying} onPress={retryLoad} />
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
          onPress={openSheet}
        />
      </ScreenFooter>
      <ConfirmSheet
        title={t('reset.title')}
        message={t('reset.message')}
        choices={[{ label: t('reset.confirm'), variant: 'danger', onChoose: resetApp }]}
        {...sheetProps}
      />
    </Screen>
  );
}
