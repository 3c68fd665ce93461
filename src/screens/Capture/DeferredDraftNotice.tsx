import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Notice } from '../../components/Notice';
import { createEmptyDraft } from '../../domain/draft/createDraft';
import { useAction } from '../../libs/hooks/useAction';
import { useDraftEditor } from './useDraftEditor';

/** "+" reopens a deferred draft, so this is the way to add another item without discarding it. */
export function DeferredDraftNotice(): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'deferredDraft' });
  const navigation = useNavigation();
  const { editor } = useDraftEditor();

  const openEmptyDraft = useAction(async () => {
    const change = await editor.deferDraft();
    if (change.ok) {
      const initialDraft = createEmptyDraft(createUuid(), change.value);
      navigation.dispatch(StackActions.push('Capture', { initialDraft }));
    }
  });

  return (
    <Notice
      icon="create-outline"
      message={t('message')}
      action={{ label: t('startNew'), onPress: openEmptyDraft }}
    />
  );
}
