import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { hasUnsavedChanges } from '../../domain/draft/changeDraft';
import { getPendingShares } from '../../domain/draft/pendingDraft';
import { removeById } from '../../domain/records';
import { useAppState, useAppStore } from '../../libs/hooks/useAppStore';
import { ignoreError } from '../../libs/utils/ignoreError';
import { useDraftEditor } from './useDraftEditor';

/** Says that other shares wait for this form. A form with nothing to lose closes for a new share. */
export function PendingShareNotice(): ReactElement | null {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { getData, services } = useAppStore();
  const { editor, draft, photoStatus } = useDraftEditor();
  const shareCount = useAppState(
    ({ data, sharePayloads }) => getPendingShares(data, removeById(sharePayloads, draft.id)).length,
  );
  const [initialShareCount] = useState(shareCount);

  const closeUnchangedForm = useEffectEvent(() => {
    const isInUse = !navigation.isFocused() || photoStatus === 'loading';
    if (!isInUse && !hasUnsavedChanges(draft, getData(), services.appInfo.locale)) {
      editor.discardDraft().catch(ignoreError);
    }
  });
  useEffect(() => {
    if (shareCount > initialShareCount) {
      closeUnchangedForm();
    }
  }, [shareCount, initialShareCount]);

  return shareCount === 0 ? null : (
    <Notice icon="layers-outline" message={t('pendingShares', { count: shareCount })} />
  );
}
