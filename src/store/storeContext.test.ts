import { buildGoal, buildHold, buildHoldInput, buildReadyHold } from '../../test/support/builders';
import {
  createLoadedStore,
  createTestEnvironment,
  flushPromises,
} from '../../test/support/testEnvironment';
import { createEmptyData } from '../domain/appData';

const PHOTOS = { 'lamp.jpg': 'file:///lamp.jpg' };

describe('before a successful load', () => {
  /** The phone has a photo, a reminder and a widget snapshot that empty data would remove. */
  async function createPopulatedEnvironment() {
    const environment = await createTestEnvironment({
      holds: [buildHold({ imagePath: 'lamp.jpg' })],
      device: { photoUrisByPath: PHOTOS },
    });
    await environment.startProcess().store.loadData();
    await flushPromises();
    return environment;
  }

  test.each([
    ['loading', {}],
    ['unreadable', { 'holds.0': '[{' }],
    ['newerVersion', { 'schemaVersion.0': '999' }],
  ])('nothing is written or synchronized while the status is %s', async (loadStatus, entries) => {
    const { startProcess, storage, device } = await createPopulatedEnvironment();
    await storage.setMany(entries);
    const [expectedEntries, expectedDeviceState] = [{ ...storage.entries }, device.getState()];
    const { store } = startProcess();
    if (loadStatus !== 'loading') {
      await store.loadData();
    }

    await expect(store.actions.createHold('id', buildHoldInput())).rejects.toThrow(loadStatus);
    await store.actions.refreshNotificationPermission();
    await store.synchronizeAll();

    expect(storage.entries).toEqual(expectedEntries);
    expect(device.getState()).toEqual(expectedDeviceState);
  });

  test('a load that failed can be retried', async () => {
    const holds = [buildHold()];
    const { store, device } = await createLoadedStore({ holds, device: { storageFault: 'read' } });
    expect(store.state.getState().loadStatus).toBe('unreadable');

    device.setState({ storageFault: 'none' });
    await store.loadData();

    expect(store.state.getState()).toMatchObject({ loadStatus: 'loaded', data: { holds } });
  });

  test('an update that is requested during the load applies to the loaded data', async () => {
    const { store } = (await createPopulatedEnvironment()).startProcess();

    await Promise.all([store.loadData(), store.actions.createHold('id', buildHoldInput())]);

    expect(store.getData().holds).toHaveLength(2);
  });

  test('replaceData overwrites unreadable data', async () => {
    const { store, restart } = await createLoadedStore({ storedEntries: { 'holds.0': '[{' } });

    await store.replaceData(() => createEmptyData('EUR'));

    expect((await restart()).store.state.getState()).toMatchObject({
      loadStatus: 'loaded',
      data: createEmptyData('EUR'),
    });
  });
});

describe('a failed write', () => {
  const goal = buildGoal();
  const readyHold = buildReadyHold({ id: 'ready', goalId: goal.id });
  const waitingHold = buildHold({ id: 'waiting', imagePath: 'lamp.jpg' });
  const options = {
    holds: [readyHold, waitingHold],
    goals: [goal],
    device: { storageFault: 'write', photoUrisByPath: PHOTOS },
  };

  test.each([
    ['createHold', ['new', buildHoldInput()]],
    ['editHold', ['waiting', buildHoldInput({ title: 'Floor lamp' })]],
    ['deleteHold', ['waiting']],
    ['decideHold', ['ready', 'skipped']],
    ['extendHold', ['ready']],
    ['updatePreferences', [{ notifyOnEnd: false }]],
  ])('in %s leaves the data, photos, reminders and widget unchanged', async (name, parameters) => {
    const { store, actions, device, restart } = await createLoadedStore(options);
    const [expectedData, expectedDeviceState] = [store.getData(), device.getState()];

    await expect(actions[name](...parameters)).rejects.toThrow('Simulated storage failure');
    await store.synchronizeChanges();

    expect(store.getData()).toBe(expectedData);
    expect(device.getState()).toEqual(expectedDeviceState);
    expect((await restart()).store.getData()).toEqual(expectedData);
  });

  test('is stored completely by a retry', async () => {
    const { actions, device, restart } = await createLoadedStore(options);
    await expect(actions.decideHold('ready', 'skipped')).rejects.toThrow();

    device.setState({ storageFault: 'none' });
    await actions.decideHold('ready', 'skipped');

    expect((await restart()).store.getData()).toMatchObject({
      holds: [{ status: 'skipped' }, waitingHold],
      goals: [{ creditedMinor: readyHold.price }],
    });
  });
});

test.each([
  ['createHold', ['id', buildHoldInput({ title: 'a'.repeat(121) })], 'title'],
  ['createHold', ['id', buildHoldInput({ price: 0 })], 'price'],
  ['createHold', ['id', buildHoldInput({ url: 'javascript:alert(1)' })], 'url'],
  ['createGoal', [buildGoal({ targetMinor: 0.5 })], 'targetMinor'],
  ['updatePreferences', [{ currency: 'BTC' }], 'currency'],
])(
  '%s does not write a record that the next load would reject (%#)',
  async (name, parameters, field) => {
    const { actions, restart } = await createLoadedStore();

    await expect(actions[name](...parameters)).rejects.toThrow(field);

    expect((await restart()).store.state.getState().loadStatus).toBe('loaded');
  },
);

test('a change is published only after it is written', async () => {
  const { store, actions, storage } = await createLoadedStore();
  let finishWrite;
  jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(resolve => (finishWrite = resolve)));

  const creation = actions.createHold('id', buildHoldInput());
  await flushPromises();
  expect(store.getData().holds).toHaveLength(0);

  finishWrite();
  await creation;
  expect(store.getData().holds).toHaveLength(1);
});

test('a skip and its goal credit are one write of only those collections', async () => {
  const goal = buildGoal();
  const hold = buildReadyHold({ goalId: goal.id });
  const { actions, storage } = await createLoadedStore({ holds: [hold], goals: [goal] });
  const setMany = jest.spyOn(storage, 'setMany');

  await actions.decideHold(hold.id, 'skipped');

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).sort())).toEqual([
    ['goals.0', 'holds.0', 'schemaVersion.0'],
  ]);
});

test('concurrent updates all apply, in call order', async () => {
  const { actions, restart } = await createLoadedStore();

  await Promise.all([
    actions.createHold('first', buildHoldInput()),
    actions.createHold('second', buildHoldInput()),
    actions.editHold('first', buildHoldInput({ title: 'Floor lamp' })),
  ]);

  expect((await restart()).store.getData().holds).toMatchObject([
    { id: 'first', title: 'Floor lamp' },
    { id: 'second' },
  ]);
});
