import { screen } from '@testing-library/react-native';
import {
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { HouseAd } from '../../components/HouseAd';
import { DAY_MS, HOUR_MS } from '../../domain/time/duration';

test('opens Capture from the empty state', async () => {
  await renderApp();

  await pressButton('Add your first item');

  expect(screen.getByRole('heading', { name: 'New hold' })).toBeVisible();
});

test('sorts waiting holds by time left', async () => {
  await renderApp({
    holds: [
      buildHold({ title: 'Later', endsAt: NOW_MS + 62 * HOUR_MS }),
      buildHold({ title: 'Sooner', endsAt: NOW_MS + 5.2 * HOUR_MS }),
    ],
  });

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /left$/ });

  expect(firstRow).toHaveAccessibleName('Sooner, $39.00, 5h 12m left');
  expect(secondRow).toHaveAccessibleName('Later, $39.00, 2d 14h left');
});

test('counts down while the app is open', async () => {
  const { controls } = await renderApp({ holds: [buildHold()] });

  await simulateEvent(() => controls.advanceClock(10 * HOUR_MS));

  expect(screen.getByText('2d 14h left')).toBeOnTheScreen();
});

test('moves a hold to "Ready to decide" while the app is open', async () => {
  const { controls } = await renderApp({ holds: [buildHold()] });

  await simulateEvent(() => controls.advanceClock(72 * HOUR_MS));

  expect(screen.getByRole('button', { name: 'Decide on Desk lamp' })).toBeOnTheScreen();
});

test('shows savings in another currency apart from Money Saved', async () => {
  await renderApp({
    holds: [buildSkippedHold(), buildSkippedHold({ price: 1250, currency: 'EUR' })],
  });

  expect(screen.getByLabelText('Money Saved: $39.00')).toBeVisible();
  expect(screen.getByText('Also saved €12.50')).toBeVisible();
});

test('counts only skips since the first of the month as this month', async () => {
  await renderApp({
    holds: [buildSkippedHold(), buildSkippedHold({ decidedAt: NOW_MS - 9 * DAY_MS })],
  });

  expect(screen.getByText('+$39.00 this month')).toBeVisible();
});

test('formats amounts in the locale of the device', async () => {
  await renderApp({
    appInfo: { locale: 'de-DE' },
    settings: { currency: 'EUR' },
    holds: [buildSkippedHold({ price: 129_900, currency: 'EUR' })],
  });

  expect(screen.getByLabelText('Money Saved: 1.299,00 €')).toBeVisible();
});

test('counts ready holds against the free limit', async () => {
  await renderApp({ holds: [buildHold(), buildReadyHold(), buildSkippedHold()] });

  expect(screen.getByText('3 free spots left')).toBeOnTheScreen();
});

test('mentions a lower price in neutral words', async () => {
  await renderApp({ holds: [buildHold({ price: 10_000, lastCheckedPrice: 8000 })] });

  expect(screen.getByText('Now listed at $80.00')).toBeOnTheScreen();
});

test('removes the banner after asking for a permission that was never requested', async () => {
  await renderApp({ device: { notificationPermission: 'undetermined' } });

  await pressButton('Turn on');

  expect(screen.queryByText(/Reminders are off/)).toBeNull();
});

test('opens system settings from the banner when the permission was denied', async () => {
  const { device } = await renderApp({ device: { notificationPermission: 'denied' } });

  await pressButton('Turn on');

  expect(device.getState().externalDestinations).toEqual(['notificationSettings']);
});

test('labels the ad slot of the release build as an advertisement', async () => {
  await renderApp({ services: { AdSlot: HouseAd } });

  expect(screen.getByLabelText('Advertisement')).toHaveTextContent(/Ads keep Wantwait free/);
});
