import { screen } from '@testing-library/react-native';
import { buildGoal, buildHold, buildReadyHold } from '../../../test/support/builders';
import {
  finishPlusConfirmation,
  purchasePlus,
  submitGoalForm,
} from '../../../test/support/plusActions';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { addHold, decideHold, openTab, pressButton } from '../../../test/support/userActions';
import { createSuccess } from '../../domain/result';

describe('a sixth hold', () => {
  async function saveSixthHold() {
    const app = await renderApp({ holds: Array.from({ length: 5 }, () => buildHold()) });
    await addHold('Kettle', '45');
    return app;
  }

  test('is saved after the purchase', async () => {
    const { store } = await saveSixthHold();
    expect(screen.getByText(/holds 5 items at a time/)).toBeOnTheScreen();

    await purchasePlus();

    expect(store.getData().holds.slice(5)).toMatchObject([{ title: 'Kettle', price: 4500 }]);
    expect(screen.getByLabelText('Money Saved: $0.00')).toBeOnTheScreen();
  });

  test('is saved after a restore', async () => {
    const { services, store } = await saveSixthHold();
    jest.spyOn(services.billing, 'restore').mockResolvedValue(createSuccess({ isPlus: true }));

    await pressButton('Restore');
    await finishPlusConfirmation();

    expect(store.getData().holds).toHaveLength(6);
  });

  test('stays in the form when the Paywall is closed', async () => {
    const { store } = await saveSixthHold();

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kettle');
    expect(store.getData().holds).toHaveLength(5);
  });
});

describe('a second goal', () => {
  async function pressNewGoal(settings = {}) {
    const app = await renderApp({ goals: [buildGoal()], settings });
    await openTab('Goals');
    await pressButton('New goal');
    return app;
  }

  test('opens its form after the purchase', async () => {
    await pressNewGoal();
    expect(screen.getByText(/one goal at a time/)).toBeOnTheScreen();

    await purchasePlus();

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });

  test('keeps its form open when the confirmation was closed early', async () => {
    await pressNewGoal();
    await pressButton('Start free trial');

    await pressButton('Close');
    await finishPlusConfirmation();

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });

  test('is saved after the purchase when Plus expired while its form was open', async () => {
    const { controls } = await pressNewGoal({ isPlus: true });
    await simulateEvent(() => controls.setPlusActive(false));

    await submitGoalForm('Bike', '850');
    await purchasePlus();

    expect(screen.getByRole('button', { name: /^Bike, 0%/ })).toBeOnTheScreen();
  });

  test('is restored from the archive after the purchase', async () => {
    const goals = [buildGoal(), buildGoal({ name: 'Bike', archived: true })];
    const { store } = await renderApp({ goals });
    await openTab('Goals');
    await pressButton(/^Bike/);

    await pressButton('Restore goal');
    await purchasePlus();

    expect(store.getData().goals[1].archived).toBe(false);
  });
});

test('a custom cooldown opens its picker after the purchase', async () => {
  await renderApp();
  await pressButton('Add a hold');
  await pressButton(/^Wait, 72 hours/);
  expect(screen.getByText(/every wait is 72 hours/)).toBeOnTheScreen();

  await purchasePlus();

  expect(screen.getByText('How long to wait')).toBeOnTheScreen();
});

test('a second extension starts after the purchase', async () => {
  const { store } = await renderApp({ holds: [buildReadyHold({ extensionsUsed: 1 })] });
  await decideHold('Desk lamp', 'Hold longer');
  expect(screen.getByText(/hold an item longer once/)).toBeOnTheScreen();

  await purchasePlus();

  expect(store.getData().holds).toMatchObject([{ status: 'waiting', extensionsUsed: 2 }]);
});

test('a price alert turns on after the purchase', async () => {
  const { store } = await renderApp({ holds: [buildHold({ url: 'https://shop.example/lamp' })] });
  await pressButton(/^Desk lamp/);
  await pressButton(/^Price-drop alert/);
  expect(screen.getByText(/if it can read the shop’s page/)).toBeOnTheScreen();

  await purchasePlus();

  expect(store.getData().holds[0].priceAlertOn).toBe(true);
});

test('Analytics is unlocked after the purchase', async () => {
  await renderApp();
  await openTab('Analytics');
  await pressButton('Unlock with Plus');
  expect(screen.getByText(/^See how your savings grow, and when/)).toBeOnTheScreen();

  await purchasePlus();

  expect(screen.getByRole('heading', { name: 'Analytics' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock with Plus' })).not.toBeOnTheScreen();
});

test('the ad slot is gone after the purchase', async () => {
  await renderApp();
  await pressButton('Remove ads');
  expect(screen.getByText(/^Plus removes the ads/)).toBeOnTheScreen();

  await purchasePlus();

  expect(screen.getByText('Nothing on hold.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
});

test('Settings is shown again after the purchase', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Wantwait Plus/);
  expect(screen.getByText(/^More room to wait/)).toBeOnTheScreen();

  await purchasePlus();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
