import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { TRANSITION_DURATION_MS } from '../libs/theme';
import { TextField } from './TextField';

/**
 * A TextField that takes the focus once its sheet has slid in. With `autoFocus`, Android asks for
 * the keyboard before the sheet's window can have the focus, and shows none.
 */
export function SheetTextField(
  props: Omit<ComponentProps<typeof TextField>, 'ref' | 'autoFocus'>,
): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <TextField ref={inputRef} {...props} />;
}
