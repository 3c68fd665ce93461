import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataChange } from '../../domain/appData';
import { preselectGoal } from '../../domain/draft/changeDraft';
import type { HoldDraft } from '../../domain/draft/holdDraft';
import { resumeDraft, storeDraft } from '../../domain/draft/storedDrafts';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { StoreContext } from '../storeContext';

export type PageStatus = 'idle' | 'loading' | 'loaded' | 'offline' | 'unreadable';

/** `closing` lasts while the write that saves, defers or discards the draft is under way. */
type Lifecycle = 'open' | 'closing' | 'saved' | 'closed';

export interface DraftSnapshot {
  draft: HoldDraft;
  pageStatus: PageStatus;
  photoStatus: 'idle' | 'loading' | 'failed';
  lifecycle: Lifecycle;
}

export interface DraftState extends StoreApi<DraftSnapshot> {
  getDraft(): HoldDraft;
  /** Shows the change at once and stores it afterwards. Does nothing unless the form is open. */
  changeDraft(applyChange: (draft: HoldDraft) => HoldDraft): Promise<void>;
  /** Moves to `finalLifecycle` when `write` succeeds, and back to `open` otherwise. */
  closeDraft(
    finalLifecycle: 'saved' | 'closed',
    write: () => Promise<DataChange>,
  ): Promise<DataChange>;
  /** Resolves to the lifecycle once it is not `closing`. */
  waitUntilSettled(): Promise<Lifecycle>;
}

/** The open form has its own state, so a keystroke never waits for a write. */
export function createDraftState(context: StoreContext, initialDraft: HoldDraft): DraftState {
  const state = createStore<DraftSnapshot>(() => ({
    draft: resumeDraft(initialDraft, context.getData().settings),
    pageStatus: 'idle',
    photoStatus: 'idle',
    lifecycle: 'open',
  }));
  const getDraft = (): HoldDraft => state.getState().draft;
  let pendingClose = Promise.resolve();

  return {
    ...state,
    getDraft,

    async changeDraft(applyChange) {
      if (state.getState().lifecycle !== 'open') {
        return;
      }
      const changedDraft = applyChange(getDraft());
      const hasNewCurrency = changedDraft.currency !== getDraft().currency;
      const draft = hasNewCurrency ? preselectGoal(changedDraft, context.getData()) : changedDraft;
      state.setState({ draft });
      // After a failed write the form still shows the change, and Save reports the fault.
      await context.updateData(data => storeDraft(data, draft)).catch(ignoreError);
    },

    closeDraft(finalLifecycle, write) {
      state.setState({ lifecycle: 'closing' });
      const pendingChange = write();
      pendingClose = pendingChange.then(
        change => state.setState({ lifecycle: change.ok ? finalLifecycle : 'open' }),
        () => state.setState({ lifecycle: 'open' }),
      );
      return pendingChange;
    },

    async waitUntilSettled() {
      await pendingClose;
      return state.getState().lifecycle;
    },
  };
}
