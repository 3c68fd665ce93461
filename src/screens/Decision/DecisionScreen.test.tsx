import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildGoal, buildReadyHold, buildSkippedHold } from '../../../test/support/builders';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { DAY_MS } from '../../domain/time/duration';

async function renderDecision(options = {}) {
  const app = await renderApp({ holds: [buildReadyHold()], ...options });
  await pressButton('Decide on Desk lamp');
  return app;
}

async function swipeCard(translationX, finalState = State.END) {
  await simulateEvent(() =>
    fireGestureHandler(getByGestureTestId('decision-card-pan'), [
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX, velocityX: 0 },
    ]),
  );
  await simulateEvent(() => jest.advanceTimersByTime(1000));
}

test('confirms a skip with the new total', async () => {
  await renderDecision({ holds: [buildReadyHold(), buildSkippedHold({ price: 10_000 })] });

  await pressButton('Skip it');

  expect(screen.getByRole('heading', { name: 'You kept $39.00' })).toBeVisible();
  expect(screen.getByLabelText('Money Saved: $139.00')).toBeVisible();
});

test('acts once, with one haptic, on a double tap of "Skip it"', async () => {
  const { device } = await renderDecision();
  const skipButton = screen.getByRole('button', { name: 'Skip it' });

  await simulateEvent(() => {
    fireEvent.press(skipButton);
    fireEvent.press(skipButton);
  });

  expect(screen.getByLabelText('Money Saved: $39.00')).toBeVisible();
  expect(device.getState().hapticCount).toBe(1);
});

test('adds nothing to Money Saved after "Buy it"', async () => {
  await renderDecision();

  await pressButton('Buy it');
  await pressButton('Done');

  expect(screen.getByLabelText('Money Saved: $0.00')).toBeVisible();
});

test('offers the link after "Buy it"', async () => {
  await renderDecision({ holds: [buildReadyHold({ url: 'https://lights.example/lamp' })] });

  await pressButton('Buy it');
  await pressButton('Open link');

  expect(screen.getByRole('heading', { name: 'lights.example' })).toBeVisible();
});

test.each(['Skip it', 'Buy it'])('asks again after "%s" is undone', async choice => {
  await renderDecision();

  await pressButton(choice);
  await pressButton('Undo');

  expect(screen.getByRole('heading', { name: 'Still want it?' })).toBeVisible();
});

test('restarts the cooldown after "Hold longer"', async () => {
  await renderDecision();

  await pressButton('Hold longer');
  await pressButton('Done');

  expect(screen.getByText('3d left')).toBeOnTheScreen();
});

test.each([
  [-200, 'You kept $39.00'],
  [200, 'Enjoy it'],
  [-40, 'Still want it?'],
])('answers a swipe of %i points with "%s"', async (translationX, expectedHeading) => {
  await renderDecision();

  await swipeCard(translationX);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('decides nothing when the system cancels a swipe', async () => {
  await renderDecision();

  await swipeCard(-200, State.CANCELLED);

  expect(screen.getByRole('heading', { name: 'Still want it?' })).toBeVisible();
});

test('continues with the next ready hold', async () => {
  await renderDecision({ holds: [buildReadyHold({ title: 'Kettle' }), buildReadyHold()] });

  await pressButton('Skip it');
  await pressButton('Next item');

  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  expect(screen.getByText('Kettle')).toBeVisible();
});

test('continues with the next hold after the current one is deleted from its detail', async () => {
  await renderDecision({ holds: [buildReadyHold(), buildReadyHold({ title: 'Kettle' })] });

  await pressButton(/^Desk lamp/);
  await pressButton('Delete');
  await pressButton('Delete item');

  expect(screen.getByRole('heading', { name: 'Still want it?' })).toBeVisible();
  expect(screen.getByText('Kettle')).toBeVisible();
});

test.each([
  [2100, 'About 2 hours of work'],
  [7800, 'About 30 minutes of work'],
])('states the price in working time at an hourly pay of %i', async (amountMinor, expectedText) => {
  await renderDecision({ settings: { hourlyPay: { amountMinor, currency: 'USD' } } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('shows markup in a goal name as text', async () => {
  const goal = buildGoal({ name: '<b>Trip</b> {{after}}' });

  await renderDecision({ goals: [goal], holds: [buildReadyHold({ goalId: goal.id })] });

  expect(screen.getByText('Skip it and <b>Trip</b> {{after}} goes from 0% to 7%')).toBeVisible();
});

test('keeps asking and shows an error when the write fails', async () => {
  await renderDecision({ device: { storageFault: 'write' } });

  await pressButton('Skip it');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save that/);
  expect(screen.getByRole('heading', { name: 'Still want it?' })).toBeVisible();
});

test('completes a failed skip on Retry', async () => {
  const { device } = await renderDecision({ device: { storageFault: 'write' } });
  await pressButton('Skip it');
  device.setState({ storageFault: 'none' });

  await pressButton('Retry');

  expect(screen.getByLabelText('Money Saved: $39.00')).toBeVisible();
});

test.each([0, 1])(
  'closes without a confirmation when the clock is set back, with %i earlier extensions',
  async extensionsUsed => {
    const { controls } = await renderDecision({ holds: [buildReadyHold({ extensionsUsed })] });

    await simulateEvent(() => controls.advanceClock(-2 * DAY_MS));
    await simulateEvent(() => controls.emitAppStateChange('active'));

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    expect(screen.getByRole('button', { name: /^Desk lamp.*left$/ })).toBeOnTheScreen();
  },
);
