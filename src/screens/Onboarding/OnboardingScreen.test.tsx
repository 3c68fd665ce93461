import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import exportFixture from '../../../test/fixtures/exportV1.json';
import { installBackButton } from '../../../test/support/hardwareBackButton';
import { renderApp } from '../../../test/support/renderApp';
import { buildExportContent } from '../../../test/support/transferFiles';
import { fillField, getTab, pressButton, pressControl } from '../../../test/support/userActions';

function renderFirstRun({ appInfo = {}, device = {} } = {}) {
  return renderApp({
    storedEntries: {},
    appInfo,
    device: { notificationPermission: 'undetermined', ...device },
  });
}

async function skipToCurrency() {
  await pressButton('Skip');
  await pressButton('Not now');
}

test('explains capture, wait and decide in three cards', async () => {
  await renderFirstRun();
  const titles = [];

  for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) {
    titles.push(screen.getByRole('heading').props.children);
    await pressButton('Next');
  }

  expect(titles).toEqual(['Tempted? Share it', 'Give it three days', 'Then decide']);
});

test('asks for the notification permission', async () => {
  const { device } = await renderFirstRun();

  await pressButton('Skip');
  await pressButton('Turn on reminders');

  expect(device.getState().notificationPermission).toBe('granted');
});

test('continues when the permission is denied', async () => {
  await renderFirstRun({ device: { permissionAnswer: 'denied' } });

  await pressButton('Skip');
  await pressButton('Turn on reminders');

  expect(screen.getByText('Your currency')).toBeVisible();
});

test('leaves the permission unrequested after "Not now"', async () => {
  const { device } = await renderFirstRun();

  await skipToCurrency();

  expect(device.getState().notificationPermission).toBe('undetermined');
});

test.each([
  ['EUR', 'Euro, EUR'],
  [null, 'US Dollar, USD'],
])('preselects a currency when the locale has %s', async (localeCurrency, expectedName) => {
  await renderFirstRun({ appInfo: { localeCurrency } });

  await skipToCurrency();

  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

test('counts Money Saved in a currency found by searching for its country', async () => {
  await renderFirstRun();
  await skipToCurrency();

  await pressButton('US Dollar, USD');
  await fillField('Search currencies', 'japan');
  await pressControl('radio', /JPY/);
  await pressButton('Get started');

  expect(screen.getByLabelText('Money Saved: ¥0')).toBeVisible();
});

test('opens on Home after a restart', async () => {
  const { restart } = await renderFirstRun();
  await skipToCurrency();
  await pressButton('Get started');

  await restart();

  expect(screen.getByText('Nothing on hold.')).toBeVisible();
});

describe('import from another phone', () => {
  async function renderImport() {
    const settings = { ...exportFixture.settings, currency: 'EUR' };
    await renderFirstRun({ device: { pickedFileContent: buildExportContent({ settings }) } });
    await skipToCurrency();
    await pressButton('Import from another phone');
    await pressButton('Choose a file');
  }

  test('ends on Home with the imported total', async () => {
    await renderImport();

    await pressButton('Import');
    await pressButton('Done');

    expect(getTab('Home')).toBeSelected();
    expect(screen.getByLabelText('Money Saved: €129.50')).toBeVisible();
  });

  test('returns to the last step when it is abandoned', async () => {
    await renderImport();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'US Dollar, USD' })).toBeVisible();
  });

  test('keeps the imported currency when the user goes back and gets started', async () => {
    await renderImport();
    await pressButton('Import');

    await pressButton('Back');
    await pressButton('Get started');

    expect(screen.getByLabelText('Money Saved: €129.50')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  test.each([
    [['Next'], 'Tempted? Share it'],
    [['Skip', 'Not now'], 'Get a reminder'],
  ])(
    'goes back one page after %j on the hardware back button',
    async (buttonNames, expectedTitle) => {
      const pressBackButton = installBackButton();
      await renderFirstRun();
      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }

      await pressBackButton();

      expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
    },
  );
}
