import { createEmptyDraft } from '../../src/domain/draft/createDraft';
import { ignoreError } from '../../src/libs/utils/ignoreError';
import { createDraftEditor } from '../../src/store/capture/draftEditor';
import { deleteAllData } from '../../src/store/deleteAllData';
import {
  buildData,
  buildGoal,
  buildHold,
  buildHoldInput,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../support/builders';
import {
  createLoadedStore,
  createTestEnvironment,
  flushPromises,
} from '../support/testEnvironment';
import { buildArchiveContent, buildExportContent, importFile } from '../support/transferFiles';

const PAGE_URL = 'https://lamps.example/desk';
const PAGE_HTML = `<script type="application/ld+json">
  {"@type":"Product","offers":{"price":"30.00","priceCurrency":"USD"}}</script>`;
const ARCHIVE = buildArchiveContent({ 'a.json': buildExportContent(), 'headphones.jpg': 'image' });

const goal = buildGoal();
const archivedGoal = buildGoal({ archived: true });
const waiting = buildHold({ url: PAGE_URL, priceAlertOn: true, imagePath: 'hold.jpg' });
const ready = buildReadyHold({ goalId: goal.id });
const skipped = buildSkippedHold({ goalId: goal.id });
const draft = { ...createEmptyDraft('draft', buildData()), imagePath: 'draft.jpg' };
const goalInput = { name: 'Bike', emoji: null, targetMinor: 1000 };

const INITIAL_STATE = {
  holds: [waiting, ready, skipped],
  goals: [goal, archivedGoal],
  pricePoints: [{ id: 'point', holdId: waiting.id, price: 3800, checkedAt: NOW_MS }],
  drafts: [draft],
  settings: { isPlus: true },
  device: {
    photoUrisByPath: { 'hold.jpg': 'hold image', 'draft.jpg': 'draft image' },
    pageHtmlByUrl: { [PAGE_URL]: PAGE_HTML },
  },
};

const OPERATIONS = {
  createHold: ({ actions }) => actions.createHold('new', buildHoldInput()),
  editHold: ({ actions }) => actions.editHold(waiting.id, buildHoldInput()),
  deleteHold: ({ actions }) => actions.deleteHold(waiting.id),
  skipHold: ({ actions }) => actions.decideHold(ready.id, 'skipped'),
  buyHold: ({ actions }) => actions.decideHold(ready.id, 'bought'),
  extendHold: ({ actions }) => actions.extendHold(ready.id),
  undoDecision: ({ actions }) => actions.undoDecision(skipped.id),
  setPriceAlert: ({ actions }) => actions.setPriceAlert(waiting.id, false),
  checkPrices: ({ actions }) => actions.checkPrices(),
  createGoal: ({ actions }) => actions.createGoal({ ...goalInput, id: 'new', currency: 'USD' }),
  editGoal: ({ actions }) => actions.editGoal(goal.id, goalInput),
  archiveGoal: ({ actions }) => actions.archiveGoal(goal.id),
  restoreGoal: ({ actions }) => actions.restoreGoal(archivedGoal.id),
  deleteGoal: ({ actions }) => actions.deleteGoal(goal.id),
  completeOnboarding: ({ actions }) => actions.completeOnboarding('EUR'),
  updatePreferences: ({ actions }) => actions.updatePreferences({ appearance: 'dark' }),
  applyEntitlement: ({ actions }) => actions.applyEntitlement({ isPlus: false }),
  refreshEntitlement: ({ actions }) => actions.refreshEntitlement(),
  purchasePlan: ({ actions }) => actions.purchasePlan('wantwait_plus_yearly'),
  restorePurchases: ({ actions }) => actions.restorePurchases(),
  changeDraft: ({ store }) => createDraftEditor(store, draft).changeValues({ title: 'Chair' }),
  addDraftPhoto: ({ store }) => createDraftEditor(store, draft).addPhoto('new image'),
  saveDraft: ({ store }) =>
    createDraftEditor(store, draft).saveHold(buildHoldInput({ imagePath: draft.imagePath })),
  deferDraft: ({ store }) => createDraftEditor(store, draft).deferDraft(),
  discardDraft: ({ store }) => createDraftEditor(store, draft).discardDraft(),
  exportData: ({ actions }) => actions.exportData({ includePhotos: true }),
  importJson: app => importFile(app, buildExportContent()),
  importArchive: app => importFile(app, ARCHIVE),
  deleteAllData: ({ store }) => deleteAllData(store),
};

/** A killed process is simulated by failing every call from `faultIndex` on. */
const FAULT_MODES = {
  'one call fails': (callIndex, faultIndex) => callIndex === faultIndex,
  'the process is killed': (callIndex, faultIndex) => callIndex >= faultIndex,
};

/** Wraps each asynchronous storage and file method, and returns the log of their calls. */
function injectFaults(services, shouldFail) {
  const callNames = [];
  for (const serviceName of ['keyValueStorage', 'photoStorage', 'fileTransfer', 'shareReceiver']) {
    const { getPhotoUri, temporaryFiles, readTemporaryFile, ...methods } = services[serviceName];
    for (const [methodName, method] of Object.entries(methods)) {
      services[serviceName][methodName] = (...args) => {
        const callIndex = callNames.push(`${serviceName}.${methodName}`) - 1;
        return shouldFail(callIndex)
          ? Promise.reject(new Error(`Injected fault at callIndex ${callIndex}`))
          : method(...args);
      };
    }
  }
  return callNames;
}

/** Replaces generated photo names with the photos' content, and omits generated ids. */
function takeSnapshot({ store, device }) {
  const { loadStatus, data } = store.state.getState();
  const { photoUrisByPath } = device.getState();
  const resolvePhoto = ({ imagePath, ...record }) => ({
    ...record,
    photo: imagePath && (photoUrisByPath[imagePath] ?? 'missing'),
  });
  return {
    ...data,
    loadStatus,
    holds: data.holds.map(resolvePhoto),
    drafts: data.drafts.map(resolvePhoto),
    pricePoints: data.pricePoints.map(({ id, ...point }) => point),
    photos: Object.values(photoUrisByPath).sort(),
  };
}

async function runAndRestart(runOperation, shouldFail = () => false) {
  const app = await createLoadedStore(INITIAL_STATE);
  const callNames = injectFaults(app.services, shouldFail);
  await Promise.resolve(runOperation(app)).catch(ignoreError);
  await flushPromises();
  return { callNames, snapshot: takeSnapshot(await app.restart()) };
}

describe.each(Object.entries(FAULT_MODES))('when %s', (_, isFaultyCall) => {
  test.each(Object.entries(OPERATIONS))(
    '%s leaves wholly the old or wholly the new data',
    async (_, runOperation) => {
      const oldSnapshot = takeSnapshot(await createLoadedStore(INITIAL_STATE));
      const { callNames, snapshot: newSnapshot } = await runAndRestart(runOperation);
      expect(callNames).toContain('keyValueStorage.setMany');
      expect(newSnapshot).not.toEqual(oldSnapshot);

      for (const faultIndex of callNames.keys()) {
        const shouldFail = callIndex => isFaultyCall(callIndex, faultIndex);
        const { snapshot } = await runAndRestart(runOperation, shouldFail);
        expect([oldSnapshot, newSnapshot]).toContainEqual(snapshot);
      }
    },
  );

  test('a launch loses nothing', async () => {
    const { startProcess } = await createTestEnvironment(INITIAL_STATE);
    async function launchApp(shouldFail = () => false) {
      const app = startProcess();
      const callNames = injectFaults(app.services, shouldFail);
      await app.store.loadData();
      return { callNames, snapshot: takeSnapshot(app) };
    }
    const { callNames, snapshot: expectedSnapshot } = await launchApp();

    for (const faultIndex of callNames.keys()) {
      await launchApp(callIndex => isFaultyCall(callIndex, faultIndex));
    }

    expect((await launchApp()).snapshot).toEqual(expectedSnapshot);
  });
});
