import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../libs/hooks/useAppStore';
import { useScrollIntoView } from '../../libs/hooks/useScrollIntoView';
import { SheetListenerContext } from '../../libs/hooks/useSheetVisibility';
import type { StackScreenProps } from '../../navigation/routes';
import { createDraftEditor } from '../../store/capture/draftEditor';
import { CategoryChips } from './CategoryChips';
import { CloseGuard } from './CloseGuard';
import { DeferredDraftNotice } from './DeferredDraftNotice';
import { DuplicateNotice } from './DuplicateNotice';
import { ItemCard } from './ItemCard';
import { LinkField } from './LinkField';
import { OptionRows } from './OptionRows';
import { PendingShareNotice } from './PendingShareNotice';
import { PriceSection } from './PriceSection';
import { SaveFooter } from './SaveFooter';
import { TitleField } from './TitleField';
import { useAutofillRetry } from './useAutofillRetry';
import { DraftEditorContext, useDraftEditor } from './useDraftEditor';
import { useFieldFocus } from './useFieldFocus';
import { useSaveDraft } from './useSaveDraft';

/** Creates a hold or edits one, depending on the draft's mode. */
export function CaptureScreen({ route }: StackScreenProps<'Capture'>): ReactElement {
  const store = useAppStore();
  const { initialDraft, photoUri } = route.params;
  const [editor] = useState(() => createDraftEditor(store, initialDraft));

  useEffect(() => {
    editor.loadAttachments();
  }, [editor]);
  useEffect(() => {
    if (photoUri !== undefined) {
      editor.addPhoto(photoUri);
    }
  }, [editor, photoUri]);

  return (
    <DraftEditorContext value={editor}>
      <CaptureForm wasDeferred={initialDraft.isDeferred} />
    </DraftEditorContext>
  );
}

function CaptureForm({ wasDeferred }: { wasDeferred: boolean }): ReactElement {
  const { t } = useTranslation('capture');
  const { editor, draft } = useDraftEditor();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPriceFocused, setIsPriceFocused] = useState(false);
  const { autoFocusedField, titleRef, linkRef, priceRef, noteRef } = useFieldFocus(isSheetVisible);
  const { errors, saveDraft } = useSaveDraft({ titleRef, linkRef, priceRef, noteRef });
  const { scrollViewRef, onViewportLayout, onSectionLayout } = useScrollIntoView(isPriceFocused);
  useAutofillRetry();

  return (
    <SheetListenerContext value={setIsSheetVisible}>
      <Screen>
        <ScreenHeader dismissal="close" title={t(`screenTitle.${draft.mode}`)} />
        <ScreenBody
          ref={scrollViewRef}
          onLayout={onViewportLayout}
          contentContainerStyle={styles.body}
        >
          {wasDeferred && <DeferredDraftNotice />}
          <PendingShareNotice />
          <ItemCard onRename={() => titleRef.current?.focus()}>
            <TitleField
              inputRef={titleRef}
              error={errors.title}
              autoFocus={autoFocusedField === 'title'}
              onSubmitEditing={() => priceRef.current?.focus()}
            />
            <LinkField inputRef={linkRef} error={errors.url} />
          </ItemCard>
          <DuplicateNotice draftId={draft.id} urlText={draft.urlText} />
          <PriceSection
            inputRef={priceRef}
            error={errors.price}
            autoFocus={autoFocusedField === 'price'}
            onFocusChange={setIsPriceFocused}
            onLayout={onSectionLayout}
          />
          <CategoryChips
            selectedCategory={draft.category}
            onChange={category => editor.changeValues({ category })}
          />
          <OptionRows noteRef={noteRef} />
        </ScreenBody>
        <SaveFooter onSave={saveDraft} />
        <CloseGuard />
      </Screen>
    </SheetListenerContext>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 4, gap: 12 },
});
