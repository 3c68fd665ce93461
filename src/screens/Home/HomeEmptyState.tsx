import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenCapture } from '../../libs/hooks/useOpenCapture';

export function HomeEmptyState({ isFirstUse }: { isFirstUse: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const openCapture = useOpenCapture();
  return (
    <EmptyState icon="bag-handle-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button
        label={t(isFirstUse ? 'empty.addFirst' : 'empty.add')}
        variant="secondary"
        onPress={openCapture}
      />
    </EmptyState>
  );
}
