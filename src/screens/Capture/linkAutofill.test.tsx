import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { SAMPLE_PRODUCTS, SAMPLE_SHARES } from '../../../dev/samples/sampleProducts';
import { buildBoughtHold, buildHold, buildSkippedHold } from '../../../test/support/builders';
import {
  fireFieldEvent,
  getFormValues,
  renderAppWithShops,
  sharePayload,
} from '../../../test/support/captureActions';
import { suspendNextCall } from '../../../test/support/drafts';
import { simulateEvent } from '../../../test/support/renderApp';
import { fillField, pressButton } from '../../../test/support/userActions';

const { lamp } = SAMPLE_PRODUCTS;

/** React Native's Jest preset gives every TextInput the same `focus` mock. */
function getFocusedLabels() {
  return TextInput.prototype.focus.mock.contexts.map(input => input.props['aria-label']);
}

async function shareSlowPage(payload) {
  const { controls, services } = await renderAppWithShops();
  const finishRequest = suspendNextCall(services.pageFetcher, 'fetchPage');
  await sharePayload(controls, payload);
  return () => simulateEvent(finishRequest);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('reads a typed link only when the field is left', async () => {
  const { device } = await renderAppWithShops();
  await pressButton('Add a hold');

  for (let length = 1; length <= lamp.url.length; length += 1) {
    await fillField('Link', lamp.url.slice(0, length));
  }
  expect(device.getState().requestedUrls).toEqual([]);
  await fireFieldEvent('Link', 'blur');

  expect(getFormValues()).toEqual({ title: 'Desk lamp', price: '39.00', link: lamp.url });
});

test.each(['Link', 'Title'])('reads a link that is pasted into %s at once', async label => {
  await renderAppWithShops();
  await pressButton('Add a hold');

  await fillField(label, lamp.url);

  expect(getFormValues()).toEqual({ title: 'Desk lamp', price: '39.00', link: lamp.url });
});

test('stays editable while reading, and keeps what was typed meanwhile', async () => {
  const finishRequest = await shareSlowPage({ url: lamp.url });
  expect(screen.getByText('Reading the page…')).toBeVisible();

  await fillField('Price', '25');
  await finishRequest();

  expect(getFormValues()).toMatchObject({ title: 'Desk lamp', price: '25' });
  expect(screen.queryByText(/the page/)).toBeNull();
});

test('makes no request and focuses the title when "Fill in details from links" is off', async () => {
  const { controls, device } = await renderAppWithShops({
    settings: { linkAutofillEnabled: false },
  });

  await sharePayload(controls, { url: lamp.url });
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  await fireFieldEvent('Link', 'blur');
  await fillField('Title', 'Lamp');
  await fillField('Price', '25');
  await pressButton('Save');

  expect(device.getState().requestedUrls).toEqual([]);
});

test('reads the link when the connection returns, and keeps what was typed offline', async () => {
  const { controls } = await renderAppWithShops({ device: { isOnline: false } });
  await sharePayload(controls, { url: lamp.url });
  await fillField('Title', 'My lamp');

  await simulateEvent(() => controls.setNetworkStatus('online'));

  expect(getFormValues()).toEqual({ title: 'My lamp', price: '39.00', link: lamp.url });
});

describe('the status', () => {
  test.each([
    ['Price from the page', SAMPLE_SHARES.Product, true, []],
    ['Price from the share', { text: 'Lamp $39.00 https://lights.example/gone' }, true, []],
    ['Check this price', SAMPLE_SHARES['Uncertain price'], true, []],
    ['Check this price', { text: 'Lampa 399 kr https://lights.example/gone' }, true, []],
    ['No price found. Type it in', SAMPLE_SHARES['No price'], true, ['Price']],
    ['Couldn’t read the page. Type it in', { url: 'https://a.example/gone' }, true, ['Title']],
    ['Couldn’t read the page. Type it in', { text: 'Lamp https://a.example/x' }, true, ['Price']],
    ['You’re offline. Type it in', { url: lamp.url }, false, ['Title']],
  ])('"%s" is shown and announced for %j', async (status, payload, isOnline, focusedLabels) => {
    const { controls } = await renderAppWithShops({ device: { isOnline } });

    await sharePayload(controls, payload);

    expect(screen.getByText(status)).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(status);
    expect(getFocusedLabels()).toEqual(focusedLabels);
  });

  test('disappears when the user corrects the price', async () => {
    const { controls } = await renderAppWithShops();
    await sharePayload(controls, SAMPLE_SHARES.Product);

    await fillField('Price', '79');

    expect(screen.queryByText('Price from the page')).toBeNull();
  });
});

test.each([
  ['a sheet', 'Note, Add'],
  ['the Paywall', /^Wait/],
])('a missing price does not take the focus behind %s', async (_, buttonName) => {
  const finishRequest = await shareSlowPage(SAMPLE_SHARES['No price']);

  await pressButton(buttonName);
  await finishRequest();

  expect(getFocusedLabels()).toEqual([]);
});

describe('the duplicate notice', () => {
  async function shareDuplicateOf(hold) {
    const app = await renderAppWithShops({ holds: [{ ...hold, url: 'https://a.example/p?id=1' }] });
    await sharePayload(app.controls, { text: 'Lamp $39.00 https://a.example/p?id=1&utm_source=a' });
    return app;
  }

  test('names the day of the skip and does not block Save', async () => {
    const decidedAt = new Date(2027, 0, 3, 12).getTime();
    const { store } = await shareDuplicateOf(buildSkippedHold({ decidedAt }));

    expect(screen.getByText('You skipped this on January 3.')).toBeVisible();
    await pressButton('Save');

    expect(store.getData().holds).toHaveLength(2);
  });

  test('opens the active hold, and the draft is there on return', async () => {
    await shareDuplicateOf(buildHold({ title: 'First lamp' }));

    await pressButton('Open it');
    expect(screen.getByText('First lamp')).toBeVisible();
    await pressButton('Back');

    expect(screen.getByText('This is already on hold.')).toBeVisible();
    expect(getFormValues().price).toBe('39.00');
  });

  test('is absent for an item that was bought', async () => {
    await shareDuplicateOf(buildBoughtHold());

    expect(screen.queryByRole('button', { name: 'Open it' })).toBeNull();
  });

  test('is absent in Edit while the link is unchanged', async () => {
    const holds = [buildSkippedHold({ url: lamp.url }), buildHold({ url: lamp.url })];
    await renderAppWithShops({ holds });

    await pressButton(/^Desk lamp/);
    await pressButton('Edit');

    expect(screen.queryByRole('button', { name: 'Open it' })).toBeNull();
  });
});
