import { buildGoal, buildHold, buildSkippedHold, NOW_MS } from '../../../test/support/builders';
import { createLoadedStore } from '../../../test/support/testEnvironment';
import { sumSavings } from '../../domain/hold/savings';
import { findById } from '../../domain/records';

const NEW_GOAL = { id: 'bike', name: 'Bike', emoji: '🚲', targetMinor: 85_000, currency: 'EUR' };
const GOAL_LIMIT = { ok: false, error: 'goalLimit' };

const trip = buildGoal();
const archivedGoal = buildGoal({ archived: true });
const skip = buildSkippedHold({ goalId: trip.id, price: 12_000 });

describe('createGoal', () => {
  test('stores a goal that survives a restart', async () => {
    const { actions, restart } = await createLoadedStore();

    await actions.createGoal(NEW_GOAL);

    expect((await restart()).store.getData().goals).toEqual([
      buildGoal({ ...NEW_GOAL, createdAt: NOW_MS }),
    ]);
  });

  test('creates one goal when it is called twice with the same id', async () => {
    const { actions, store } = await createLoadedStore({ settings: { isPlus: true } });

    await Promise.all([actions.createGoal(NEW_GOAL), actions.createGoal(NEW_GOAL)]);

    expect(store.getData().goals).toHaveLength(1);
  });

  test('assigns the goal only to active holds in its currency that have no goal', async () => {
    const holds = [
      buildHold({ currency: 'EUR' }),
      buildHold({ currency: 'EUR', goalId: trip.id }),
      buildHold({ currency: 'USD' }),
      buildSkippedHold({ currency: 'EUR' }),
    ];
    const { actions, restart } = await createLoadedStore({
      holds,
      goals: [trip],
      settings: { isPlus: true },
    });

    await actions.createGoal({ ...NEW_GOAL, shouldAssignHolds: true });

    const storedHolds = (await restart()).store.getData().holds;
    expect(holds.map(({ id }) => findById(storedHolds, id).goalId)).toEqual([
      'bike',
      trip.id,
      null,
      null,
    ]);
  });

  test('refuses a second goal on free', async () => {
    const { actions, store } = await createLoadedStore({ goals: [trip] });

    expect(await actions.createGoal(NEW_GOAL)).toEqual(GOAL_LIMIT);
    expect(store.getData().goals).toEqual([trip]);
  });

  test.each([
    ['on Plus', { goals: [trip], settings: { isPlus: true } }],
    ['when the first is archived', { goals: [archivedGoal] }],
  ])('allows a second goal %s', async (_description, options) => {
    const { actions, store } = await createLoadedStore(options);

    await actions.createGoal(NEW_GOAL);

    expect(store.getData().goals).toHaveLength(2);
  });
});

describe('editGoal', () => {
  test('changes the name, emoji and target, and never the currency', async () => {
    const { actions, store } = await createLoadedStore({ goals: [trip] });

    await actions.editGoal(trip.id, NEW_GOAL);

    expect(store.getData().goals).toEqual([
      { ...trip, name: 'Bike', emoji: '🚲', targetMinor: 85_000, updatedAt: NOW_MS },
    ]);
  });

  test('reaches the goal when the target is lowered to its credit', async () => {
    const { actions, store } = await createLoadedStore({ goals: [trip], holds: [skip] });

    await actions.editGoal(trip.id, { ...trip, targetMinor: 12_000 });

    expect(store.getData().goals[0].reachedAt).toBe(skip.decidedAt);
  });

  test('reopens a reached goal when the target is raised', async () => {
    const goals = [{ ...trip, targetMinor: 12_000 }];
    const { actions, store } = await createLoadedStore({ goals, holds: [skip] });

    await actions.editGoal(trip.id, { ...trip, targetMinor: 12_001 });

    expect(store.getData().goals[0].reachedAt).toBeNull();
  });
});

test('archiveGoal keeps the credit and detaches active holds', async () => {
  const holds = [skip, buildHold({ goalId: trip.id })];
  const { actions, store } = await createLoadedStore({ goals: [trip], holds });

  await actions.archiveGoal(trip.id);

  expect(store.getData()).toMatchObject({
    goals: [{ archived: true, creditedMinor: 12_000 }],
    holds: [{ goalId: trip.id }, { goalId: null }],
  });
});

describe('restoreGoal', () => {
  test('restores the only goal on free', async () => {
    const { actions, store } = await createLoadedStore({ goals: [archivedGoal] });

    await actions.restoreGoal(archivedGoal.id);

    expect(store.getData().goals[0].archived).toBe(false);
  });

  test('refuses to exceed the free limit', async () => {
    const { actions } = await createLoadedStore({ goals: [trip, archivedGoal] });

    expect(await actions.restoreGoal(archivedGoal.id)).toEqual(GOAL_LIMIT);
  });

  test('does not count a goal that is already restored against the limit', async () => {
    const { actions } = await createLoadedStore({ goals: [trip] });

    expect((await actions.restoreGoal(trip.id)).ok).toBe(true);
  });
});

test('deleteGoal keeps Money Saved', async () => {
  const { actions, store } = await createLoadedStore({ goals: [trip], holds: [skip] });

  await actions.deleteGoal(trip.id);

  expect(store.getData().goals).toEqual([]);
  expect(sumSavings(store.getData().holds, 'USD')).toBe(12_000);
});

test.each(['editGoal', 'archiveGoal', 'restoreGoal'])('%s refuses an unknown id', async name => {
  const { actions } = await createLoadedStore({ goals: [trip] });

  expect(await actions[name]('unknown', NEW_GOAL)).toEqual({ ok: false, error: 'notFound' });
});

test.each(['undoDecision', 'deleteHold'])('%s reverses the credit of a skip', async name => {
  const { actions, store } = await createLoadedStore({ goals: [trip], holds: [skip] });

  await actions[name](skip.id);

  expect(store.getData().goals[0].creditedMinor).toBe(0);
});
