import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { DoubleTapBlocker } from '../components/DoubleTapBlocker';

/** Wraps every stack screen, so a double tap that opens or reveals it presses nothing on it. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapBlocker />}
    </>
  );
}
