import { screen } from '@testing-library/react-native';
import { buildHold, NOW_MS } from '../../../test/support/builders';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { HOUR_MS } from '../../domain/time/duration';

const PLUS = { settings: { isPlus: true } };
const WATCHED_FIELDS = {
  url: 'https://www.lights.example/lamp',
  priceAlertOn: true,
  lastCheckedAt: NOW_MS - 2 * HOUR_MS,
};

async function renderDetail(holdFields = {}, options = {}) {
  const hold = buildHold({ id: 'lamp', createdAt: NOW_MS - 45 * HOUR_MS, ...holdFields });
  const app = await renderApp({ holds: [hold], ...options });
  await pressButton(/^Desk lamp/);
  return app;
}

test('shows the shop, the category and the note', async () => {
  await renderDetail({ url: WATCHED_FIELDS.url, category: 'home', note: 'For the study' });

  expect(screen.getByText('lights.example · Home')).toBeVisible();
  expect(screen.getByText('For the study')).toBeVisible();
});

test('shows the countdown with its end', async () => {
  await renderDetail();

  expect(screen.getByText('1d 3h left')).toBeVisible();
  expect(screen.getByText('Decide tomorrow at 12:41 PM')).toBeVisible();
});

test('offers no decision during the cooldown', async () => {
  await renderDetail();

  expect(screen.queryByRole('button', { name: 'Decide now' })).toBeNull();
});

test('opens Decision once the cooldown has ended', async () => {
  const { controls } = await renderDetail();
  await simulateEvent(() => controls.advanceClock(27 * HOUR_MS));

  await pressButton('Decide now');

  expect(screen.getByRole('heading', { name: 'Still want it?' })).toBeVisible();
});

test('returns to Home after a confirmed deletion', async () => {
  await renderDetail();

  await pressButton('Delete');
  await pressButton('Delete item');

  expect(screen.getByText('Nothing on hold.')).toBeVisible();
});

test('keeps the hold when the deletion is cancelled', async () => {
  const { store } = await renderDetail();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(store.getData().holds).toHaveLength(1);
});

test('gives the price chart a text equivalent', async () => {
  const pricePoints = [
    { id: 'drop', holdId: 'lamp', price: 3400, checkedAt: WATCHED_FIELDS.lastCheckedAt },
  ];

  await renderDetail({ ...WATCHED_FIELDS, lastCheckedPrice: 3400 }, { ...PLUS, pricePoints });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Price history: $39.00 on January 7, $34.00 on January 9',
  );
});

test.each([
  [{ lastCheckedPrice: 3900 }, 'Checked 2h ago'],
  [{ lastCheckedPrice: 3900, priceCheckFailureCount: 1 }, 'Last tried 2h ago'],
  [{ lastCheckedAt: null }, /^Not checked yet/],
  [{ priceCheckFailureCount: 2 }, /^No price found so far/],
  [{ priceCheckFailureCount: 3 }, 'Can’t read price from this page'],
])('describes the price check state %j', async (holdFields, expectedText) => {
  await renderDetail(
    { ...WATCHED_FIELDS, ...holdFields },
    { ...PLUS, device: { isOnline: false } },
  );

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('turns the price alert off', async () => {
  await renderDetail(WATCHED_FIELDS, PLUS);

  await pressControl('switch', 'Price-drop alert');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('checks the price as soon as the alert is turned on', async () => {
  const { device } = await renderDetail({ url: WATCHED_FIELDS.url }, PLUS);

  await pressControl('switch', 'Price-drop alert');

  expect(device.getState().requestedUrls).toEqual([WATCHED_FIELDS.url]);
});

test('shows a locked row instead of the price history on free', async () => {
  await renderDetail({ ...WATCHED_FIELDS, lastCheckedPrice: 3400 });

  expect(screen.queryByText('Price history')).toBeNull();
  expect(screen.getByRole('button', { name: /Price-drop alert/ })).toBeVisible();
});
