import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalMismatchNotice } from '../../components/GoalMismatchNotice';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { canCreditGoal } from '../../domain/goal/goalCredit';
import type { Hold } from '../../domain/hold/hold';
import { canWatchPrice } from '../../domain/priceCheck/priceCheckSchedule';
import { formatCooldown } from '../../libs/format/formatDuration';
import { formatGoalName } from '../../libs/format/formatNames';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useGoal, useTier } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { usePaywall } from '../../libs/hooks/usePaywall';

export function HoldFields({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('holdDetail');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const goal = useGoal(hold.goalId);
  return (
    <>
      <RowGroup isPlain>
        {canWatchPrice(hold) && <PriceAlertRow hold={hold} />}
        {hold.note !== null && (
          <ListRow icon="document-text-outline" label={t('note')} description={hold.note} />
        )}
        {goal !== null && (
          <ListRow
            icon="flag-outline"
            label={t('goal')}
            value={formatGoalName(goal)}
            onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id }, { pop: true })}
          />
        )}
        <ListRow
          icon="hourglass-outline"
          label={t('wait')}
          value={formatCooldown(hold.cooldownHours)}
        />
        {hold.extensionsUsed > 0 && (
          <ListRow
            icon="refresh-outline"
            label={t('heldLonger')}
            value={t('extensionCount', { count: hold.extensionsUsed })}
          />
        )}
        <ListRow
          icon="calendar-clear-outline"
          label={t('added')}
          value={formatDate(hold.createdAt)}
        />
      </RowGroup>
      {goal !== null && !canCreditGoal(goal, hold.currency) && (
        <GoalMismatchNotice goal={goal} holdCurrency={hold.currency} />
      )}
    </>
  );
}

function PriceAlertRow({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('holdDetail');
  const actions = useActions();
  const { hasPriceAlerts } = useTier();
  const openPaywall = usePaywall();
  const setPriceAlert = useAction(async (isOn: boolean) => {
    await actions.setPriceAlert(hold.id, isOn);
    actions.checkPrices();
  });
  const rowProps = { icon: 'notifications-outline', label: t('price.alert') } as const;
  return hasPriceAlerts ? (
    <SwitchRow {...rowProps} isOn={hold.priceAlertOn} onChange={setPriceAlert} />
  ) : (
    <ListRow
      {...rowProps}
      description={t('price.locked')}
      hasPlusBadge
      onPress={() => openPaywall('priceAlert', () => setPriceAlert(true))}
    />
  );
}
