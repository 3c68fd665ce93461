import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '../domain/goal/goal';
import { Notice } from './Notice';

interface GoalMismatchNoticeProps {
  goal: Goal;
  holdCurrency: string;
}

export function GoalMismatchNotice({ goal, holdCurrency }: GoalMismatchNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="information-circle-outline"
      message={t('goalCurrencyMismatch', {
        holdCurrency,
        goal: goal.name,
        goalCurrency: goal.currency,
      })}
    />
  );
}
