import { SAMPLE_PAGES } from '../../dev/samples/sampleProducts';
import { createEditDraft, createEmptyDraft } from '../../src/domain/draft/createDraft';
import type { HoldDraft } from '../../src/domain/draft/holdDraft';
import { validateDraft } from '../../src/domain/draft/validateDraft';
import { createDraftEditor } from '../../src/store/capture/draftEditor';
import { buildData } from './builders';
import { createLoadedStore, flushPromises, type TestOptions } from './testEnvironment';

export function buildDraft(overrides: Partial<HoldDraft> = {}): HoldDraft {
  return { ...createEmptyDraft('draft-1', buildData()), ...overrides };
}

/** An editor with no UI, on a phone that can reach the sample shops. It edits the first hold, if any. */
export async function openDraftEditor(options: TestOptions = {}) {
  const appProcess = await createLoadedStore({
    ...options,
    device: { pageHtmlByUrl: SAMPLE_PAGES, ...options.device },
  });
  const [hold] = options.holds ?? [];
  const editor = createDraftEditor(
    appProcess.store,
    hold ? createEditDraft(hold, 'en-US') : createEmptyDraft('draft-1', appProcess.store.getData()),
  );
  const getDraft = () => editor.state.getState().draft;
  return {
    ...appProcess,
    editor,
    getDraft,
    saveDraft: () => editor.saveHold(validateDraft(getDraft(), 'en-US').value),
    async pasteLink(url: string) {
      editor.changeText('urlText', url);
      await flushPromises();
    },
  };
}

/** Suspends the next call of a fake's method until the returned function is called. */
export function suspendNextCall(service, methodName: string) {
  const method = service[methodName];
  let resume;
  const resumption = new Promise(resolve => (resume = resolve));
  service[methodName] = (...args) => {
    service[methodName] = method;
    return resumption.then(() => method(...args));
  };
  return async () => {
    resume();
    await flushPromises();
  };
}
