import { useState } from 'react';
import { useAction } from './useAction';

/** A `useAction` that also reports whether it is running, for work that needs a spinner. */
export function usePendingAction<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): [runAction: (...args: Arguments) => Promise<void>, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  const runAction = useAction((...args: Arguments) => {
    setIsPending(true);
    return handler(...args).finally(() => setIsPending(false));
  }, failureMessage);
  return [runAction, isPending];
}
