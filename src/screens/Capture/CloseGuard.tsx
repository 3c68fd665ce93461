import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type SheetChoice } from '../../components/ConfirmSheet';
import { hasUnsavedChanges } from '../../domain/draft/changeDraft';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import { hasUnstoredInput } from '../../navigation/hasUnstoredInput';
import { useDraftEditor } from './useDraftEditor';

/** Keeps Capture open until its draft is saved, deferred or discarded, and then leaves it. */
export function CloseGuard(): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useNavigation();
  const { getData, services } = useAppStore();
  const { editor, draft, lifecycle } = useDraftEditor();
  const { openSheet, sheetProps } = useSheetVisibility();
  const deferDraft = useAction(editor.deferDraft);
  const discardDraft = useAction(editor.discardDraft);
  const isFinished = lifecycle === 'saved' || lifecycle === 'closed';
  const hasCreatedHold = lifecycle === 'saved' && draft.mode === 'create';

  usePreventRemove(!isFinished, () => {
    if (hasUnsavedChanges(draft, getData(), services.appInfo.locale)) {
      openSheet();
    } else {
      discardDraft();
    }
  });

  useEffect(() => {
    if (isFinished) {
      // With `target`, this screen is removed even when another one has opened above it.
      navigation.dispatch(state => ({ ...StackActions.pop(), target: state.key }));
    }
    if (hasCreatedHold && !navigation.getState()?.routes.some(hasUnstoredInput)) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }, [navigation, isFinished, hasCreatedHold]);

  const choices: SheetChoice[] =
    draft.mode === 'create'
      ? [
          { label: t('close.keep'), variant: 'primary', onChoose: deferDraft },
          { label: t('common:actions.discard'), variant: 'dangerText', onChoose: discardDraft },
        ]
      : [{ label: t('common:actions.discard'), variant: 'danger', onChoose: discardDraft }];
  return (
    <ConfirmSheet
      title={t(`close.${draft.mode}.title`)}
      message={t(`close.${draft.mode}.message`)}
      choices={choices}
      cancelLabel={t('common:actions.keepEditing')}
      {...sheetProps}
    />
  );
}
