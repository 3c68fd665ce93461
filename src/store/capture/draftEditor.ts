import type { StoreApi } from 'zustand/vanilla';
import type { DataChange } from '../../domain/appData';
import { applyPastedText, type TextChange } from '../../domain/draft/autofill';
import { applyUserValues, includeLatePhoto, isFieldTouched } from '../../domain/draft/changeDraft';
import type { DraftValues, HoldDraft } from '../../domain/draft/holdDraft';
import { deleteDraft, storeDraft } from '../../domain/draft/storedDrafts';
import type { HoldInput } from '../../domain/hold/hold';
import { findById, removeById } from '../../domain/records';
import { createSuccess } from '../../domain/result';
import { isPaste } from '../../domain/text/isPaste';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { AppStore } from '../appStore';
import { fillFromLink } from './draftAutofill';
import { addLocalPhoto } from './draftPhotos';
import { createDraftState, type DraftSnapshot } from './draftState';

/** The state and actions of one open Capture form. */
export interface DraftEditor {
  state: StoreApi<DraftSnapshot>;
  /** Adds the shared image and reads the link that the draft opened with. */
  loadAttachments(): Promise<void>;
  changeValues(values: Partial<DraftValues>): void;
  /** Pasted text that contains a link fills the form as a share of that text would. */
  changeText(field: TextChange['field'], text: string): void;
  fillFromLink(): Promise<void>;
  /** `temporaryUri` is a file from the camera or the library. It is deleted afterwards. */
  addPhoto(temporaryUri: string): Promise<void>;
  saveHold(input: HoldInput): Promise<DataChange>;
  deferDraft(): Promise<DataChange>;
  discardDraft(): Promise<DataChange>;
}

export function createDraftEditor(store: AppStore, initialDraft: HoldDraft): DraftEditor {
  const { actions, services, getData } = store;
  const { id, mode } = initialDraft;
  const draftState = createDraftState(store, initialDraft);
  const { getDraft, changeDraft, closeDraft } = draftState;
  // A failed removal is safe: the payload's id prevents a duplicate hold.
  const removeSharePayload = (): Promise<void> => actions.removeSharePayload(id).catch(ignoreError);

  async function createHold(input: HoldInput): Promise<DataChange> {
    const change = await actions.createHold(id, input);
    if (change.ok) {
      await removeSharePayload();
    }
    return change;
  }

  function editHold(input: HoldInput): Promise<DataChange> {
    const { imagePath } = includeLatePhoto(getDraft(), getData());
    return actions.editHold(id, { ...input, imagePath });
  }

  /** Lets the form close while storage writes fail. The next write stores the removal. */
  function deleteDraftInMemory(): DataChange {
    const data = { ...getData(), drafts: removeById(getData().drafts, id) };
    store.state.setState({ data });
    return createSuccess(data);
  }

  return {
    state: draftState,
    fillFromLink: () => fillFromLink(store, draftState),

    async loadAttachments() {
      const imageUri = findById(store.state.getState().sharePayloads, id)?.imageUri;
      if (imageUri !== undefined && !isFieldTouched(getDraft(), 'imagePath')) {
        await addLocalPhoto(store, draftState, imageUri);
      }
      await fillFromLink(store, draftState);
    },

    changeValues(values) {
      changeDraft(draft => applyUserValues(draft, values));
    },

    changeText(field, text) {
      const previousDraft = getDraft();
      if (!isPaste(previousDraft[field], text)) {
        changeDraft(draft => applyUserValues(draft, { [field]: text }));
        return;
      }
      changeDraft(draft =>
        applyPastedText(draft, { field, text }, getData().settings, services.appInfo.locale),
      );
      if (getDraft().urlText !== previousDraft.urlText) {
        fillFromLink(store, draftState);
      }
    },

    async addPhoto(temporaryUri) {
      await addLocalPhoto(store, draftState, temporaryUri);
      await services.photoStorage.deleteTemporaryPhoto(temporaryUri).catch(ignoreError);
    },

    async saveHold(input) {
      const writeHold = mode === 'create' ? createHold : editHold;
      const change = await closeDraft('saved', () => writeHold(input));
      // Pressing Save does not blur the link field, so a typed link can still be unread.
      if (change.ok && input.imagePath === null && draftState.getState().pageStatus === 'idle') {
        fillFromLink(store, draftState);
      }
      return change;
    },

    deferDraft: () =>
      closeDraft('closed', () =>
        store.updateData(data => storeDraft(data, { ...getDraft(), isDeferred: true })),
      ),

    discardDraft: () =>
      closeDraft('closed', async () => {
        const change = await store
          .updateData(data => deleteDraft(data, id))
          .catch(deleteDraftInMemory);
        await removeSharePayload();
        return change;
      }),
  };
}
