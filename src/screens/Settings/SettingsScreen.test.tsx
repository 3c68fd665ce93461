import { screen } from '@testing-library/react-native';
import { buildHold, buildReadyHold, buildSkippedHold } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/renderApp';
import { fillField, pressButton, pressControl } from '../../../test/support/userActions';
import { DARK_COLORS } from '../../libs/theme';

const PLUS = { settings: { isPlus: true } };

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('subscription', () => {
  test('the card opens the Paywall on the free plan', async () => {
    await renderSettings();

    await pressButton(/^Get Wantwait Plus/);

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  test('the card opens subscription management on Plus', async () => {
    const { device } = await renderSettings(PLUS);

    await pressButton('Wantwait Plus, Manage subscription');

    expect(device.getState().externalDestinations).toEqual(['subscriptionManagement']);
  });

  test('says so when the store cannot be opened', async () => {
    const { services } = await renderSettings();
    jest
      .spyOn(services.billing, 'openSubscriptionManagement')
      .mockResolvedValue({ ok: false, error: { code: 'offline' } });

    await pressButton('Manage subscription');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t open the store/);
  });

  test.each([
    ['Plus is active on this phone.', { ok: true, value: { isPlus: true } }],
    ['This store account doesn’t have Plus.', { ok: true, value: { isPlus: false } }],
    ['Connect to the internet, then try again.', { ok: false, error: { code: 'offline' } }],
    [
      'That didn’t go through. Locked.',
      { ok: false, error: { code: 'refused', reason: 'Locked.' } },
    ],
  ])('Restore purchases reports "%s"', async (expectedText, result) => {
    const { services } = await renderSettings();
    jest.spyOn(services.billing, 'restore').mockResolvedValue(result);

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('holds', () => {
  test('a new currency becomes that of Money Saved and changes no hold', async () => {
    const holds = [buildSkippedHold()];
    const { store } = await renderSettings({ holds });

    await pressButton('Currency, USD');
    await fillField('Search currencies', 'euro');
    await pressControl('radio', 'Euro, EUR');
    await pressButton('Back');

    expect(screen.getByLabelText('Money Saved: €0.00')).toBeOnTheScreen();
    expect(store.getData().holds).toEqual(holds);
  });

  test('Plus sets the default wait', async () => {
    const { store } = await renderSettings(PLUS);

    await pressButton('Default wait, 72 hours');
    await pressControl('radio', '7 days');

    expect(store.getData().settings.defaultCooldownHours).toBe(168);
  });

  test('on the free plan the default wait shows 72 hours and opens the Paywall', async () => {
    await renderSettings({ settings: { defaultCooldownHours: 168 } });

    await pressButton(/^Default wait, 72 hours/);

    expect(screen.getByText(/every wait is 72 hours/)).toBeOnTheScreen();
  });

  test('an hourly pay adds hours of work to Decision', async () => {
    await renderSettings({ holds: [buildReadyHold({ price: 3900 })] });

    await pressButton('Hourly pay, Not set');
    await fillField('Pay per hour in USD', '19,50');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Decide on Desk lamp');

    expect(screen.getByText('About 2 hours of work')).toBeOnTheScreen();
  });

  test('an invalid hourly pay names its cause', async () => {
    await renderSettings();

    await pressButton('Hourly pay, Not set');
    await fillField('Pay per hour in USD', '0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The amount must be more than zero.');
  });

  test('the hourly pay can be removed', async () => {
    await renderSettings({ settings: { hourlyPay: { amountMinor: 2100, currency: 'USD' } } });

    await pressButton('Hourly pay, $21.00');
    await pressButton('Remove hourly pay');

    expect(screen.getByRole('button', { name: 'Hourly pay, Not set' })).toBeOnTheScreen();
  });
});

describe('switches', () => {
  test.each([
    ['Fill in details from links', 'linkAutofillEnabled'],
    ['When a wait ends', 'notifyOnEnd'],
    ['When a price drops', 'notifyPriceDrop'],
    ['Quiet from 10 PM to 8 AM', 'quietHoursEnabled'],
  ])('"%s" turns off %s', async (name, preference) => {
    const { store } = await renderSettings(PLUS);

    await pressControl('switch', name);

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(store.getData().settings[preference]).toBe(false);
  });

  test('a failed write shows an error and leaves the switch on', async () => {
    await renderSettings({ device: { storageFault: 'write' } });

    await pressControl('switch', 'When a wait ends');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save that/);
    expect(screen.getByRole('switch', { name: 'When a wait ends' })).toBeChecked();
  });
});

test.each([
  ['granted', 'Phone permission, Allowed'],
  ['denied', 'Turn on'],
])('a %s permission links to the system settings', async (notificationPermission, buttonName) => {
  const { device } = await renderSettings({ device: { notificationPermission } });

  await pressButton(buttonName);

  expect(device.getState().externalDestinations).toEqual(['notificationSettings']);
});

test('the dark appearance applies at once', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByText('Currency')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

test.each(['Privacy', 'Terms'])('opens %s', async name => {
  await renderSettings();

  await pressButton(new RegExp(`^${name}`));

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows the version', async () => {
  await renderSettings({ appInfo: { version: '2.4.1' } });

  expect(screen.getByLabelText('Version, 2.4.1')).toBeOnTheScreen();
});

describe('export', () => {
  const WITH_PHOTO = {
    holds: [buildHold({ imagePath: 'lamp.jpg' })],
    device: { photoUrisByPath: { 'lamp.jpg': 'lamp' } },
  };

  test('includes photos by default and shows its date', async () => {
    const { device } = await renderSettings(WITH_PHOTO);

    await pressButton('Export data');
    await pressButton('Export');

    expect(device.getState().sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
    expect(screen.getByText('Last export: January 9.')).toBeOnTheScreen();
  });

  test('shares a JSON file when "Include photos" is off', async () => {
    const { device } = await renderSettings(WITH_PHOTO);

    await pressButton('Export data');
    await pressControl('switch', 'Include photos');
    await pressButton('Export');

    expect(device.getState().sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
  });

  test('shares nothing when the sheet is dismissed', async () => {
    const { device } = await renderSettings();

    await pressButton('Export data');
    await pressButton('Dismiss');

    expect(device.getState().sharedFiles).toEqual([]);
  });

  test('names the limit when the photos are too large', async () => {
    const { services } = await renderSettings(WITH_PHOTO);
    jest.spyOn(services.fileTransfer, 'listArchiveEntries').mockResolvedValue([{ sizeBytes: 3e9 }]);

    await pressButton('Export data');
    await pressButton('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(/over 2 GB/);
  });
});

describe('delete all', () => {
  async function submitDeletion(text, device = {}) {
    const app = await renderSettings({ holds: [buildHold()], device });
    await pressButton('Delete all data');
    await fillField('Type “DELETE” to confirm', text);
    await pressButton('Delete everything');
    return app;
  }

  test.each(['DELETE', 'DELETE '])('%p deletes and returns to onboarding', async text => {
    const { store } = await submitDeletion(text);

    expect(store.getData().holds).toEqual([]);
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  test.each(['', 'DELET', 'delete'])('%p deletes nothing', async text => {
    const { store } = await submitDeletion(text);

    expect(store.getData().holds).toHaveLength(1);
  });

  test('a failed write says that the data is still there', async () => {
    await submitDeletion('DELETE', { storageFault: 'write' });

    expect(screen.getByRole('alert')).toHaveTextContent(/holds and goals are still here/);
  });
});
