import { createContext, use, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SheetVisibilityProps } from '../../components/Sheet';

/** Tells a form when a sheet covers it, so that it does not focus an input behind the sheet. */
export const SheetListenerContext = createContext<((isVisible: boolean) => void) | null>(null);

interface SheetVisibility {
  openSheet: () => void;
  sheetProps: SheetVisibilityProps;
}

export function useSheetVisibility(): SheetVisibility {
  const notifyForm = use(SheetListenerContext);
  const [isVisible, setIsVisible] = useState(false);

  function setVisibility(isNowVisible: boolean): void {
    setIsVisible(isNowVisible);
    notifyForm?.(isNowVisible);
  }

  return {
    openSheet() {
      // An input that keeps the focus would bring the keyboard back when the sheet closes.
      Keyboard.dismiss();
      setVisibility(true);
    },
    sheetProps: { isVisible, onClose: () => setVisibility(false) },
  };
}
