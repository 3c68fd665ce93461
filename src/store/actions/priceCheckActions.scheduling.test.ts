import { buildHoldInput, NOW_MS } from '../../../test/support/builders';
import { buildPriceDropOptions, buildPricePage } from '../../../test/support/priceChecks';
import { createLoadedStore, flushPromises } from '../../../test/support/testEnvironment';
import { createFailure, createSuccess } from '../../domain/result';
import { HOUR_MS, SECOND_MS } from '../../domain/time/duration';

/** Each request stays pending until the test calls its `sendResponse`. */
async function launchStore(options) {
  const requests = [];
  const fetchPage = url =>
    new Promise(resolve => {
      function sendResponse(result = createSuccess({ url, html: buildPricePage('80.00') })) {
        resolve(result);
        return flushPromises();
      }
      requests.push({ url, sendResponse });
    });
  const app = await createLoadedStore({ ...options, services: { pageFetcher: { fetchPage } } });

  function startRun(deadlineMs?) {
    app.actions.checkPrices(deadlineMs);
    return flushPromises();
  }
  async function respondToAllRequests() {
    for (const request of requests) {
      await request.sendResponse();
    }
    return requests.map(({ url }) => url);
  }
  return { ...app, requests, startRun, respondToAllRequests };
}

test('checks the longest unchecked hold first', async () => {
  const options = buildPriceDropOptions(5);
  const holds = options.holds.map((hold, index) => ({
    ...hold,
    lastCheckedAt: NOW_MS - (12 + index) * HOUR_MS,
  }));
  const app = await launchStore({ ...options, holds });

  await app.startRun();

  expect(await app.respondToAllRequests()).toEqual(holds.map(({ url }) => url).reverse());
});

test('keeps three requests in flight, so that a slow page delays no other', async () => {
  const { requests, startRun } = await launchStore(buildPriceDropOptions(6));

  await startRun();
  expect(requests).toHaveLength(3);

  await requests[2].sendResponse();
  expect(requests).toHaveLength(4);
});

test('overlapping runs check and alert each hold once', async () => {
  const options = buildPriceDropOptions(8);
  const app = await launchStore(options);

  await Promise.all([app.startRun(), app.startRun()]);

  expect(await app.respondToAllRequests()).toEqual(options.holds.map(({ url }) => url));
  expect(app.device.getState().deliveredNotifications).toHaveLength(8);
});

test('overlapping runs share the limit of three requests', async () => {
  const { requests, startRun } = await launchStore(buildPriceDropOptions(12));

  await Promise.all([startRun(), startRun(), startRun()]);

  expect(requests).toHaveLength(3);
});

test('a run resolves only after the checks of an overlapping run are stored', async () => {
  const app = await launchStore(buildPriceDropOptions(1));
  await app.startRun();

  const storedCount = app.actions.checkPrices().then(() => app.store.getData().pricePoints.length);
  await flushPromises();
  await app.respondToAllRequests();

  expect(await storedCount).toBe(1);
});

test.each([
  ['succeeded', undefined],
  ['timed out', createFailure('timeout')],
])('a hold whose check %s is checked again only after 12 hours', async (_name, response) => {
  const { requests, controls, startRun } = await launchStore(buildPriceDropOptions(1));
  await startRun();
  await requests[0].sendResponse(response);

  controls.advanceClock(12 * HOUR_MS - 1);
  await startRun();
  expect(requests).toHaveLength(1);

  controls.advanceClock(1);
  await startRun();
  expect(requests).toHaveLength(2);
});

test('starts no request whose 10-second timeout could pass the deadline', async () => {
  const app = await launchStore(buildPriceDropOptions(6));
  await app.startRun(NOW_MS + 25 * SECOND_MS);

  app.controls.advanceClock(15 * SECOND_MS);
  await app.requests[0].sendResponse();
  app.controls.advanceClock(1);

  expect(await app.respondToAllRequests()).toHaveLength(4);
});

test('errors in the first checks do not stop the remaining ones', async () => {
  const app = await launchStore(buildPriceDropOptions(5));
  jest
    .spyOn(app.services.notifier, 'displayNotification')
    .mockRejectedValue(new Error('Native call failed'));

  await app.startRun();
  await app.respondToAllRequests();

  expect(app.store.getData().pricePoints).toHaveLength(5);
});

test('does not request the page of a hold that was deleted while it was queued', async () => {
  const options = buildPriceDropOptions(4);
  const app = await launchStore(options);
  await app.startRun();

  await app.actions.deleteHold(options.holds[3].id);

  expect(await app.respondToAllRequests()).toHaveLength(3);
});

test.each([
  [
    'the hold was edited',
    ({ actions }, { id, url }) => actions.editHold(id, buildHoldInput({ url, price: 9000 })),
  ],
  ['the hold was deleted', ({ actions }, { id }) => actions.deleteHold(id)],
  [
    'the hold was decided',
    ({ actions, controls }, { id }) => {
      controls.advanceClock(72 * HOUR_MS);
      return actions.decideHold(id, 'skipped');
    },
  ],
  ['the alert was turned off', ({ actions }, { id }) => actions.setPriceAlert(id, false)],
  ['the entitlement expired', ({ actions }) => actions.applyEntitlement({ isPlus: false })],
])('a result that arrives after %s changes nothing', async (_name, applyChange) => {
  const options = buildPriceDropOptions(1);
  const app = await launchStore(options);
  await app.startRun();
  await applyChange(app, options.holds[0]);
  const expectedData = app.store.getData();

  await app.requests[0].sendResponse();

  expect(app.store.getData()).toBe(expectedData);
  expect(app.device.getState().deliveredNotifications).toEqual([]);
});

test('being offline is no attempt and no failure', async () => {
  const options = buildPriceDropOptions(1, { isOnline: false });
  const { store, actions, requests } = await launchStore(options);

  await actions.checkPrices();

  expect(requests).toEqual([]);
  expect(store.getData().holds).toEqual(options.holds);
});

test('a connection that drops during the request is no attempt and no failure', async () => {
  const options = buildPriceDropOptions(1);
  const { store, controls, requests, startRun } = await launchStore(options);
  await startRun();

  controls.setNetworkStatus('offline');
  await requests[0].sendResponse(createFailure('network'));

  expect(store.getData().holds).toEqual(options.holds);
});
