import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import type { HoldDraft } from '../../domain/draft/holdDraft';
import type { PageStatus } from '../../store/capture/draftState';

interface AutofillStatusProps {
  draft: HoldDraft;
  pageStatus: PageStatus;
}

export function AutofillStatus({ draft, pageStatus }: AutofillStatusProps): ReactElement | null {
  const { t } = useTranslation('capture');
  const { priceSource, priceText } = draft;
  if (pageStatus === 'loading') {
    return <StatusPill isLoading label={t('status.loading')} />;
  }
  if (priceSource === 'uncertain') {
    return <StatusPill tone="accent" icon="alert-circle-outline" label={t('status.uncertain')} />;
  }
  if (priceSource !== 'user') {
    return <StatusPill tone="success" icon="checkmark" label={t(`status.${priceSource}`)} />;
  }
  if (priceText !== '' || pageStatus === 'idle') {
    return null;
  }
  return pageStatus === 'offline' ? (
    <StatusPill icon="cloud-offline-outline" label={t('status.offline')} />
  ) : (
    <StatusPill label={t('status.noPrice')} />
  );
}
