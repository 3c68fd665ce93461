import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataChange } from '../../domain/appData';
import { preselectGoal } from '../../domain/draft/changeDraft';
import type { HoldDraft } from '../../domain/draft/holdDraft';
import { storeDraft } from '../../domain/draft/storedDrafts';
import { createFailure } from '../../domain/result';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { StoreContext } from '../storeContext';

/** Describes the link that is in the form now, so a change of the link resets it to `idle`. */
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
  /**
   * Moves to `finalLifecycle` when `write` succeeds, and back to `open` otherwise. Refuses unless
   * the form is open.
   */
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
    draft: { ...initialDraft, isDeferred: false },
    pageStatus: 'idle',
    photoStatus: 'idle',
    lifecycle: 'open',
  }));
  const getDraft = (): HoldDraft => state.getState().draft;
  const isOpen = (): boolean => state.getState().lifecycle === 'open';
  let pendingClose = Promise.resolve();

  return {
    ...state,
    getDraft,

    async changeDraft(applyChange) {
      if (!isOpen()) {
        return;
      }
      const { draft: previousDraft, pageStatus } = state.getState();
      const changedDraft = applyChange(previousDraft);
      const hasNewCurrency = changedDraft.currency !== previousDraft.currency;
      const hasNewLink = changedDraft.urlText !== previousDraft.urlText;
      const draft = hasNewCurrency ? preselectGoal(changedDraft, context.getData()) : changedDraft;
      state.setState({ draft, pageStatus: hasNewLink ? 'idle' : pageStatus });
      // After a failed write the form still shows the change, and Save reports the error.
      await context.updateData(data => storeDraft(data, draft)).catch(ignoreError);
    },

    async closeDraft(finalLifecycle, write) {
      if (!isOpen()) {
        return createFailure('invalidStatus');
      }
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
