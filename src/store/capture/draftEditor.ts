import type { StoreApi } from 'zustand/vanilla';
import type { DataChange } from '../../domain/appData';
import { applyPastedText } from '../../domain/draft/autofill';
import { applyUserValues, isFieldTouched } from '../../domain/draft/changeDraft';
import type { DraftValues, HoldDraft } from '../../domain/draft/holdDraft';
import { deleteDraft, storeDraft } from '../../domain/draft/storedDrafts';
import type { HoldInput } from '../../domain/hold/hold';
import { findById } from '../../domain/records';
import { isPaste } from '../../domain/text/isPaste';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { AppStore } from '../appStore';
import { createLinkAutofill } from './draftAutofill';
import { addLocalPhoto } from './draftPhotos';
import { createDraftState, type DraftSnapshot } from './draftState';

/** The state and actions of one open Capture form. */
export interface DraftEditor {
  state: StoreApi<DraftSnapshot>;
  /** Adds the shared image and reads the link that the draft opened with. */
  loadAttachments(): Promise<void>;
  changeValues(values: Partial<DraftValues>): void;
  /** Pasted text that contains a link fills the form as a share of that text would. */
  changeText(field: 'title' | 'urlText', text: string): void;
  fillFromLink(): Promise<void>;
  /** `temporaryUri` is a file from the camera or the library. It is deleted afterwards. */
  addPhoto(temporaryUri: string): Promise<void>;
  saveHold(input: HoldInput): Promise<DataChange>;
  deferDraft(): Promise<DataChange>;
  discardDraft(): Promise<DataChange>;
}

export function createDraftEditor(store: AppStore, initialDraft: HoldDraft): DraftEditor {
  const { actions, services } = store;
  const { id, mode } = initialDraft;
  const draftState = createDraftState(store, initialDraft);
  const fillFromLink = createLinkAutofill(store, draftState);
  // A payload that stays queued does no harm: its id prevents a second hold.
  const removeSharePayload = (): Promise<void> => actions.removeSharePayload(id).catch(ignoreError);

  return {
    state: draftState,
    fillFromLink,

    async loadAttachments() {
      const imageUri = findById(store.state.getState().sharePayloads, id)?.imageUri;
      if (imageUri !== undefined && !isFieldTouched(draftState.getDraft(), 'imagePath')) {
        await addLocalPhoto(store, draftState, imageUri);
      }
      await fillFromLink();
    },

    changeValues(values) {
      draftState.changeDraft(draft => applyUserValues(draft, values));
    },

    changeText(field, text) {
      if (isPaste(draftState.getDraft()[field], text)) {
        draftState.changeDraft(draft =>
          applyPastedText(draft, field, text, services.appInfo.locale),
        );
        fillFromLink();
      } else {
        draftState.changeDraft(draft => applyUserValues(draft, { [field]: text }));
      }
    },

    async addPhoto(temporaryUri) {
      await addLocalPhoto(store, draftState, temporaryUri);
      await services.photoStorage.deleteTemporaryPhoto(temporaryUri).catch(ignoreError);
    },

    saveHold: input =>
      draftState.closeDraft('saved', async () => {
        const change = await (mode === 'create' ? actions.createHold : actions.editHold)(id, input);
        if (change.ok) {
          await removeSharePayload();
        }
        return change;
      }),

    deferDraft: () =>
      draftState.closeDraft('closed', () =>
        store.updateData(data => storeDraft(data, { ...draftState.getDraft(), isDeferred: true })),
      ),

    discardDraft: () =>
      draftState.closeDraft('closed', async () => {
        const change = await store.updateData(data => deleteDraft(data, id));
        await removeSharePayload();
        return change;
      }),
  };
}
