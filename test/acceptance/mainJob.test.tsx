import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time/duration';
import { buildHold, buildReadyHold, buildSkippedHold, NOW_MS } from '../support/builders';
import { renderApp, simulateEvent } from '../support/renderApp';
import { addHold, decideHold, openTab, pressButton } from '../support/userActions';

test('1: a new hold on a fresh install shows 72 hours left and no savings', async () => {
  await renderApp({ storedEntries: {} });
  await pressButton('Skip');
  await pressButton('Not now');
  await pressButton('Get started');

  await addHold('Desk lamp', '39.00');

  expect(screen.getByRole('button', { name: 'Desk lamp, $39.00, 3d left' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Money Saved: $0.00')).toBeVisible();
});

test('2: a hold whose cooldown ended is ready on opening, and its notification fired', async () => {
  const { controls, device, restart } = await renderApp({ holds: [buildHold()] });

  await simulateEvent(() => controls.advanceClock(72 * HOUR_MS));
  await restart();

  expect(screen.getByText('Ready to decide')).toBeOnTheScreen();
  expect(device.getState().deliveredNotifications).toMatchObject([
    { title: 'Still want it?', body: 'The wait is over for Desk lamp ($39.00).' },
  ]);
});

test('3: skipping a hold adds it to Money Saved and to History', async () => {
  await renderApp({ holds: [buildReadyHold({ price: 3900 })] });

  await decideHold('Desk lamp', 'Skip it');
  await pressButton('Done');

  expect(screen.getByLabelText('Money Saved: $39.00')).toBeVisible();
  await openTab('History');
  expect(screen.getByRole('button', { name: /^Desk lamp, \$39.00, Skipped/ })).toBeOnTheScreen();
});

test('4: undoing a skip after an hour clears the total and makes the hold ready', async () => {
  await renderApp({ holds: [buildSkippedHold({ decidedAt: NOW_MS - HOUR_MS })] });

  await openTab('History');
  await pressButton('Undo Desk lamp');
  await openTab('Home');

  expect(screen.getByLabelText('Money Saved: $0.00')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Decide on Desk lamp' })).toBeOnTheScreen();
});
