import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { getPendingAutofillUrl } from '../../domain/draft/autofill';
import { isFieldTouched } from '../../domain/draft/changeDraft';
import type { HoldDraft } from '../../domain/draft/holdDraft';
import type { Settings } from '../../domain/settings/settings';
import { useAppStore } from '../../libs/hooks/useAppStore';
import { useDraftEditor } from './useDraftEditor';

export type Focusable = Pick<TextInput, 'focus'>;
type RequiredField = 'title' | 'price';

export interface FieldRefs {
  titleRef: RefObject<TextInput | null>;
  linkRef: RefObject<TextInput | null>;
  priceRef: RefObject<TextInput | null>;
  noteRef: RefObject<Focusable | null>;
}

interface FieldFocus extends FieldRefs {
  autoFocusedField: RequiredField | null;
}

/** Focuses what the user still has to type, and removes the focus when another screen opens. */
export function useFieldFocus(isSheetVisible: boolean): FieldFocus {
  const navigation = useNavigation();
  const { getData } = useAppStore();
  const { draft, pageStatus, lifecycle } = useDraftEditor();
  const [autoFocusedField] = useState(() => getAutoFocusedField(draft, getData().settings));
  const titleRef = useRef<TextInput>(null);
  const linkRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  const noteRef = useRef<Focusable>(null);

  const focusMissingField = useEffectEvent(() => {
    const isFormOnTop = lifecycle === 'open' && navigation.isFocused() && !isSheetVisible;
    const isTypingTitle = isFieldTouched(draft, 'title') && titleRef.current?.isFocused();
    const field = getFirstMissingField(draft);
    if (field !== null && isFormOnTop && !isTypingTitle && !priceRef.current?.isFocused()) {
      const inputRef = field === 'title' ? titleRef : priceRef;
      inputRef.current?.focus();
    }
  });
  useEffect(() => {
    if (pageStatus !== 'idle' && pageStatus !== 'loading') {
      focusMissingField();
    }
  }, [pageStatus]);

  // The native stack leaves the keyboard open over the next screen.
  useEffect(
    () =>
      navigation.addListener('blur', () =>
        [titleRef, linkRef, priceRef].forEach(inputRef => inputRef.current?.blur()),
      ),
    [navigation],
  );

  return { autoFocusedField, titleRef, linkRef, priceRef, noteRef };
}

/** The keyboard stays closed when a page may fill the form. */
function getAutoFocusedField(draft: HoldDraft, settings: Settings): RequiredField | null {
  return getPendingAutofillUrl(draft, settings) === null ? getFirstMissingField(draft) : null;
}

function getFirstMissingField(draft: HoldDraft): RequiredField | null {
  if (draft.title === '') {
    return 'title';
  }
  return draft.priceText === '' ? 'price' : null;
}
