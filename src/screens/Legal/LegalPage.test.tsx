import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { i18n } from '../../libs/i18n/i18n';

async function renderLegalPage(name) {
  await renderApp({ device: { isOnline: false } });
  await pressButton('Remove ads');
  await pressButton(name);
}

test.each(['Terms', 'Privacy'])('%s opens offline and names no other platform', async name => {
  await renderLegalPage(name);

  const otherPlatform = Platform.select({ ios: /Android|Google/, android: /App Store|iCloud/ });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.queryAllByText(otherPlatform)).toHaveLength(0);
});

test('Privacy discloses the requests to the store of this platform', async () => {
  await renderLegalPage('Privacy');

  const disclosure = Platform.select({
    ios: /asks the App Store/,
    android: /diagnostics to Google/,
  });
  expect(screen.getByText(disclosure)).toBeOnTheScreen();
});

test('Privacy quotes settings by their current labels', async () => {
  await renderLegalPage('Privacy');

  for (const key of ['settings:holds.autofill', 'settings:deletion.row']) {
    expect(screen.getByText(`“${i18n.t(key)}”`, { exact: false })).toBeOnTheScreen();
  }
});
