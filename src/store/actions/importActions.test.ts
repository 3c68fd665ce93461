import exportFixture from '../../../test/fixtures/exportV1.json';
import {
  buildGoal,
  buildHold,
  buildHoldInput,
  buildSkippedHold,
} from '../../../test/support/builders';
import { createLoadedStore } from '../../../test/support/testEnvironment';
import {
  buildArchiveContent,
  buildExportContent,
  importFile,
  previewFile,
} from '../../../test/support/transferFiles';
import { deleteAllData } from '../deleteAllData';

const JSON_CONTENT = buildExportContent();
const ARCHIVE_CONTENT = buildArchiveContent({
  'wantwait.json': JSON_CONTENT,
  'headphones.jpg': 'image',
  'unrelated.jpg': 'other image',
});
const IMAGE_URI = `data:image/jpeg;base64,${btoa('image')}`;

function expectOnlyPhotoOnFirstHold({ store, device }) {
  const { imagePath } = store.getData().holds[0];
  expect(device.getState().photoUrisByPath).toEqual({ [imagePath]: IMAGE_URI });
}

test('export, delete all and import give back the same data and photos', async () => {
  const { holds, goals, pricePoints, settings } = exportFixture;
  const device = { photoUrisByPath: { 'headphones.jpg': IMAGE_URI } };
  const app = await createLoadedStore({ holds, goals, pricePoints, settings, device });
  await app.actions.exportData({ includePhotos: true });
  const expectedData = app.store.getData();

  await deleteAllData(app.store);
  await app.actions.completeOnboarding('JPY');
  await importFile(app, app.device.getState().sharedFiles[0].content);

  const restartedApp = await app.restart();
  expect(restartedApp.store.getData()).toEqual({
    ...expectedData,
    holds: [{ ...holds[0], imagePath: expect.any(String) }, ...holds.slice(1)],
  });
  expectOnlyPhotoOnFirstHold(restartedApp);
});

test('resolves to null when the picker is cancelled', async () => {
  const { actions } = await createLoadedStore();

  expect(await actions.previewImport()).toBeNull();
});

test('a preview writes no data and no photo', async () => {
  const app = await createLoadedStore();
  const expectedEntries = { ...app.storage.entries };

  expect((await previewFile(app, ARCHIVE_CONTENT)).ok).toBe(true);

  expect(app.storage.entries).toEqual(expectedEntries);
  expect(app.device.getState().photoUrisByPath).toEqual({});
});

test('imports all collections in one write', async () => {
  const app = await createLoadedStore();
  const setMany = jest.spyOn(app.storage, 'setMany');

  await importFile(app, ARCHIVE_CONTENT);

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('importing twice adds nothing', async () => {
  const app = await createLoadedStore();
  await importFile(app, ARCHIVE_CONTENT);
  const expectedData = app.store.getData();

  await importFile(app, ARCHIVE_CONTENT);

  expect(app.store.getData()).toEqual(expectedData);
  expectOnlyPhotoOnFirstHold(app);
});

test('the archive supplies the photos after its JSON file was imported alone', async () => {
  const app = await createLoadedStore();
  await importFile(app, JSON_CONTENT);

  await importFile(app, ARCHIVE_CONTENT);

  expectOnlyPhotoOnFirstHold(app);
});

test('keeps a change made between the preview and its confirmation', async () => {
  const app = await createLoadedStore();
  const preview = await previewFile(app, JSON_CONTENT);
  await app.actions.createHold('late-hold', buildHoldInput());

  await app.actions.confirmImport(preview.value.file);

  expect(app.store.getData().holds).toMatchObject([{ id: 'late-hold' }, ...exportFixture.holds]);
});

test('schedules the reminders of imported holds', async () => {
  const app = await createLoadedStore();

  await importFile(app, JSON_CONTENT);
  await app.store.synchronizeChanges();

  const [{ id, endsAt }] = exportFixture.holds;
  expect(app.device.getState().scheduledNotifications).toMatchObject([
    { holdId: id, atMs: endsAt },
  ]);
});

test('rebuilds goal credit from the skips on both sides', async () => {
  const goal = buildGoal();
  const buildSkip = price => buildSkippedHold({ price, goalId: goal.id });
  const app = await createLoadedStore({ goals: [goal], holds: [buildSkip(1000)] });

  await importFile(app, buildExportContent({ goals: [goal], holds: [buildSkip(250)] }));

  expect(app.store.getData().goals).toMatchObject([{ creditedMinor: 1250 }]);
});

test('never grants Plus', async () => {
  const app = await createLoadedStore();
  const settings = { ...exportFixture.settings, isPlus: true };

  await importFile(app, buildExportContent({ settings }));

  expect(app.store.getData().settings).toMatchObject({ appearance: 'dark', isPlus: false });
});

test('imports holds beyond the free limit, and then refuses a new one', async () => {
  const app = await createLoadedStore();
  const holds = Array.from({ length: 7 }, () => buildHold());

  await importFile(app, buildExportContent({ holds }));

  expect((await app.actions.createHold('new', buildHoldInput())).error).toBe('holdLimit');
  expect(app.store.getData().holds).toEqual(holds);
});

test('a confirmation that is repeated after a failed write copies each photo once', async () => {
  const app = await createLoadedStore({ device: { storageFault: 'write' } });
  const { file } = (await previewFile(app, ARCHIVE_CONTENT)).value;
  await expect(app.actions.confirmImport(file)).rejects.toThrow('Simulated storage failure');
  app.device.setState({ storageFault: 'none' });

  await app.actions.confirmImport(file);

  expectOnlyPhotoOnFirstHold(app);
});

test('leaves no temporary file', async () => {
  const app = await createLoadedStore();

  await importFile(app, ARCHIVE_CONTENT);

  expect(app.services.fileTransfer.temporaryFiles.size).toBe(0);
});
