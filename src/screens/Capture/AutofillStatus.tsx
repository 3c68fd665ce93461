import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import type { HoldDraft } from '../../domain/draft/holdDraft';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import type { PageStatus } from '../../store/capture/draftState';

const PILL_PROPS = {
  loading: { isLoading: true },
  page: { tone: 'success', icon: 'checkmark' },
  share: { tone: 'success', icon: 'checkmark' },
  uncertain: { tone: 'accent', icon: 'alert-circle-outline' },
  offline: { icon: 'cloud-offline-outline' },
  unreadable: { icon: 'alert-circle-outline' },
  noPrice: {},
} satisfies Record<string, Partial<ComponentProps<typeof StatusPill>>>;

type Status = keyof typeof PILL_PROPS;

interface AutofillStatusProps {
  draft: HoldDraft;
  pageStatus: PageStatus;
}

export function AutofillStatus({ draft, pageStatus }: AutofillStatusProps): ReactElement | null {
  const status = getStatus(draft, pageStatus);
  return status && <AnnouncedPill status={status} />;
}

function AnnouncedPill({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'status' });
  useAnnouncement(t(status));
  return <StatusPill label={t(status)} {...PILL_PROPS[status]} />;
}

function getStatus({ priceSource, priceText }: HoldDraft, pageStatus: PageStatus): Status | null {
  if (pageStatus === 'loading') {
    return 'loading';
  }
  if (priceSource !== 'user') {
    return priceSource;
  }
  if (priceText !== '' || pageStatus === 'idle') {
    return null;
  }
  return pageStatus === 'loaded' ? 'noPrice' : pageStatus;
}
