import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildHold } from '../../../test/support/builders';
import { installBackButton } from '../../../test/support/hardwareBackButton';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const LAMP_URL = 'https://www.lights.example/lamp';
const CHECKOUT_URL = 'https://pay.example/checkout';

async function renderBrowser(device = {}, url = LAMP_URL) {
  const app = await renderApp({ holds: [buildHold({ url })], device });
  await pressButton(/^Desk lamp/);
  await pressButton('Open link');
  return app;
}

function expectHost(name) {
  expect(screen.getByRole('heading', { name })).toBeVisible();
}

test('loads an http link over HTTPS', async () => {
  const { device } = await renderBrowser({}, 'http://www.lights.example/lamp');

  expect(device.getState().requestedUrls).toEqual([LAMP_URL]);
});

test('shows progress until the page has loaded', async () => {
  await renderBrowser({ networkDelayMs: 5000 });
  expect(screen.getByLabelText('Loading the page')).toHaveAccessibilityValue({ now: 40 });

  await simulateEvent(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByLabelText('Loading the page')).toBeNull();
});

test('shows the host name of each page, forward and back', async () => {
  await renderBrowser();

  await pressButton('Check out');
  expectHost('pay.example');
  await pressButton('Previous page');

  expectHost('lights.example');
  expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();
});

test('"Open in browser" passes on the current page', async () => {
  const { device } = await renderBrowser();
  await pressButton('Check out');

  await pressButton('Open in browser');

  expect(device.getState().externalDestinations).toEqual([CHECKOUT_URL]);
});

test('refuses a link to another app, and says so until the next page', async () => {
  const { device } = await renderBrowser();

  await pressButton('Open the shop’s app');

  expect(device.getState()).toMatchObject({ requestedUrls: [LAMP_URL], externalDestinations: [] });
  expect(screen.getByText(/^Links to other apps/)).toBeVisible();
  await pressButton('Check out');
  expect(screen.queryByText(/^Links to other apps/)).toBeNull();
});

test('shows an error, and Retry loads the page that failed', async () => {
  const { controls } = await renderBrowser();
  await simulateEvent(() => controls.setNetworkStatus('offline'));
  await pressButton('Check out');
  expect(screen.getByText('This page didn’t load')).toBeVisible();

  await simulateEvent(() => controls.setNetworkStatus('online'));
  await pressButton('Retry');

  expect(screen.getByText(CHECKOUT_URL)).toBeVisible();
});

test('Close returns to the hold from any page', async () => {
  await renderBrowser();
  await pressButton('Check out');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open link' })).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the hardware back button goes back a page before it closes the browser', async () => {
    const pressBackButton = installBackButton();
    await renderBrowser();
    await pressButton('Check out');

    await pressBackButton();
    expectHost('lights.example');
    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Open link' })).toBeVisible();
  });
}
