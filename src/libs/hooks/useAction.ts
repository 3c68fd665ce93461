import { createContext, useEffect, useId, useRef, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from './useRequiredContext';

export interface ActionFailure {
  actionId: string;
  message: string;
  retry: () => void;
}

export const ActionFailureContext = createContext<Dispatch<
  SetStateAction<ActionFailure | null>
> | null>(null);

/**
 * Wraps an event handler that writes. Calls made while it runs are ignored, so a double tap acts
 * once. When it rejects, the user sees `failureMessage` with Retry, which runs the latest handler.
 */
export function useAction<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): (...args: Arguments) => Promise<void> {
  const { t } = useTranslation();
  const setFailure = useRequiredContext(ActionFailureContext, 'ActionFailureContext');
  const actionId = useId();
  const isRunningRef = useRef(false);
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(
    () => () => setFailure(failure => (failure?.actionId === actionId ? null : failure)),
    [actionId, setFailure],
  );

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setFailure(null);
    await handlerRef.current(...args).catch(() => {
      const message = failureMessage ?? t('saveFailed');
      setFailure({ actionId, message, retry: () => runAction(...args) });
    });
    isRunningRef.current = false;
  }

  return runAction;
}
