import {
  buildGoal,
  buildHold,
  buildHoldInput,
  buildReadyHold,
} from '../../../test/support/builders';
import { createLoadedStore } from '../../../test/support/testEnvironment';
import { HOUR_MS } from '../../domain/time/duration';

test('a double tap on Save creates one hold', async () => {
  const { store, actions } = await createLoadedStore();

  await Promise.all([1, 2].map(() => actions.createHold('id', buildHoldInput())));

  expect(store.getData().holds).toHaveLength(1);
});

test('a double tap on "Skip it" credits the saved price once', async () => {
  const goal = buildGoal();
  const hold = buildReadyHold({ price: 10_000, lastCheckedPrice: 8000, goalId: goal.id });
  const { store, actions } = await createLoadedStore({ holds: [hold], goals: [goal] });

  const results = await Promise.all([1, 2].map(() => actions.decideHold(hold.id, 'skipped')));

  expect(results).toMatchObject([{ ok: true }, { ok: false, error: 'invalidStatus' }]);
  expect(store.getData().goals).toMatchObject([{ creditedMinor: 10_000 }]);
});

test('an action sees that a cooldown has ended before any tick reports it', async () => {
  const { actions, controls } = await createLoadedStore({ holds: [buildHold({ id: 'id' })] });

  controls.advanceClock(72 * HOUR_MS);

  expect(await actions.decideHold('id', 'skipped')).toMatchObject({ ok: true });
});

test('a hold that was ready under a clock set forward cannot be decided after it is set back', async () => {
  const { store, actions, controls } = await createLoadedStore({
    holds: [buildHold({ id: 'id' })],
  });
  controls.advanceClock(72 * HOUR_MS);
  await store.synchronizeChanges();

  controls.advanceClock(-1);

  expect(await actions.decideHold('id', 'bought')).toEqual({ ok: false, error: 'invalidStatus' });
});

test('a cooldown shortened to less than its elapsed time makes the hold ready', async () => {
  const holds = [buildHold({ id: 'id' })];
  const { actions, controls } = await createLoadedStore({ holds, settings: { isPlus: true } });
  controls.advanceClock(2 * HOUR_MS);

  const change = await actions.editHold('id', buildHoldInput({ cooldownHours: 1 }));

  expect(change.value.holds).toMatchObject([{ status: 'ready' }]);
});
