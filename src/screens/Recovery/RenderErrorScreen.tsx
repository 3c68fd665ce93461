import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { useExport } from '../../libs/hooks/useExport';

/** Also offers export, because an error that recurs would keep the user from Settings. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(['recovery', 'common', 'transfer']);
  const { exportData, isExporting, errorMessage } = useExport();
  // An export that was refused for its size is repeated without photos.
  const includePhotos = errorMessage === null;
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="construct-outline"
          title={t('renderError.title')}
          message={t('renderError.message')}
        />
      </ScreenBody>
      <ScreenFooter>
        {errorMessage !== null && <FieldError isCentered message={errorMessage} />}
        <Button label={t('common:actions.retry')} onPress={resetErrorBoundary} />
        <Button
          label={t('transfer:export.title')}
          variant="text"
          isLoading={isExporting}
          onPress={() => exportData({ includePhotos })}
        />
      </ScreenFooter>
    </Screen>
  );
}
