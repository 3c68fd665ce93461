import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getPendingShares } from '../../domain/draft/pendingDraft';
import { useAppState } from '../../libs/hooks/useAppStore';

/** Acknowledges a share that waits for the Capture form beneath the goal form. */
export function QueuedShareNotice(): ReactElement | null {
  const { t } = useTranslation('goals');
  const count = useAppState(
    ({ data, sharePayloads }) => getPendingShares(data, sharePayloads).length,
  );
  return count === 0 ? null : (
    <Notice icon="layers-outline" message={t('form.queuedShares', { count })} />
  );
}
