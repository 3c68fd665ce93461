import { buildProductPage, SAMPLE_PRODUCTS } from '../../../dev/samples/sampleProducts';
import { buildGoal, buildHold } from '../../../test/support/builders';
import { openDraftEditor, suspendNextCall } from '../../../test/support/drafts';
import { flushPromises } from '../../../test/support/testEnvironment';

const { lamp, satchel } = SAMPLE_PRODUCTS;
const MISSING_PAGE_URL = 'https://lights.example/missing';

test('requests a page once, however often the link field is left', async () => {
  const { editor, device, pasteLink } = await openDraftEditor();

  await Promise.all([pasteLink(lamp.url), editor.fillFromLink()]);
  await editor.fillFromLink();

  expect(device.getState().requestedUrls.filter(url => url === lamp.url)).toHaveLength(1);
});

test('requests an http link over HTTPS', async () => {
  const { device, pasteLink } = await openDraftEditor();

  await pasteLink('http://lights.example/missing');

  expect(device.getState().requestedUrls).toEqual([MISSING_PAGE_URL]);
});

test('does not request a failed page again when the keyboard inserts a long word', async () => {
  const { editor, device, pasteLink } = await openDraftEditor();
  await pasteLink(MISSING_PAGE_URL);

  editor.changeText('title', 'Headphones');
  await flushPromises();

  expect(device.getState().requestedUrls).toEqual([MISSING_PAGE_URL]);
});

test('reads the page on leaving the link field once the phone is back online', async () => {
  const { editor, controls, getDraft, pasteLink } = await openDraftEditor({
    device: { isOnline: false },
  });
  await pasteLink(lamp.url);

  controls.setNetworkStatus('online');
  await editor.fillFromLink();

  expect(getDraft().title).toBe(lamp.title);
});

test('ignores a slow page whose link has been replaced', async () => {
  const { editor, services, pasteLink } = await openDraftEditor();
  const finishRequest = suspendNextCall(services.pageFetcher, 'fetchPage');
  await pasteLink(lamp.url);
  await pasteLink(satchel.url);

  await finishRequest();

  expect(editor.state.getState()).toMatchObject({
    pageStatus: 'loaded',
    draft: { title: satchel.title, priceText: '189.00' },
  });
});

test('stops reporting on a page as soon as its link is removed', async () => {
  const { editor, services, pasteLink } = await openDraftEditor();
  suspendNextCall(services.pageFetcher, 'fetchPage');
  await pasteLink(lamp.url);

  editor.changeText('urlText', '');

  expect(editor.state.getState().pageStatus).toBe('idle');
});

test('treats a rejected read as an unreadable page', async () => {
  const { editor, services, pasteLink } = await openDraftEditor();
  jest.spyOn(services.connectivity, 'isOnline').mockRejectedValue(new Error('Simulated failure'));

  await pasteLink(lamp.url);

  expect(editor.state.getState().pageStatus).toBe('unreadable');
});

test('applies a page that arrives during a Save that fails', async () => {
  const { editor, services, device, getDraft, pasteLink, saveDraft } = await openDraftEditor();
  const finishRequest = suspendNextCall(services.pageFetcher, 'fetchPage');
  editor.changeValues({ priceText: '30' });
  await pasteLink(`Small light ${lamp.url}`);
  const finishWrite = suspendNextCall(services.keyValueStorage, 'setMany');
  device.setState({ storageFault: 'write' });

  const rejection = expect(saveDraft()).rejects.toThrow('storageFault');
  await finishRequest();
  await finishWrite();

  await rejection;
  expect(getDraft().title).toBe(lamp.title);
});

test('requests no image for a draft that was discarded while its page loaded', async () => {
  const { editor, services, device, pasteLink } = await openDraftEditor();
  const finishRequest = suspendNextCall(services.pageFetcher, 'fetchPage');
  await pasteLink(lamp.url);

  await editor.discardDraft();
  await finishRequest();

  expect(device.getState().requestedUrls).toEqual([lamp.url]);
});

test('preselects a goal in the currency of the page', async () => {
  const euroGoal = buildGoal({ currency: 'EUR' });
  const { getDraft, pasteLink } = await openDraftEditor({
    goals: [euroGoal, buildGoal()],
    device: { pageHtmlByUrl: { [lamp.url]: buildProductPage(lamp, 'EUR') } },
  });

  await pasteLink(lamp.url);

  expect(getDraft()).toMatchObject({ currency: 'EUR', goalId: euroGoal.id });
});

test('makes no request when Edit opens and saves a hold with a link', async () => {
  const { editor, device, saveDraft } = await openDraftEditor({
    holds: [buildHold({ url: lamp.url })],
  });

  await editor.loadAttachments();
  await saveDraft();
  await flushPromises();

  expect(device.getState().requestedUrls).toEqual([]);
});

test('takes only the missing photo from a new link in Edit', async () => {
  const { getDraft, pasteLink } = await openDraftEditor({ holds: [buildHold({ url: lamp.url })] });

  await pasteLink(satchel.url);

  expect(getDraft()).toMatchObject({
    title: 'Desk lamp',
    priceText: '39.00',
    imagePath: expect.any(String),
  });
});
