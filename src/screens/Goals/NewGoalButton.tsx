import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { canAddGoal } from '../../domain/tier/tierRules';
import { useAppData } from '../../libs/hooks/useAppStore';
import { usePaywall } from '../../libs/hooks/usePaywall';

export function NewGoalButton(): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const canCreateGoal = useAppData(canAddGoal);
  const openPaywall = usePaywall();
  const openForm = (): void => navigation.navigate('GoalForm');
  return (
    <Button
      label={t('create')}
      icon="add"
      variant="secondary"
      hasPlusBadge={!canCreateGoal}
      onPress={canCreateGoal ? openForm : () => openPaywall('goalLimit', openForm)}
    />
  );
}
