import fc from 'fast-check';
import { buildHoldInput, NOW_MS } from '../../test/support/builders';
import { createReferenceModel } from '../../test/support/referenceModel';
import { createLoadedStore } from '../../test/support/testEnvironment';
import { sumSavings } from '../domain/hold/savings';
import { HOUR_MS } from '../domain/time/duration';

const CURRENCY_CODES = ['USD', 'JPY'];

const holdId = fc.constantFrom(...'abcdefg');
const goalId = fc.constantFrom('trip', 'bike');
const currency = fc.constantFrom(...CURRENCY_CODES);
const amount = fc.integer({ min: 1, max: 999_999_999 });
const holdInput = fc
  .record({
    price: amount,
    currency,
    goalId: fc.option(goalId),
    cooldownHours: fc.constantFrom(1, 24, 72, 720),
    title: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 }),
  })
  .map(fields => buildHoldInput(fields));
const goalInput = fc
  .record({ id: goalId, currency, targetMinor: amount })
  .map(fields => ({ ...fields, name: 'Goal', emoji: null }));

function defineStep(weight, name, ...parameters) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), ...parameters) };
}

const step = fc.oneof(
  defineStep(10, 'createHold', holdId, holdInput),
  defineStep(4, 'editHold', holdId, holdInput),
  defineStep(10, 'decideHold', holdId, fc.constantFrom('skipped', 'skipped', 'bought')),
  defineStep(4, 'extendHold', holdId),
  defineStep(6, 'undoDecision', holdId),
  defineStep(2, 'deleteHold', holdId),
  defineStep(4, 'createGoal', goalInput),
  defineStep(1, 'editGoal', goalId, goalInput),
  defineStep(1, 'archiveGoal', goalId),
  defineStep(1, 'restoreGoal', goalId),
  defineStep(1, 'deleteGoal', goalId),
  defineStep(6, 'changeClock', fc.constantFrom(-100, -1, 1, 24, 72, 72, 100)),
  defineStep(2, 'changeTier', fc.boolean()),
  defineStep(1, 'changeCurrency', currency),
  defineStep(2, 'restart'),
);

/** Steps that change the environment. Every other step is a store action and a model command. */
const ENVIRONMENT_STEPS = {
  async changeClock({ app, model }, hours) {
    model.advanceClock(hours * HOUR_MS);
    app.controls.advanceClock(hours * HOUR_MS);
    await app.store.refreshStatuses();
  },
  async changeTier({ app, model }, isPlus) {
    model.setPlus(isPlus);
    await app.actions.applyEntitlement({ isPlus });
  },
  changeCurrency: ({ app }, code) => app.actions.updatePreferences({ currency: code }),
  async restart(system) {
    const previousData = system.app.store.getData();
    system.app = await system.app.restart();
    expect(system.app.store.getData()).toEqual(previousData);
  },
};

async function runStep(system, [name, ...parameters]) {
  if (name in ENVIRONMENT_STEPS) {
    await ENVIRONMENT_STEPS[name](system, ...parameters);
    return name;
  }
  const isAccepted = system.model.commands[name](...parameters);
  await system.app.actions[name](...parameters);
  return `${name} ${isAccepted ? 'accepted' : 'refused'}`;
}

function expectStateToMatchModel({ app, model }) {
  const { holds, goals, settings } = app.store.getData();
  const { scheduledNotifications, widgetSnapshot } = app.device.getState();
  const expectedHolds = model.listExpectedHolds();
  const expectedGoals = model.listExpectedGoals().map(goal => ({
    ...goal,
    reachedAt: goal.creditedMinor >= goal.targetMinor ? expect.any(Number) : null,
  }));
  const waitingHolds = expectedHolds.filter(({ status }) => status === 'waiting');

  expect({
    holds,
    goals,
    moneySaved: CURRENCY_CODES.map(code => sumSavings(holds, code)),
    widgetTotal: widgetSnapshot.savedTotalMinor,
    reminders: scheduledNotifications.map(reminder => `${reminder.holdId}@${reminder.atMs}`).sort(),
  }).toMatchObject({
    holds: expectedHolds,
    goals: expectedGoals,
    moneySaved: CURRENCY_CODES.map(model.getMoneySaved),
    widgetTotal: model.getMoneySaved(settings.currency),
    reminders: waitingHolds.map(hold => `${hold.id}@${hold.endsAt}`).sort(),
  });
}

test('savings, goal credit, reminders and stored data follow the model through any sequence', async () => {
  const coveredOutcomes = new Set();
  const steps = fc.array(step, { maxLength: 120, size: 'max' });

  const property = fc.asyncProperty(steps, async sequence => {
    const system = { app: await createLoadedStore(), model: createReferenceModel(NOW_MS) };
    for (const currentStep of [...sequence, ['restart']]) {
      coveredOutcomes.add(await runStep(system, currentStep));
      await system.app.store.synchronizeChanges();
      expectStateToMatchModel(system);
      if (system.app.store.getData().goals.some(goal => goal.reachedAt !== null)) {
        coveredOutcomes.add('goal reached');
      }
    }
  });
  await fc.assert(property, { seed: 20270109, numRuns: 50 });

  // Sequences in which the rules refuse every step would satisfy the property trivially.
  const guardedActions = ['createHold', 'editHold', 'decideHold', 'extendHold', 'undoDecision'];
  const expectedOutcomes = [...guardedActions, 'createGoal', 'restoreGoal'].flatMap(name => [
    `${name} accepted`,
    `${name} refused`,
  ]);
  expect([...coveredOutcomes]).toEqual(
    expect.arrayContaining([...expectedOutcomes, 'goal reached']),
  );
});
