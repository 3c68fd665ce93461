import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { canAddGoal } from '../../domain/tier/tierRules';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';
import { usePaywall } from '../../libs/hooks/usePaywall';

export function RestoreGoalButton({ goalId }: { goalId: string }): ReactElement {
  const { t } = useTranslation('goals');
  const actions = useActions();
  const canRestoreGoal = useAppData(canAddGoal);
  const openPaywall = usePaywall();
  const restoreGoal = useAction(() => actions.restoreGoal(goalId));
  return (
    <Button
      label={t('archive.restore')}
      variant="secondary"
      hasPlusBadge={!canRestoreGoal}
      onPress={canRestoreGoal ? restoreGoal : () => openPaywall('goalLimit', restoreGoal)}
    />
  );
}
