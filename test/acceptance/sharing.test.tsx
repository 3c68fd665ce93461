import { screen } from '@testing-library/react-native';
import { buildProductPage, SAMPLE_PRODUCTS } from '../../dev/samples/sampleProducts';
import { buildHold, NOW_MS } from '../support/builders';
import {
  closeForm,
  getFormValues,
  renderAppWithShops,
  sharePayload,
} from '../support/captureActions';
import { fillField, fillNewHold, openTab, pressButton } from '../support/userActions';

const { lamp, satchel } = SAMPLE_PRODUCTS;
const LAMP_SHARE = { id: 'share-1', receivedAt: NOW_MS, url: lamp.url };
const LAMP_VALUES = { title: 'Desk lamp', price: '39.00', link: lamp.url };

test('7: a shared web page opens Capture with its URL and title, and Save creates the hold', async () => {
  const { controls, store, device } = await renderAppWithShops();
  await openTab('History');

  await sharePayload(controls, { id: 'share-1', text: lamp.url, subject: 'Desk lamp' });
  expect(getFormValues()).toEqual(LAMP_VALUES);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Desk lamp, $39.00, 3d left' })).toBeOnTheScreen();
  expect(store.getData().holds).toMatchObject([
    { id: 'share-1', url: lamp.url, imagePath: expect.any(String) },
  ]);
  expect(device.getState().shareQueue).toEqual([]);
});

test('shares that were queued before a cold start open one after the other', async () => {
  const satchelShare = { id: 'share-2', receivedAt: NOW_MS + 1, url: satchel.url };
  const { store } = await renderAppWithShops({
    device: { shareQueue: [LAMP_SHARE, satchelShare] },
  });

  await screen.findByDisplayValue(lamp.title);
  await pressButton('Save');
  await screen.findByDisplayValue(satchel.title);
  await pressButton('Save');

  expect(store.getData().holds).toMatchObject([{ price: 3900 }, { price: 18_900 }]);
  expect(screen.queryByText('New hold')).toBeNull();
});

test('a share before onboarding opens when onboarding ends', async () => {
  const { controls } = await renderAppWithShops({ storedEntries: {} });
  await sharePayload(controls, LAMP_SHARE);

  await pressButton('Skip');
  await pressButton('Not now');
  await pressButton('Get started');

  expect(getFormValues()).toEqual(LAMP_VALUES);
});

test('a share during another draft says that it waits, and opens after that draft', async () => {
  const { controls } = await renderAppWithShops();
  await fillNewHold('Garden chair', '59');

  await sharePayload(controls, LAMP_SHARE);
  expect(getFormValues()).toEqual({ title: 'Garden chair', price: '59', link: '' });
  expect(screen.getByText('Another item you shared opens after this one.')).toBeVisible();
  await pressButton('Save');

  expect(getFormValues()).toEqual(LAMP_VALUES);
});

test('a share brings Capture to the front when another screen covers it', async () => {
  const { controls } = await renderAppWithShops({ holds: [buildHold({ url: lamp.url })] });
  await sharePayload(controls, LAMP_SHARE);
  await pressButton('Open it');

  await sharePayload(controls, { url: satchel.url });

  expect(screen.getByText('Another item you shared opens after this one.')).toBeVisible();
  expect(getFormValues()).toEqual(LAMP_VALUES);
});

test('a share leaves a goal form above Capture open, and says that it waits', async () => {
  const { controls } = await renderAppWithShops();
  await fillNewHold('Garden chair', '59');
  await pressButton(/^Counts toward/);
  await pressButton('New goal');
  await fillField('Name', 'Trip');

  await sharePayload(controls, LAMP_SHARE);

  expect(screen.queryByText('Discard this goal?')).toBeNull();
  expect(screen.getByText('An item you shared is waiting for you.')).toBeVisible();
});

test('saving a share returns to the goal form that it interrupted', async () => {
  const { controls } = await renderAppWithShops();
  await openTab('Goals');
  await pressButton('New goal');
  await fillField('Name', 'Trip');
  await sharePayload(controls, LAMP_SHARE);

  await pressButton('Save');

  expect(screen.queryByText('Discard this goal?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trip');
});

test('a share does not wait behind an empty form', async () => {
  const { controls } = await renderAppWithShops();
  await pressButton('Add a hold');

  await sharePayload(controls, LAMP_SHARE);

  expect(await screen.findByDisplayValue(lamp.title)).toBeOnTheScreen();
});

test('a share that is replayed before and after Save creates one hold', async () => {
  const { controls, store, device } = await renderAppWithShops();
  await sharePayload(controls, LAMP_SHARE);

  await sharePayload(controls, LAMP_SHARE);
  await pressButton('Save');
  await sharePayload(controls, LAMP_SHARE);

  expect(screen.queryByText('New hold')).toBeNull();
  expect(store.getData().holds).toHaveLength(1);
  expect(device.getState().shareQueue).toEqual([]);
});

test('a share and the changes made to it survive process death', async () => {
  const { controls, restart } = await renderAppWithShops();
  await sharePayload(controls, LAMP_SHARE);
  await fillField('Price', '35');

  await restart();

  expect(getFormValues()).toEqual({ ...LAMP_VALUES, price: '35' });
});

test('a discarded share leaves nothing behind', async () => {
  const { controls, store, device } = await renderAppWithShops();
  await sharePayload(controls, LAMP_SHARE);

  await closeForm('Discard');

  expect(screen.queryByText('New hold')).toBeNull();
  expect(store.getData()).toMatchObject({ holds: [], drafts: [] });
  expect(device.getState().shareQueue).toEqual([]);
  expect(device.getState().photoUrisByPath).toEqual({});
});

test('a share at the free limit creates no hold, and can be kept until there is room', async () => {
  const holds = Array.from({ length: 5 }, () => buildHold({ title: 'Book' }));
  const { controls, store, restart } = await renderAppWithShops({ holds });
  await sharePayload(controls, LAMP_SHARE);

  await pressButton('Save');
  expect(screen.queryByText('New hold')).toBeNull();
  await pressButton('Close');
  await closeForm('Keep draft');
  await restart();
  await pressButton('Continue');

  expect(store.getData().holds).toEqual(holds);
  expect(getFormValues()).toEqual(LAMP_VALUES);
});

test('the page that Safari passes fills the form without a request for it', async () => {
  const { controls, device } = await renderAppWithShops();

  await sharePayload(controls, { ...LAMP_SHARE, html: buildProductPage({ ...lamp, price: 31 }) });

  expect(getFormValues()).toEqual({ ...LAMP_VALUES, price: '31.00' });
  expect(device.getState().requestedUrls).toEqual(['https://lights.example/images/desk-lamp.png']);
});

test('shared text without a URL becomes the title, and the price is focused', async () => {
  const { controls } = await renderAppWithShops();

  await sharePayload(controls, { text: 'That green rain jacket' });

  expect(getFormValues()).toEqual({ title: 'That green rain jacket', price: '', link: '' });
  expect(screen.getByLabelText('Price')).toHaveProp('autoFocus', true);
});

test('a shared image becomes the photo, instead of the page’s image', async () => {
  const { controls, store, device } = await renderAppWithShops();

  await sharePayload(controls, { ...LAMP_SHARE, imageUri: 'file:///queue/image.png' });
  await pressButton('Save');

  const [{ imagePath }] = store.getData().holds;
  expect(device.getState().photoUrisByPath).toEqual({ [imagePath]: 'file:///queue/image.png' });
});
