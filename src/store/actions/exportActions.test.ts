import { buildData, buildHold, NOW_MS } from '../../../test/support/builders';
import { createLoadedStore } from '../../../test/support/testEnvironment';
import { decodeJson, readArchiveContent } from '../../../test/support/transferFiles';
import { createEmptyDraft } from '../../domain/draft/createDraft';

const holds = [buildHold({ imagePath: 'lamp.jpg' }), buildHold({ imagePath: 'missing.jpg' })];

function createStoreWithPhotos(deviceState = {}) {
  return createLoadedStore({
    holds,
    drafts: [{ ...createEmptyDraft('draft', buildData()), imagePath: 'draft.jpg' }],
    device: { photoUrisByPath: { 'lamp.jpg': 'lamp', 'draft.jpg': 'draft' }, ...deviceState },
  });
}

test('shares one dated JSON file without photos', async () => {
  const { actions, device } = await createStoreWithPhotos();

  await actions.exportData({ includePhotos: false });

  const [file] = device.getState().sharedFiles;
  expect(file).toMatchObject({ name: 'wantwait-2027-01-09.json', mimeType: 'application/json' });
  expect(decodeJson(file.content).holds).toEqual(holds);
});

test('zips the JSON file with the photos of holds that exist', async () => {
  const { actions, device } = await createStoreWithPhotos();

  await actions.exportData({ includePhotos: true });

  const [file] = device.getState().sharedFiles;
  expect(file).toMatchObject({ name: 'wantwait-2027-01-09.zip', mimeType: 'application/zip' });
  expect(readArchiveContent(file.content)).toEqual({
    'wantwait-2027-01-09.json': expect.stringContaining('wantwait-export'),
    'lamp.jpg': 'lamp',
  });
});

test.each([
  ['shared', NOW_MS],
  ['cancelled', null],
])('after the outcome %s, lastExportedAt is %p', async (shareOutcome, expectedTime) => {
  const { actions, store } = await createStoreWithPhotos({ shareOutcome });

  await actions.exportData({ includePhotos: false });

  expect(store.getData().settings.lastExportedAt).toBe(expectedTime);
});

test('keeps only the latest file, which the share target may still be reading', async () => {
  const { actions, services } = await createStoreWithPhotos();

  await actions.exportData({ includePhotos: true });
  await actions.exportData({ includePhotos: false });

  expect([...services.fileTransfer.temporaryFiles.keys()]).toEqual([
    'file:///transfer/wantwait-2027-01-09.json',
  ]);
});

test('does not share an archive that import would refuse for its size', async () => {
  const { actions, device, services } = await createStoreWithPhotos();
  jest
    .spyOn(services.fileTransfer, 'listArchiveEntries')
    .mockResolvedValue([{ path: 'lamp.jpg', sizeBytes: 2 * 1024 ** 3 }]);

  const result = await actions.exportData({ includePhotos: true });

  expect(result).toEqual({ ok: false, error: 'archiveTooLarge' });
  expect(device.getState().sharedFiles).toEqual([]);
});

test('exports unreadable entries unchanged, with every photo', async () => {
  const storedEntries = { 'schemaVersion.0': '1', 'holds.0': '[{"title":"Café', 'holds.2': '}]' };
  const { actions, device } = await createLoadedStore({
    storedEntries,
    device: { photoUrisByPath: { 'lamp.jpg': 'lamp' } },
  });

  await actions.exportRawData();

  const files = readArchiveContent(device.getState().sharedFiles[0].content);
  expect(decodeJson(files['wantwait-raw-data-2027-01-09.json']).entries).toEqual(storedEntries);
  expect(files['lamp.jpg']).toBe('lamp');
});
