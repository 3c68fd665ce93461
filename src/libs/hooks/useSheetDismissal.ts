import { useRef } from 'react';

interface SheetDismissal {
  /** Runs `task` once the sheet is gone, so it can navigate or open a system picker. */
  closeSheetAndRun: (task: () => void) => void;
  /** For the sheet's prop of the same name. */
  onDismissed: () => void;
}

export function useSheetDismissal(closeSheet: () => void): SheetDismissal {
  const pendingTaskRef = useRef<(() => void) | null>(null);
  return {
    closeSheetAndRun(task) {
      pendingTaskRef.current = task;
      closeSheet();
    },
    onDismissed() {
      pendingTaskRef.current?.();
      pendingTaskRef.current = null;
    },
  };
}
