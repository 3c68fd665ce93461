import { buildGoal, buildHold, NOW_MS } from '../../test/support/builders';
import { buildPriceDropOptions } from '../../test/support/priceChecks';
import { createTestEnvironment } from '../../test/support/testEnvironment';
import { HOUR_MS, SECOND_MS } from '../domain/time/duration';
import { createRepository } from '../storage/repository';

async function readStoredData({ storage }) {
  return (await createRepository(storage).loadData()).value;
}

describe('the "Skip it" action in a process with an unloaded store', () => {
  /** The cooldown ends while no process is running, so the hold is still stored as waiting. */
  async function deliverReminder() {
    const goal = buildGoal();
    const holds = [buildHold({ id: 'lamp', goalId: goal.id })];
    const environment = await createTestEnvironment({ holds, goals: [goal] });
    const { store, controls } = environment.startProcess();
    await store.loadData();
    await store.synchronizeChanges();
    controls.advanceClock(72 * HOUR_MS);
    const [reminder] = environment.device.getState().deliveredNotifications;
    const pressSkipAction = (notification = reminder) =>
      environment.startProcess().services.notifier.pressSkipAction(notification);
    return { ...environment, actions: store.actions, controls, pressSkipAction };
  }

  test('stores the skip of a hold that is stored as waiting, and credits its goal', async () => {
    const environment = await deliverReminder();
    expect((await readStoredData(environment)).holds).toMatchObject([{ status: 'waiting' }]);

    await environment.pressSkipAction();

    expect(await readStoredData(environment)).toMatchObject({
      holds: [{ status: 'skipped', decidedAt: NOW_MS + 72 * HOUR_MS }],
      goals: [{ creditedMinor: 3900 }],
    });
  });

  test('updates the widget and removes the notification before it resolves', async () => {
    const environment = await deliverReminder();
    const { services } = environment.startProcess();
    const { writeSnapshot } = services.widget;
    services.widget.writeSnapshot = snapshot =>
      new Promise(resolve => setImmediate(resolve)).then(() => writeSnapshot(snapshot));

    await services.notifier.pressSkipAction(
      environment.device.getState().deliveredNotifications[0],
    );

    expect(environment.device.getState()).toMatchObject({
      widgetSnapshot: { savedTotalText: '$39.00', readyCount: 0 },
      deliveredNotifications: [],
    });
  });

  test.each([
    ['decideHold', ['bought']],
    ['decideHold', ['skipped']],
    ['extendHold', []],
    ['deleteHold', []],
  ])('does nothing 72 hours after %s %j', async (name, parameters) => {
    const environment = await deliverReminder();
    await environment.actions[name]('lamp', ...parameters);
    const expectedData = await readStoredData(environment);
    environment.controls.advanceClock(72 * HOUR_MS);

    await environment.pressSkipAction();

    expect(await readStoredData(environment)).toEqual(expectedData);
  });

  test('does nothing when the clock was set back into the cooldown', async () => {
    const environment = await deliverReminder();
    environment.controls.advanceClock(-HOUR_MS);

    await environment.pressSkipAction();

    expect((await readStoredData(environment)).holds).toMatchObject([{ status: 'waiting' }]);
  });

  test('does not overwrite unreadable data', async () => {
    const environment = await deliverReminder();
    await environment.storage.setMany({ 'goals.0': '[{' });
    const expectedEntries = { ...environment.storage.entries };

    await environment.pressSkipAction();

    expect(environment.storage.entries).toEqual(expectedEntries);
  });

  test('reports a failed write in a notification whose action retries it', async () => {
    const environment = await deliverReminder();
    environment.device.setState({ storageFault: 'write' });

    await environment.pressSkipAction();
    const { deliveredNotifications } = environment.device.getState();
    expect(deliveredNotifications).toMatchObject([
      { kind: 'cooldownEnd', title: 'Desk lamp', body: expect.stringMatching(/^Couldn’t save/) },
    ]);

    environment.device.setState({ storageFault: 'none' });
    await environment.pressSkipAction(deliveredNotifications[0]);
    expect((await readStoredData(environment)).holds).toMatchObject([{ status: 'skipped' }]);
  });
});

describe('the background task with no UI', () => {
  const startProcess = async options => (await createTestEnvironment(options)).startProcess();

  /** Advances fake timers and the clock together. Resolves to whether the task has finished. */
  async function runTaskFor({ controls }, durationSeconds) {
    jest.useFakeTimers();
    let isFinished = false;
    controls.runBackgroundTask().then(() => (isFinished = true));
    for (let second = 0; second < durationSeconds; second += 1) {
      await jest.advanceTimersByTimeAsync(SECOND_MS - 1);
      controls.advanceClock(SECOND_MS);
      await jest.advanceTimersByTimeAsync(1);
    }
    return isFinished;
  }

  test('loads the data, stores a drop, alerts and synchronizes before it resolves', async () => {
    const app = await startProcess(buildPriceDropOptions(1));

    await app.controls.runBackgroundTask();

    expect(app.device.getState()).toMatchObject({
      deliveredNotifications: [{ body: 'Price dropped on Desk lamp: $100.00 → $80.00' }],
      scheduledNotifications: [{ kind: 'cooldownEnd' }],
      widgetSnapshot: { nextTitle: 'Desk lamp' },
    });
    expect((await readStoredData(app)).pricePoints).toMatchObject([{ price: 8000 }]);
  });

  test('checks no price, and locks the widget, when the entitlement has expired', async () => {
    const app = await startProcess(buildPriceDropOptions(1, { isPlusActive: false }));

    await app.controls.runBackgroundTask();

    expect(app.device.getState()).toMatchObject({
      requestedUrls: [],
      widgetSnapshot: { isPlus: false },
    });
  });

  test.each([{ isOnline: false }, { storageFault: 'write' }])(
    'still synchronizes with %j',
    async fault => {
      const app = await startProcess(buildPriceDropOptions(1, fault));

      await app.controls.runBackgroundTask();

      expect(app.device.getState()).toMatchObject({
        deliveredNotifications: [],
        scheduledNotifications: [{ kind: 'cooldownEnd' }],
      });
    },
  );

  test('does nothing when the data is unreadable', async () => {
    const app = await startProcess(buildPriceDropOptions(1, { storageFault: 'read' }));
    const [expectedEntries, expectedDeviceState] = [
      { ...app.storage.entries },
      app.device.getState(),
    ];

    await app.controls.runBackgroundTask();

    expect(app.storage.entries).toEqual(expectedEntries);
    expect(app.device.getState()).toBe(expectedDeviceState);
  });

  test.each([
    ['slow pages', {}],
    ['slow pages and a store that never responds', { billingOutcome: 'noResponse' }],
  ])('with %s, stores every check that it starts within 30 seconds', async (_name, overrides) => {
    const networkDelayMs = 10 * SECOND_MS;
    const app = await startProcess(buildPriceDropOptions(40, { networkDelayMs, ...overrides }));

    expect(await runTaskFor(app, 29)).toBe(true);

    expect(app.device.getState().requestedUrls).toHaveLength(6);
    expect((await readStoredData(app)).pricePoints).toHaveLength(6);
  });

  test.each([
    ['keyValueStorage', 'getMany'],
    ['keyValueStorage', 'setMany'],
    ['photoStorage', 'listPhotos'],
    ['billing', 'getEntitlement'],
    ['connectivity', 'isOnline'],
    ['pageFetcher', 'fetchPage'],
    ['notifier', 'displayNotification'],
    ['notifier', 'schedule'],
    ['widget', 'writeSnapshot'],
  ])('finishes within 30 seconds when %s.%s never settles', async (serviceName, method) => {
    const app = await startProcess(buildPriceDropOptions(1));
    const call = jest
      .spyOn(app.services[serviceName], method)
      .mockReturnValue(new Promise(() => {}));

    expect(await runTaskFor(app, 29)).toBe(true);
    expect(call).toHaveBeenCalled();
  });
});
