import { useTranslation } from 'react-i18next';
import { useAction } from '../../libs/hooks/useAction';
import { useServices } from '../../libs/hooks/useAppStore';

export function useManageSubscription(): () => void {
  const { t } = useTranslation('settings');
  const { billing } = useServices();
  return useAction(async () => {
    const result = await billing.openSubscriptionManagement();
    if (!result.ok && result.error.code !== 'cancelled') {
      throw new Error(`openSubscriptionManagement failed with code "${result.error.code}"`);
    }
  }, t('subscription.manageFailed'));
}
