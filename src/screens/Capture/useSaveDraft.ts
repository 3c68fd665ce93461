import { useState } from 'react';
import { validateDraft, type DraftErrors } from '../../domain/draft/validateDraft';
import { useAction } from '../../libs/hooks/useAction';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { useDraftEditor } from './useDraftEditor';
import type { FieldRefs } from './useFieldFocus';

interface SaveDraft {
  /** Empty until the first attempt to save. From then on they follow each keystroke. */
  errors: DraftErrors;
  saveDraft: () => void;
}

export function useSaveDraft(fieldRefs: FieldRefs): SaveDraft {
  const { editor, draft } = useDraftEditor();
  const { locale } = useFormatter();
  const openPaywall = usePaywall();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = validateDraft(draft, locale);

  const submitDraft = useAction(async (onHoldLimit?: () => void) => {
    setHasSubmitted(true);
    if (!validation.ok) {
      focusFirstInvalidField(validation.error, fieldRefs);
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

function focusFirstInvalidField(errors: DraftErrors, fieldRefs: FieldRefs): void {
  if (errors.title) {
    fieldRefs.titleRef.current?.focus();
  } else if (errors.url) {
    fieldRefs.linkRef.current?.focus();
  } else if (errors.price) {
    fieldRefs.priceRef.current?.focus();
  } else {
    fieldRefs.noteRef.current?.focus();
  }
}
