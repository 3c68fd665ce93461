import { useState } from 'react';
import type { Hold } from '../../domain/hold/hold';
import { useHold } from '../../libs/hooks/useAppStore';

/**
 * Returns null when there is nothing to ask or confirm: the hold was deleted, or it is waiting
 * without an extension because the clock was set back.
 */
export function useDecisionHold(holdId: string): Hold | null {
  const hold = useHold(holdId);
  const [extensionCountWhenReady, setExtensionCountWhenReady] = useState(hold?.extensionsUsed);
  const hasSameExtensionCount = hold?.extensionsUsed === extensionCountWhenReady;
  if (hold?.status === 'ready' && !hasSameExtensionCount) {
    setExtensionCountWhenReady(hold.extensionsUsed);
  }
  return hold?.status === 'waiting' && hasSameExtensionCount ? null : hold;
}
