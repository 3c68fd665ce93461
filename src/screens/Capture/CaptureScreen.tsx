import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CooldownEndText } from '../../components/CooldownEndText';
import { FieldError } from '../../components/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MAX_NOTE_LENGTH } from '../../domain/hold/hold';
import { isDecidedHold } from '../../domain/hold/holdStatus';
import { useAppStore, useHold } from '../../libs/hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { createDraftEditor } from '../../store/capture/draftEditor';
import { CategoryChips } from './CategoryChips';
import { CloseGuard } from './CloseGuard';
import { DuplicateNotice } from './DuplicateNotice';
import { ItemCard } from './ItemCard';
import { OptionRows } from './OptionRows';
import { PhotoSheet } from './PhotoSheet';
import { PriceSection } from './PriceSection';
import { useSaveDraft } from './useSaveDraft';

/** Creates a hold or edits one, depending on the draft's mode. */
export function CaptureScreen({ route }: StackScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const store = useAppStore();
  const { initialDraft, photoUri } = route.params;
  const [editor] = useState(() => createDraftEditor(store, initialDraft));
  const draft = useStore(editor.state, state => state.draft);
  const editedHold = useHold(draft.mode === 'edit' ? draft.id : null);
  const titleRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  const linkRef = useRef<TextInput>(null);
  const inputRefs = { titleRef, priceRef, linkRef };
  const { errors, saveDraft } = useSaveDraft(editor, inputRefs);
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);
  const openPhotoSheet = (): void => setIsPhotoSheetVisible(true);

  useEffect(() => {
    editor.loadAttachments();
  }, [editor]);
  useEffect(() => {
    if (photoUri !== undefined) {
      editor.addPhoto(photoUri);
    }
  }, [editor, photoUri]);

  return (
    <Screen>
      <ScreenHeader dismissal="close" title={t(`screenTitle.${draft.mode}`)} />
      <ScreenBody contentContainerStyle={styles.body}>
        <ItemCard editor={editor} errors={errors} onPressPhoto={openPhotoSheet} {...inputRefs} />
        <DuplicateNotice draftId={draft.id} urlText={draft.urlText} />
        <PriceSection editor={editor} error={errors.price} {...inputRefs} />
        <CategoryChips
          selectedCategory={draft.category}
          onChange={category => editor.changeValues({ category })}
        />
        <OptionRows editor={editor} editedHold={editedHold} onPressPhoto={openPhotoSheet} />
      </ScreenBody>
      <ScreenFooter>
        {errors.note && (
          <FieldError
            isCentered
            message={t('note.tooLong', { length: draft.note.trim().length, max: MAX_NOTE_LENGTH })}
          />
        )}
        {editedHold !== null && isDecidedHold(editedHold) && (
          <FieldError isCentered message={t('noLongerEditable')} />
        )}
        {(editedHold === null || editedHold.status === 'waiting') && (
          <CooldownEndText
            cooldownHours={draft.cooldownHours}
            startMs={editedHold?.cooldownStartedAt}
          />
        )}
        <Button label={t('common:actions.save')} onPress={saveDraft} />
      </ScreenFooter>
      <PhotoSheet
        editor={editor}
        isVisible={isPhotoSheetVisible}
        onClose={() => setIsPhotoSheetVisible(false)}
      />
      <CloseGuard editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 4, gap: 12 },
});
