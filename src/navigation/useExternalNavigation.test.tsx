import { screen } from '@testing-library/react-native';
import { buildHold, buildReadyHold, buildSkippedHold } from '../../test/support/builders';
import { renderApp, renderProcess, simulateEvent } from '../../test/support/renderApp';
import { createTestEnvironment } from '../../test/support/testEnvironment';
import { fillNewHold, getTab, openTab, pressButton } from '../../test/support/userActions';
import { HOUR_MS } from '../domain/time/duration';

const NOTIFICATION = { id: 'reminder', holdId: 'kettle' };
const KETTLE = { id: 'kettle', title: 'Kettle' };

function pressNotification(services) {
  return simulateEvent(() => services.notifier.pressNotification(NOTIFICATION));
}

test('opens the Decision of the hold whose notification was tapped', async () => {
  const { services } = await renderApp({ holds: [buildReadyHold(), buildReadyHold(KETTLE)] });

  await pressNotification(services);

  expect(screen.getByRole('heading', { name: '1 of 2' })).toBeVisible();
  expect(screen.getByText('Kettle')).toBeVisible();
});

test('opens Decision from a cold start, with the hold still stored as waiting', async () => {
  const { startProcess } = await createTestEnvironment({
    holds: [buildHold(KETTLE)],
    device: { clockOffsetMs: 72 * HOUR_MS },
  });
  const appProcess = startProcess();
  appProcess.services.notifier.pressNotification(NOTIFICATION);

  await renderProcess(appProcess);

  expect(screen.getByRole('heading', { name: 'Still want it?' })).toBeVisible();
});

test('opens the detail of a hold that is already decided', async () => {
  const { services } = await renderApp({ holds: [buildSkippedHold(KETTLE)] });

  await pressNotification(services);

  expect(screen.getByText('Added to Money Saved on January 9')).toBeVisible();
});

test('opens Home for a hold that was deleted', async () => {
  const { services } = await renderApp();
  await openTab('History');

  await pressNotification(services);

  expect(getTab('Home')).toBeSelected();
});

test('returns to an open form after a Decision that a notification opened', async () => {
  const { services } = await renderApp({ holds: [buildReadyHold(KETTLE)] });
  await fillNewHold('Garden chair', '59');
  await pressNotification(services);

  await pressButton('Skip it');
  await pressButton('Done');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garden chair');
});

test('opens Home when the widget is tapped', async () => {
  const { services } = await renderApp({ holds: [buildHold()] });
  await pressButton(/^Desk lamp/);

  await simulateEvent(() => services.emitDeepLink('wantwait://home'));

  expect(screen.getByLabelText('Money Saved: $0.00')).toBeVisible();
});
