import type { DataChange } from '../../domain/appData';
import { decideHold, extendHold, undoDecision } from '../../domain/hold/decision';
import type { Decision, HoldInput } from '../../domain/hold/hold';
import { createHold, deleteHold, editHold } from '../../domain/hold/holdEditing';
import { setPriceAlert } from '../../domain/priceCheck/priceCheckSchedule';
import type { StoreContext } from '../storeContext';

export interface HoldActions {
  createHold(holdId: string, input: HoldInput): Promise<DataChange>;
  editHold(holdId: string, input: HoldInput): Promise<DataChange>;
  deleteHold(holdId: string): Promise<DataChange>;
  decideHold(holdId: string, decision: Decision): Promise<DataChange>;
  extendHold(holdId: string): Promise<DataChange>;
  undoDecision(holdId: string): Promise<DataChange>;
  setPriceAlert(holdId: string, isOn: boolean): Promise<DataChange>;
}

export function createHoldActions({ updateData }: StoreContext): HoldActions {
  return {
    createHold: (id, input) => updateData((data, nowMs) => createHold(data, id, input, nowMs)),
    editHold: (id, input) => updateData((data, nowMs) => editHold(data, id, input, nowMs)),
    deleteHold: id => updateData(data => deleteHold(data, id)),
    decideHold: (id, decision) =>
      updateData((data, nowMs) => decideHold(data, id, decision, nowMs)),
    extendHold: id => updateData((data, nowMs) => extendHold(data, id, nowMs)),
    undoDecision: id => updateData((data, nowMs) => undoDecision(data, id, nowMs)),
    setPriceAlert: (id, isOn) => updateData((data, nowMs) => setPriceAlert(data, id, isOn, nowMs)),
  };
}
