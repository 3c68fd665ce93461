import { useState } from 'react';
import { useStore } from 'zustand';
import { validateDraft, type DraftErrors } from '../../domain/draft/validateDraft';
import { useAction } from '../../libs/hooks/useAction';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { usePaywall } from '../../libs/hooks/usePaywall';
import type { DraftEditor } from '../../store/capture/draftEditor';
import type { InputRefs } from './inputRefs';

interface SaveDraft {
  /** Empty until the first attempt to save. From then on they follow each keystroke. */
  errors: DraftErrors;
  saveDraft: () => void;
}

export function useSaveDraft(editor: DraftEditor, inputRefs: InputRefs): SaveDraft {
  const { locale } = useFormatter();
  const openPaywall = usePaywall();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = validateDraft(
    useStore(editor.state, state => state.draft),
    locale,
  );

  const submitDraft = useAction(async (onHoldLimit?: () => void) => {
    setHasSubmitted(true);
    if (!validation.ok) {
      focusFirstInvalidInput(validation.error, inputRefs);
      return;
    }
    const change = await editor.saveHold(validation.value);
    if (!change.ok && change.error === 'holdLimit') {
      onHoldLimit?.();
    }
  });

  return {
    errors: hasSubmitted && !validation.ok ? validation.error : {},
    saveDraft: () => submitDraft(() => openPaywall('holdLimit', submitDraft)),
  };
}

function focusFirstInvalidInput(
  errors: DraftErrors,
  { titleRef, linkRef, priceRef }: InputRefs,
): void {
  if (errors.title) {
    titleRef.current?.focus();
  } else if (errors.url) {
    linkRef.current?.focus();
  } else if (errors.price) {
    priceRef.current?.focus();
  }
}
