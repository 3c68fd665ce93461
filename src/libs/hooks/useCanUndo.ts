import { canUndoDecision } from '../../domain/hold/decision';
import type { Hold } from '../../domain/hold/hold';
import { useClockValue } from './useClockValue';

export function useCanUndo(hold: Hold): boolean {
  return useClockValue(nowMs => canUndoDecision(hold, nowMs));
}
