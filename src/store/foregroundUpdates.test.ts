import { buildHold } from '../../test/support/builders';
import { buildPriceDropOptions } from '../../test/support/priceChecks';
import { createLoadedStore, flushPromises } from '../../test/support/testEnvironment';
import { HOUR_MS } from '../domain/time/duration';
import { startForegroundUpdates } from './foregroundUpdates';

async function launchInForeground(options = { holds: [buildHold()] }) {
  const app = await createLoadedStore(options);
  const stopUpdates = startForegroundUpdates(app.store);
  await flushPromises();
  return { ...app, stopUpdates };
}

test('a hold turns ready while the app is open', async () => {
  const { store, controls } = await launchInForeground();

  controls.advanceClock(72 * HOUR_MS);
  await flushPromises();

  expect(store.getData().holds).toMatchObject([{ status: 'ready' }]);
});

test('prices are checked on launch and on foreground, but not on backgrounding', async () => {
  const { controls, device } = await launchInForeground(buildPriceDropOptions(1));

  controls.advanceClock(12 * HOUR_MS);
  controls.emitAppStateChange('background');
  await flushPromises();
  expect(device.getState().requestedUrls).toHaveLength(1);

  controls.emitAppStateChange('active');
  await flushPromises();
  expect(device.getState().requestedUrls).toHaveLength(2);
});

test('an entitlement that expired while the app was closed stops the price checks', async () => {
  const { store, device } = await launchInForeground(
    buildPriceDropOptions(1, { isPlusActive: false }),
  );

  expect(store.getData().settings.isPlus).toBe(false);
  expect(device.getState().requestedUrls).toEqual([]);
});

test('foregrounding resends a reminder that the platform still lists', async () => {
  const { controls, services } = await launchInForeground();
  const schedule = jest.spyOn(services.notifier, 'schedule');

  controls.emitAppStateChange('active');
  await flushPromises();

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('foregrounding reads a permission that was changed in the system settings', async () => {
  const { store, controls } = await launchInForeground();

  controls.setNotificationPermission('denied');
  await flushPromises();

  expect(store.state.getState().notificationPermission).toBe('denied');
});

test('no event changes the state after the updates are stopped', async () => {
  const { store, controls, stopUpdates } = await launchInForeground();
  const expectedState = store.state.getState();

  stopUpdates();
  controls.advanceClock(72 * HOUR_MS);
  controls.setPlusActive(true);
  controls.emitAppStateChange('active');
  await flushPromises();

  expect(store.state.getState()).toBe(expectedState);
});
