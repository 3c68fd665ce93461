import { useEffect } from 'react';
import { useServices } from '../../libs/hooks/useAppStore';
import { useDraftEditor } from './useDraftEditor';

/** Reads a link that failed offline again when the connection returns. */
export function useAutofillRetry(): void {
  const { connectivity } = useServices();
  const { editor, pageStatus } = useDraftEditor();
  useEffect(() => {
    if (pageStatus !== 'offline') {
      return undefined;
    }
    return connectivity.onChange(isOnline => {
      if (isOnline) {
        editor.fillFromLink();
      }
    });
  }, [connectivity, editor, pageStatus]);
}
