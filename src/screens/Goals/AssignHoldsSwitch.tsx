import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { isAssignableHold } from '../../domain/goal/goalAssignment';
import { sumPrices } from '../../domain/hold/sumPrices';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { GoalForm } from './useGoalForm';

/** Shown only while active holds in the form's currency have no goal. */
export function AssignHoldsSwitch({ form }: { form: GoalForm }): ReactElement | null {
  const { t } = useTranslation('goals', { keyPrefix: 'form.assignHolds' });
  const { formatAmount } = useFormatter();
  const { currency } = form.values;
  const holds = useAppData(data => data.holds.filter(hold => isAssignableHold(hold, currency)));
  const count = holds.length;
  return count === 0 ? null : (
    <RowGroup>
      <SwitchRow
        label={t('label', { count })}
        description={t('description', { count, amount: formatAmount(sumPrices(holds), currency) })}
        isOn={form.shouldAssignHolds}
        onChange={form.setShouldAssignHolds}
      />
    </RowGroup>
  );
}
