import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet, type SheetChoice } from '../../components/ConfirmSheet';
import { hasUnsavedChanges } from '../../domain/draft/changeDraft';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import type { DraftEditor } from '../../store/capture/draftEditor';

/** Keeps Capture open until its draft is saved, kept or discarded, and then leaves it. */
export function CloseGuard({ editor }: { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { getData, services } = useAppStore();
  const { draft, lifecycle } = useStore(editor.state);
  const [isConfirming, setIsConfirming] = useState(false);
  const deferDraft = useAction(editor.deferDraft);
  const discardDraft = useAction(editor.discardDraft);
  const isFinished = lifecycle === 'saved' || lifecycle === 'closed';
  const hasCreatedHold = lifecycle === 'saved' && draft.mode === 'create';

  usePreventRemove(!isFinished, () => {
    if (hasUnsavedChanges(draft, getData(), services.appInfo.locale)) {
      setIsConfirming(true);
    } else {
      discardDraft();
    }
  });

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
    if (hasCreatedHold) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }, [navigation, isFinished, hasCreatedHold]);

  const keepChoice: SheetChoice = {
    label: t('close.keep'),
    variant: 'primary',
    onChoose: deferDraft,
  };
  const discardChoice: SheetChoice = {
    label: t('close.discard'),
    variant: 'danger',
    onChoose: discardDraft,
  };
  return (
    <ConfirmSheet
      isVisible={isConfirming}
      title={t(`close.${draft.mode}.title`)}
      message={t(`close.${draft.mode}.message`)}
      choices={
        draft.mode === 'create'
          ? [keepChoice, { ...discardChoice, variant: 'dangerText' }]
          : [discardChoice]
      }
      cancelLabel={t('close.cancel')}
      onClose={() => setIsConfirming(false)}
    />
  );
}
