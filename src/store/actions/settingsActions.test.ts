import { buildGoal, buildHold, buildSkippedHold } from '../../../test/support/builders';
import { createLoadedStore } from '../../../test/support/testEnvironment';

test('completing onboarding stores the chosen currency', async () => {
  const { actions, restart } = await createLoadedStore({ storedEntries: {} });

  await actions.completeOnboarding('JPY');

  expect((await restart()).store.getData().settings).toMatchObject({
    currency: 'JPY',
    onboardingDone: true,
  });
});

test('changing the display currency changes no hold or goal', async () => {
  const collections = { holds: [buildHold(), buildSkippedHold()], goals: [buildGoal()] };
  const { store, actions } = await createLoadedStore(collections);

  await actions.updatePreferences({ currency: 'JPY' });

  expect(store.getData()).toMatchObject({ ...collections, settings: { currency: 'JPY' } });
});
