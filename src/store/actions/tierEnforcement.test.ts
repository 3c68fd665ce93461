import {
  buildGoal,
  buildHold,
  buildHoldInput,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { buildWatchedHold } from '../../../test/support/priceChecks';
import { createLoadedStore } from '../../../test/support/testEnvironment';
import { HOUR_MS } from '../../domain/time/duration';

const buildRecords = (count, buildRecord) => Array.from({ length: count }, () => buildRecord());

describe.each([
  {
    feature: 'a sixth active hold',
    data: { holds: [...buildRecords(3, buildHold), ...buildRecords(2, buildReadyHold)] },
    runAction: actions => actions.createHold('id', buildHoldInput()),
    error: 'holdLimit',
  },
  {
    feature: 'a second extension',
    data: { holds: [buildReadyHold({ id: 'id', extensionsUsed: 1 })] },
    runAction: actions => actions.extendHold('id'),
    error: 'extensionLimit',
  },
  {
    feature: 'a second goal',
    data: { goals: [buildGoal()] },
    runAction: actions => actions.createGoal(buildGoal()),
    error: 'goalLimit',
  },
  {
    feature: 'restoring a second goal',
    data: { goals: [buildGoal(), buildGoal({ id: 'id', archived: true })] },
    runAction: actions => actions.restoreGoal('id'),
    error: 'goalLimit',
  },
  {
    feature: 'a price alert',
    data: { holds: [buildWatchedHold({ id: 'id', priceAlertOn: false })] },
    runAction: actions => actions.setPriceAlert('id', true),
    error: 'plusRequired',
  },
  {
    feature: 'a default cooldown',
    data: {},
    runAction: actions => actions.updatePreferences({ defaultCooldownHours: 24 }),
    error: 'plusRequired',
  },
])('$feature', ({ data, runAction, error }) => {
  test(`is refused on the free tier with ${error}`, async () => {
    const { store, actions } = await createLoadedStore(data);
    const previousData = store.getData();

    expect(await runAction(actions)).toEqual({ ok: false, error });
    expect(store.getData()).toBe(previousData);
  });

  test('is applied on Plus', async () => {
    const { store, actions } = await createLoadedStore({ ...data, settings: { isPlus: true } });
    const previousData = store.getData();

    expect(await runAction(actions)).toMatchObject({ ok: true });
    expect(store.getData()).not.toEqual(previousData);
  });
});

test('of two concurrent creations only one gets the fifth free hold, whatever was decided', async () => {
  const holds = [...buildRecords(4, buildHold), ...buildRecords(3, buildSkippedHold)];
  const { actions } = await createLoadedStore({ holds });

  const results = await Promise.all(['a', 'b'].map(id => actions.createHold(id, buildHoldInput())));

  expect(results).toMatchObject([{ ok: true }, { ok: false, error: 'holdLimit' }]);
});

test('undo may exceed the free hold limit', async () => {
  const holds = [...buildRecords(5, buildHold), buildSkippedHold({ id: 'id' })];
  const { actions } = await createLoadedStore({ holds });

  expect(await actions.undoDecision('id')).toMatchObject({ ok: true });
});

test.each([
  [false, 72],
  [true, 1],
])('with isPlus %s, a requested cooldown of 1 hour lasts %i', async (isPlus, cooldownHours) => {
  const { store, actions } = await createLoadedStore({ settings: { isPlus } });

  await actions.createHold('id', buildHoldInput({ cooldownHours: 1 }));

  expect(store.getData().holds).toMatchObject([
    { cooldownHours, endsAt: NOW_MS + cooldownHours * HOUR_MS },
  ]);
});

describe('after the entitlement expires', () => {
  async function createExpiredStore(data) {
    const app = await createLoadedStore({ ...data, settings: { isPlus: true } });
    await app.actions.applyEntitlement({ isPlus: false });
    return app;
  }

  test('9 holds stay decidable and credit their 3 goals', async () => {
    const goals = buildRecords(3, buildGoal);
    const holds = goals.flatMap(({ id }) =>
      buildRecords(3, () => buildReadyHold({ goalId: id, price: 100 })),
    );
    const { store, actions } = await createExpiredStore({ holds, goals });

    await Promise.all(holds.map(({ id }) => actions.decideHold(id, 'skipped')));

    expect(store.getData().goals.map(goal => goal.creditedMinor)).toEqual([300, 300, 300]);
  });

  test('a new hold over the free limit is refused', async () => {
    const { actions } = await createExpiredStore({ holds: buildRecords(9, buildHold) });

    expect(await actions.createHold('id', buildHoldInput())).toMatchObject({ error: 'holdLimit' });
  });

  test('a new goal over the free limit is refused', async () => {
    const { actions } = await createExpiredStore({ goals: buildRecords(3, buildGoal) });

    expect(await actions.createGoal(buildGoal())).toMatchObject({ error: 'goalLimit' });
  });

  test.each([168, 1])(
    'an edit that requests %i hours keeps a running custom cooldown',
    async cooldownHours => {
      const hold = buildHold({ cooldownHours: 168 });
      const { store, actions } = await createExpiredStore({ holds: [hold] });

      await actions.editHold(hold.id, buildHoldInput({ title: 'Floor lamp', cooldownHours }));

      expect(store.getData().holds).toMatchObject([
        { title: 'Floor lamp', cooldownHours: 168, endsAt: hold.endsAt },
      ]);
    },
  );

  test('an extension lasts 72 hours', async () => {
    const hold = buildReadyHold({ cooldownHours: 168 });
    const { store, actions } = await createExpiredStore({ holds: [hold] });

    await actions.extendHold(hold.id);

    expect(store.getData().holds).toMatchObject([{ endsAt: NOW_MS + 72 * HOUR_MS }]);
  });

  test('a price alert can still be turned off', async () => {
    const { store, actions } = await createExpiredStore({
      holds: [buildWatchedHold({ id: 'id' })],
    });

    await actions.setPriceAlert('id', false);

    expect(store.getData().holds).toMatchObject([{ priceAlertOn: false }]);
  });
});
