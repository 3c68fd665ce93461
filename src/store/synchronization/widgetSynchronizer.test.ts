import {
  buildHold,
  buildHoldInput,
  buildReadyHold,
  buildSkippedHold,
} from '../../../test/support/builders';
import { createLoadedStore, flushPromises } from '../../../test/support/testEnvironment';
import { createEmptyData } from '../../domain/appData';
import { HOUR_MS } from '../../domain/time/duration';

const OPTIONS = {
  holds: [
    buildHold({ id: 'waiting' }),
    buildReadyHold({ id: 'ready', price: 2000 }),
    buildSkippedHold({ id: 'skipped', price: 1000 }),
  ],
  settings: { isPlus: true },
};

test.each([
  [
    'createHold',
    ['new', buildHoldInput({ title: 'Shoes', cooldownHours: 1 })],
    { nextTitle: 'Shoes' },
  ],
  ['editHold', ['waiting', buildHoldInput({ title: 'Floor lamp' })], { nextTitle: 'Floor lamp' }],
  ['deleteHold', ['waiting'], { nextTitle: null }],
  ['decideHold', ['ready', 'skipped'], { savedTotalText: '$30.00', readyCount: 0 }],
  ['extendHold', ['ready'], { savedTotalText: '$10.00', readyCount: 0 }],
  ['undoDecision', ['skipped'], { savedTotalText: '$0.00', readyCount: 2 }],
  ['updatePreferences', [{ currency: 'EUR' }], { savedTotalText: '€0.00' }],
  ['applyEntitlement', [{ isPlus: false }], { isPlus: false }],
])('%s updates the snapshot', async (name, parameters, expectedFields) => {
  const { actions, controls } = await createLoadedStore(OPTIONS);

  await actions[name](...parameters);
  await flushPromises();

  expect(controls.getWidgetSnapshot()).toMatchObject(expectedFields);
});

test('a change that the widget does not show spends no reload', async () => {
  const { actions, controls, services } = await createLoadedStore(OPTIONS);
  const writeSnapshot = jest.spyOn(services.widget, 'writeSnapshot');
  controls.advanceClock(HOUR_MS);

  await actions.editHold('waiting', buildHoldInput({ note: 'For the hall' }));
  await flushPromises();

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('a failed snapshot write is repeated by the next run', async () => {
  const { store, actions, controls, services } = await createLoadedStore(OPTIONS);
  jest
    .spyOn(services.widget, 'writeSnapshot')
    .mockRejectedValueOnce(new Error('Native call failed'));

  await actions.decideHold('ready', 'skipped');
  await store.synchronizeChanges();

  expect(controls.getWidgetSnapshot()).toMatchObject({ savedTotalText: '$30.00' });
});

test('deleting all data clears the snapshot', async () => {
  const { store, controls } = await createLoadedStore(OPTIONS);

  await store.replaceData(() => createEmptyData('USD'));
  await flushPromises();

  expect(controls.getWidgetSnapshot()).toBeNull();
});
