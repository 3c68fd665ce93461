import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAction } from '../../libs/hooks/useAction';
import { useActions } from '../../libs/hooks/useAppStore';
import { useManageSubscription } from './useManageSubscription';

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'subscription' });
  const actions = useActions();
  const manageSubscription = useManageSubscription();
  const [restoreStatus, setRestoreStatus] = useState<string>();

  async function requestRestoreStatus(): Promise<string> {
    const result = await actions.restorePurchases();
    if (result.ok) {
      return t(`restoreStatuses.${result.value.isPlus ? 'restored' : 'nothingToRestore'}`);
    }
    const { error } = result;
    return error.code === 'refused'
      ? t('restoreStatuses.refused', { reason: error.reason })
      : t(`restoreStatuses.${error.code}`);
  }

  const restorePurchases = useAction(async () => {
    setRestoreStatus(t('restoreStatuses.pending'));
    const status = await requestRestoreStatus().finally(() => setRestoreStatus(undefined));
    setRestoreStatus(status);
    AccessibilityInfo.announceForAccessibility(status);
  });

  return (
    <RowGroup title={t('title')}>
      <ListRow
        icon="refresh-outline"
        label={t('restore')}
        description={restoreStatus}
        onPress={restorePurchases}
      />
      <ListRow icon="card-outline" label={t('manage')} onPress={manageSubscription} />
    </RowGroup>
  );
}
