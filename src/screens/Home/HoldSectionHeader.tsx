import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { getRemainingHoldCount } from '../../domain/tier/tierRules';
import { useAppData } from '../../libs/hooks/useAppStore';

interface HoldSectionHeaderProps {
  status: 'ready' | 'waiting';
  holdCount: number;
}

export function HoldSectionHeader({ status, holdCount }: HoldSectionHeaderProps): ReactElement {
  const { t } = useTranslation('home');
  const remainingCount = useAppData(getRemainingHoldCount);
  const isLimitShown = status === 'waiting' && Number.isFinite(remainingCount);
  return (
    <SectionHeader
      title={t(`${status}Title`)}
      detail={isLimitShown ? t('freeSpots', { count: remainingCount }) : String(holdCount)}
    />
  );
}
