import { useRef, useState } from 'react';
import type { SheetVisibilityProps } from '../../components/Sheet';

interface ConfirmableSheet {
  sheetProps: SheetVisibilityProps & { onDismissed: () => void };
  openSheet: () => void;
  confirmSheet: () => void;
}

/** Calls `onConfirmed` once the sheet is gone, so it can open a share sheet or replace the screen. */
export function useConfirmableSheet(onConfirmed: () => void): ConfirmableSheet {
  const [isVisible, setIsVisible] = useState(false);
  const isConfirmedRef = useRef(false);

  function handleDismissed(): void {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onConfirmed();
    }
  }

  return {
    sheetProps: { isVisible, onClose: () => setIsVisible(false), onDismissed: handleDismissed },
    openSheet: () => setIsVisible(true),
    confirmSheet() {
      isConfirmedRef.current = true;
      setIsVisible(false);
    },
  };
}
