import { screen } from '@testing-library/react-native';
import { buildHold } from '../../../test/support/builders';
import { closeForm, getFormValues } from '../../../test/support/captureActions';
import { installBackButton } from '../../../test/support/hardwareBackButton';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { addHold, fillField, fillNewHold, pressButton } from '../../../test/support/userActions';
import { HOME_DEEP_LINK } from '../../services/linking.service';

const CHAIR_VALUES = { title: 'Garden chair', price: '59', link: '' };

async function renderChangedForm() {
  const app = await renderApp();
  await fillNewHold('Garden chair', '59');
  return app;
}

test('closes a form without text at once, and keeps no draft', async () => {
  const { store } = await renderApp();
  await fillNewHold(' ', '');

  await pressButton('Close');

  expect(screen.queryByText('New hold')).toBeNull();
  expect(store.getData().drafts).toEqual([]);
});

test('"Keep editing" returns to the changed form', async () => {
  await renderChangedForm();

  await closeForm('Keep editing');

  expect(getFormValues()).toEqual(CHAIR_VALUES);
});

test('asks before the hardware back button closes a changed form', async () => {
  const pressBackButton = installBackButton();
  await renderChangedForm();

  await pressBackButton();

  expect(screen.getByText('Not on hold yet')).toBeVisible();
});

test('asks before a tap on the widget closes a changed form', async () => {
  const { services } = await renderChangedForm();

  await simulateEvent(() => services.emitDeepLink(HOME_DEEP_LINK));

  expect(screen.getByText('Not on hold yet')).toBeVisible();
});

test('a kept draft does not open at launch, and "+" reopens it', async () => {
  const { restart } = await renderChangedForm();
  await closeForm('Keep draft');

  await restart();
  await pressButton('Add a hold');

  expect(getFormValues()).toEqual(CHAIR_VALUES);
});

test('"Start new" adds another item and keeps the draft', async () => {
  const { store } = await renderChangedForm();
  await closeForm('Keep draft');
  await pressButton('Add a hold');

  await pressButton('Start new');
  await fillField('Title', 'Kettle');
  await fillField('Price', '25');
  await pressButton('Save');

  expect(store.getData().holds).toMatchObject([{ title: 'Kettle' }]);
  expect(screen.getByText('Draft: Garden chair')).toBeVisible();
});

test('the draft of a sixth hold survives process death behind the Paywall', async () => {
  const { restart } = await renderApp({ holds: Array.from({ length: 5 }, () => buildHold()) });
  await addHold('Garden chair', '59');

  await restart();

  expect(getFormValues()).toEqual(CHAIR_VALUES);
});

describe('in Edit', () => {
  let store;
  beforeEach(async () => {
    ({ store } = await renderApp({ holds: [buildHold()] }));
    await pressButton(/^Desk lamp/);
    await pressButton('Edit');
    await fillField('Price', '45');
  });

  test('"Discard" leaves the hold as it was', async () => {
    await closeForm('Discard');

    expect(store.getData()).toMatchObject({ holds: [{ price: 3900 }], drafts: [] });
  });

  test('a change that was reverted needs no confirmation', async () => {
    await fillField('Price', '39.00');

    await pressButton('Close');

    expect(screen.queryByText('Edit hold')).toBeNull();
  });
});

test('closes on Discard while storage refuses writes', async () => {
  const { device } = await renderChangedForm();
  device.setState({ storageFault: 'write' });

  await closeForm('Discard');

  expect(screen.getByText('Nothing on hold.')).toBeVisible();
});
