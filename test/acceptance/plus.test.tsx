import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time/duration';
import { buildGoal, buildHold, buildReadyHold, NOW_MS } from '../support/builders';
import { submitGoalForm } from '../support/plusActions';
import { renderApp, simulateEvent } from '../support/renderApp';
import {
  addHold,
  decideHold,
  fillNewHold,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

const PLUS = { settings: { isPlus: true } };

const getPaywallTitle = () => screen.getByRole('heading', { name: 'Wantwait Plus' });

test('5: saving a sixth hold on free opens the Paywall and creates no hold', async () => {
  const holds = Array.from({ length: 5 }, () => buildHold());
  const { store } = await renderApp({ holds });

  await addHold('Kettle', '45');

  expect(getPaywallTitle()).toBeOnTheScreen();
  expect(store.getData().holds).toEqual(holds);
});

test('6: skipping 120.00 for a goal of 500.00 shows 24%', async () => {
  const { controls } = await renderApp();
  await openTab('Goals');
  await pressButton('New goal');
  await submitGoalForm('Trip', '500.00');
  await addHold('Film camera', '120.00');

  await simulateEvent(() => controls.advanceClock(72 * HOUR_MS));
  await decideHold('Film camera', 'Skip it');
  await pressButton('Done');
  await openTab('Goals');

  expect(screen.getByText('24%')).toBeOnTheScreen();
  expect(screen.getByText('$120.00 of $500.00')).toBeOnTheScreen();
});

test('8: a cooldown of 1 hour on Plus ends an hour after creation', async () => {
  const { store } = await renderApp(PLUS);

  await fillNewHold('Kettle', '45');
  await pressButton('Wait, 72 hours');
  await pressControl('radio', '1 hour');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  await pressButton('Save');

  expect(store.getData().holds).toMatchObject([{ createdAt: NOW_MS, endsAt: NOW_MS + HOUR_MS }]);
});

test('8: the cooldown is locked at 72 hours on free', async () => {
  const { store } = await renderApp();

  await fillNewHold('Kettle', '45');
  await pressButton(/^Wait, 72 hours/);
  expect(getPaywallTitle()).toBeOnTheScreen();
  await pressButton('Keep the free plan');
  expect(screen.queryByText('How long to wait')).not.toBeOnTheScreen();
  await pressButton('Save');

  expect(store.getData().holds).toMatchObject([{ endsAt: NOW_MS + 72 * HOUR_MS }]);
});

test('12: the ad slot is absent on Plus and returns when the entitlement expires', async () => {
  const { controls } = await renderApp(PLUS);
  expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();

  await simulateEvent(() => controls.setPlusActive(false));

  expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
});

describe('after the entitlement expires with 9 holds and 3 goals', () => {
  const goals = ['Trip', 'Bike', 'Piano'].map(name => buildGoal({ name }));
  const holds = Array.from({ length: 9 }, (_, index) =>
    buildReadyHold({
      title: `Item ${index + 1}`,
      price: 5000,
      goalId: goals[index % 3].id,
      cooldownHours: 168,
    }),
  );

  async function renderExpiredApp() {
    const settings = { isPlus: true, defaultCooldownHours: 168 };
    const app = await renderApp({ goals, holds, settings });
    await simulateEvent(() => app.controls.setPlusActive(false));
    return app;
  }

  test('every hold can be decided, and credits its goal', async () => {
    await renderExpiredApp();

    await pressButton('Decide on Item 1');
    for (const hold of holds) {
      await pressButton('Skip it');
      await pressButton(hold === holds.at(-1) ? 'Done' : 'Next item');
    }

    expect(screen.getByLabelText('Money Saved: $450.00')).toBeOnTheScreen();
    await openTab('Goals');
    expect(screen.getAllByText('$150.00 of $500.00')).toHaveLength(3);
  });

  test('every goal can be opened', async () => {
    await renderExpiredApp();
    await openTab('Goals');

    for (const { name } of goals) {
      await pressButton(new RegExp(`^${name},`));
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      await pressButton('Back');
    }
  });

  test('a new hold opens the Paywall', async () => {
    const { store } = await renderExpiredApp();

    await addHold('Kettle', '45');

    expect(getPaywallTitle()).toBeOnTheScreen();
    expect(store.getData().holds).toHaveLength(9);
  });

  test('a new goal opens the Paywall', async () => {
    await renderExpiredApp();

    await openTab('Goals');
    await pressButton('New goal');

    expect(getPaywallTitle()).toBeOnTheScreen();
  });

  test('an extension lasts 72 hours', async () => {
    const { store } = await renderExpiredApp();

    await decideHold('Item 1', 'Hold longer');

    expect(store.getData().holds[0].endsAt).toBe(NOW_MS + 72 * HOUR_MS);
  });
});
