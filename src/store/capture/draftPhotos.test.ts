import fc from 'fast-check';
import { buildProductPage, SAMPLE_PRODUCTS } from '../../../dev/samples/sampleProducts';
import { buildHold, buildHoldInput } from '../../../test/support/builders';
import { openDraftEditor, suspendNextCall } from '../../../test/support/drafts';
import { flushPromises } from '../../../test/support/testEnvironment';
import { createEditDraft } from '../../domain/draft/createDraft';
import { collectImagePaths } from '../../domain/photo/photoReferences';
import { createDraftEditor } from './draftEditor';

const { lamp, satchel } = SAMPLE_PRODUCTS;
const PAGE_IMAGE_URI = expect.stringContaining('desk-lamp');
const LOCAL_URI = 'file:///tmp/picked.jpg';
const ORIGINAL_URI = 'file:///photos/original.jpg';

/** Asserts that the only file in the photo directory is the first hold's, made from `sourceUri`. */
function expectOnlyHoldPhoto({ store, device }, sourceUri) {
  const [{ imagePath }] = store.getData().holds;
  expect(device.getState().photoUrisByPath).toEqual({ [imagePath]: sourceUri });
}

async function startSlowRequest(serviceName, methodName) {
  const form = await openDraftEditor();
  const finishRequest = suspendNextCall(form.services[serviceName], methodName);
  form.editor.changeValues({ title: 'My lamp', priceText: '30' });
  await form.pasteLink(lamp.url);
  return { ...form, finishRequest };
}

describe.each([
  ['page', 'pageFetcher', 'fetchPage'],
  ['image', 'photoStorage', 'downloadPhoto'],
])('while the %s is loading', (_, serviceName, methodName) => {
  let form;
  beforeEach(async () => {
    form = await startSlowRequest(serviceName, methodName);
  });

  test('Save does not wait, and the hold later gains the image and nothing else', async () => {
    await form.saveDraft();
    const [savedHold] = form.store.getData().holds;

    await form.finishRequest();

    expect(form.store.getData()).toMatchObject({
      holds: [{ ...savedHold, imagePath: expect.any(String) }],
      drafts: [],
    });
    expectOnlyHoldPhoto(form, PAGE_IMAGE_URI);
  });

  test('a photo that the user adds is kept', async () => {
    await form.editor.addPhoto(LOCAL_URI);
    await form.finishRequest();
    await form.saveDraft();

    expectOnlyHoldPhoto(form, LOCAL_URI);
  });

  test('discarding leaves no draft and no file', async () => {
    await form.editor.discardDraft();
    await form.finishRequest();

    expect(form.store.getData().drafts).toEqual([]);
    expect(form.device.getState().photoUrisByPath).toEqual({});
  });

  test('saving and deleting the hold leaves no file', async () => {
    await form.saveDraft();
    await form.actions.deleteHold(form.getDraft().id);
    await form.finishRequest();

    expect(form.device.getState().photoUrisByPath).toEqual({});
  });

  test('an edit that is opened after Save keeps the late image', async () => {
    await form.saveDraft();
    const [hold] = form.store.getData().holds;
    const editor = createDraftEditor(form.store, createEditDraft(hold, 'en-US'));

    await form.finishRequest();
    await editor.saveHold(buildHoldInput({ url: lamp.url }));

    expectOnlyHoldPhoto(form, PAGE_IMAGE_URI);
  });
});

test('attaches the image of a link that was typed right before Save', async () => {
  const form = await openDraftEditor();
  form.editor.changeValues({ title: 'My lamp', priceText: '30', urlText: lamp.url });

  await form.saveDraft();
  await flushPromises();

  expectOnlyHoldPhoto(form, PAGE_IMAGE_URI);
});

test('attaches a photo that is still being scaled at Save, instead of the page’s image', async () => {
  const form = await openDraftEditor();
  await form.pasteLink(lamp.url);
  const finishScaling = suspendNextCall(form.services.photoStorage, 'savePhoto');

  form.editor.addPhoto(LOCAL_URI);
  await form.saveDraft();
  await finishScaling();

  expectOnlyHoldPhoto(form, LOCAL_URI);
});

test('keeps a photo that is still being scaled when the page’s image reaches the hold', async () => {
  const form = await startSlowRequest('photoStorage', 'downloadPhoto');
  const finishScaling = suspendNextCall(form.services.photoStorage, 'savePhoto');
  form.editor.addPhoto(LOCAL_URI);
  await form.saveDraft();

  await form.finishRequest();
  await finishScaling();

  expectOnlyHoldPhoto(form, LOCAL_URI);
});

test('deletes the image of a link that was replaced', async () => {
  const form = await openDraftEditor();

  await form.pasteLink(satchel.url);
  await form.pasteLink(lamp.url);
  await form.saveDraft();

  expectOnlyHoldPhoto(form, PAGE_IMAGE_URI);
});

test('does not download an image that is not on a public host name', async () => {
  const html = buildProductPage(lamp).replace('/images/', 'https://printer.local/');
  const form = await openDraftEditor({ device: { pageHtmlByUrl: { [lamp.url]: html } } });

  await form.pasteLink(lamp.url);

  expect(form.device.getState().requestedUrls).toEqual([lamp.url]);
});

test('reports no error when the page’s image cannot be downloaded', async () => {
  const { editor, services, pasteLink } = await openDraftEditor();
  jest.spyOn(services.photoStorage, 'downloadPhoto').mockRejectedValue(new Error('Timeout'));

  await pasteLink(lamp.url);

  expect(editor.state.getState()).toMatchObject({ pageStatus: 'loaded', photoStatus: 'idle' });
});

describe('after replacing a photo in Edit', () => {
  let form;
  beforeEach(async () => {
    form = await openDraftEditor({
      holds: [buildHold({ imagePath: 'original.jpg' })],
      device: { photoUrisByPath: { 'original.jpg': ORIGINAL_URI } },
    });
    await form.editor.addPhoto(LOCAL_URI);
  });

  test('cancelling keeps only the original', async () => {
    await form.editor.discardDraft();

    expectOnlyHoldPhoto(form, ORIGINAL_URI);
  });

  test('saving keeps only the replacement', async () => {
    await form.saveDraft();

    expectOnlyHoldPhoto(form, LOCAL_URI);
  });

  test('removing it and saving keeps neither', async () => {
    form.editor.changeValues({ imagePath: null });
    await form.saveDraft();

    expect(form.device.getState().photoUrisByPath).toEqual({});
  });

  test('a restart keeps both', async () => {
    await form.restart();

    expect(Object.values(form.device.getState().photoUrisByPath)).toEqual([
      ORIGINAL_URI,
      LOCAL_URI,
    ]);
  });
});

test('any overlap of actions leaves exactly the files that the data refers to', async () => {
  const userActions = {
    pasteLamp: form => form.pasteLink(lamp.url),
    pasteSatchel: form => form.pasteLink(satchel.url),
    clearLink: form => form.editor.changeText('urlText', ''),
    addPhoto: form => form.editor.addPhoto(LOCAL_URI),
    removePhoto: form => form.editor.changeValues({ imagePath: null }),
    saveDraft: form => form.saveDraft(),
    deferDraft: form => form.editor.deferDraft(),
    discardDraft: form => form.editor.discardDraft(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(userActions)), fc.nat(80));
  const property = fc.asyncProperty(fc.array(step, { minLength: 2 }), async steps => {
    const form = await openDraftEditor();
    form.editor.changeValues({ title: 'My lamp', priceText: '30' });

    for (const [actionName, microtaskCount] of steps) {
      userActions[actionName](form);
      for (let index = 0; index < microtaskCount; index += 1) {
        await Promise.resolve();
      }
    }
    await flushPromises();

    const storedPaths = new Set(await form.services.photoStorage.listPhotos());
    expect(storedPaths).toEqual(collectImagePaths(form.store.getData()));
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
