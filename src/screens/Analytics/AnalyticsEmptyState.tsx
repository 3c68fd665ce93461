import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/Screen';
import { useOpenCapture } from '../../libs/hooks/useOpenCapture';
import type { TabScreenProps } from '../../navigation/routes';

export function AnalyticsEmptyState({ hasHolds }: { hasHolds: boolean }): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation<TabScreenProps<'Analytics'>['navigation']>();
  const openCapture = useOpenCapture();
  return (
    <ScreenBody>
      <EmptyState icon="stats-chart-outline" title={t('empty.title')} message={t('empty.message')}>
        <Button
          label={t(hasHolds ? 'empty.showHolds' : 'empty.addHold')}
          variant="secondary"
          onPress={hasHolds ? () => navigation.navigate('Home') : openCapture}
        />
      </EmptyState>
    </ScreenBody>
  );
}
