import { screen } from '@testing-library/react-native';
import {
  buildBoughtHold,
  buildGoal,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { renderApp } from '../../../test/support/renderApp';
import { decideHold, openTab, pressButton } from '../../../test/support/userActions';
import { DAY_MS } from '../../domain/time/duration';

const trip = buildGoal();
const goalId = trip.id;
const camera = buildSkippedHold({ title: 'Camera', price: 12_000, goalId });

async function renderGoals(options = {}) {
  const app = await renderApp({ goals: [trip], ...options });
  await openTab('Goals');
  return app;
}

async function renderGoalDetail(options) {
  const app = await renderGoals(options);
  await pressButton(/^Trip/);
  return app;
}

const listButtonLabels = name =>
  screen.getAllByRole('button', { name }).map(button => button.props.accessibilityLabel);

describe('the list', () => {
  test('shows the empty state when there is no goal', async () => {
    await renderGoals({ goals: [] });

    expect(screen.getByText('What would you rather have?')).toBeOnTheScreen();
  });

  test('shows goals in progress, then reached ones, then archived ones', async () => {
    const piano = buildGoal({ name: 'Piano', currency: 'EUR', archived: true });
    const bike = buildGoal({ name: 'Bike', targetMinor: 3000 });
    const holds = [camera, buildSkippedHold({ goalId: bike.id })];
    await renderGoals({ goals: [piano, bike, trip], holds });

    expect(listButtonLabels(/%/)).toEqual([
      'Trip, 24%, $120.00 of $500.00, $380.00 to go · 1 skip so far',
      'Bike, 100%, $39.00 of $30.00, Reached on January 9',
      'Piano, 0%, €0.00 of €500.00, €500.00 to go · No skips yet',
    ]);
  });
});

describe('the screen of a goal', () => {
  test('lists only the skips that counted, latest first', async () => {
    const holds = [
      buildSkippedHold({ goalId, decidedAt: NOW_MS - DAY_MS }),
      camera,
      buildSkippedHold({ goalId, currency: 'EUR' }),
      buildBoughtHold({ goalId }),
      buildSkippedHold(),
    ];
    await renderGoalDetail({ holds });

    expect(screen.getByLabelText('Saved toward this goal: $159.00')).toBeOnTheScreen();
    expect(listButtonLabels(/\.00/)).toEqual([
      'Camera, $120.00, January 9',
      'Desk lamp, $39.00, January 8',
    ]);
  });

  test('renders only the visible rows of 2,000 skips', async () => {
    await renderGoalDetail({
      holds: Array.from({ length: 2000 }, () => buildSkippedHold({ goalId })),
    });

    expect(screen.getAllByText('Desk lamp').length).toBeLessThan(50);
  });

  test('says what the active holds would add', async () => {
    await renderGoalDetail({ holds: [buildHold({ goalId }), buildHold({ goalId })] });

    expect(screen.getByText(/^2 items on hold would add \$78.00/)).toBeOnTheScreen();
  });

  test('updates when a skip is deleted from it', async () => {
    await renderGoalDetail({ holds: [camera] });

    await pressButton(/^Camera/);
    await pressButton('Delete');
    await pressButton('Delete item');

    expect(screen.getByText('0% of $500.00')).toBeOnTheScreen();
    expect(screen.getByText('No skips yet')).toBeOnTheScreen();
  });

  test('warns that archiving detaches active holds', async () => {
    await renderGoalDetail({ holds: [buildHold({ goalId })] });

    await pressButton('Archive');

    expect(screen.getByText(/1 item on hold stops counting toward it/)).toBeOnTheScreen();
  });

  test('allows a new goal on free once the reached one is archived', async () => {
    await renderGoalDetail({ holds: [{ ...camera, price: 50_000 }] });

    await pressButton('Move to archive');
    await pressButton('Archive goal');
    await pressButton('Back');
    await pressButton('New goal');

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });

  test('restores an archived goal', async () => {
    await renderGoalDetail({ goals: [{ ...trip, archived: true }] });

    await pressButton('Restore goal');

    expect(screen.getByText('$500.00 to go')).toBeOnTheScreen();
    expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
  });

  test('deletes the goal and keeps Money Saved', async () => {
    await renderGoalDetail({ holds: [camera] });

    await pressButton('Delete');
    await pressButton('Delete goal');

    expect(screen.getByText('What would you rather have?')).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByLabelText('Money Saved: $120.00')).toBeOnTheScreen();
  });

  test('keeps the goal when the deletion is cancelled', async () => {
    const { store } = await renderGoalDetail();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(store.getData().goals).toEqual([trip]);
  });
});

describe('a decision', () => {
  const lamp = buildReadyHold({ goalId });

  test('previews the progress that a skip makes', async () => {
    await renderApp({ goals: [trip], holds: [camera, lamp] });

    await pressButton('Decide on Desk lamp');

    expect(screen.getByText('Skip it and Trip goes from 24% to 31%')).toBeOnTheScreen();
  });

  test('shows "Goal reached!" for the skip that reaches the goal', async () => {
    await renderApp({ goals: [trip], holds: [camera, { ...lamp, price: 38_000 }] });

    await decideHold('Desk lamp', 'Skip it');

    expect(screen.getByRole('heading', { name: 'Goal reached!' })).toBeOnTheScreen();
  });

  test('shows the ordinary confirmation for a goal that was already reached', async () => {
    await renderApp({ goals: [trip], holds: [{ ...camera, price: 50_000 }, lamp] });

    await decideHold('Desk lamp', 'Skip it');

    expect(screen.getByRole('heading', { name: 'You kept $39.00' })).toBeOnTheScreen();
  });

  test('explains why a skip in another currency was not credited', async () => {
    const { store } = await renderApp({ goals: [trip], holds: [{ ...lamp, currency: 'EUR' }] });

    await decideHold('Desk lamp', 'Skip it');

    expect(screen.getByText(/^This price is in EUR and “Trip” is in USD/)).toBeOnTheScreen();
    expect(store.getData().goals[0].creditedMinor).toBe(0);
  });
});
