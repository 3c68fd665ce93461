import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../libs/hooks/useRequiredContext';
import type { DraftEditor } from '../../store/capture/draftEditor';
import type { DraftSnapshot } from '../../store/capture/draftState';

export const DraftEditorContext = createContext<DraftEditor | null>(null);

/** Returns the open form's editor with its current state. */
export function useDraftEditor(): DraftSnapshot & { editor: DraftEditor } {
  const editor = useRequiredContext(DraftEditorContext, 'DraftEditorContext');
  return { editor, ...useStore(editor.state) };
}
