import { screen } from '@testing-library/react-native';
import exportFixture from '../../../test/fixtures/exportV1.json';
import { buildSkippedHold } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/renderApp';
import { buildExportContent } from '../../../test/support/transferFiles';
import { getTab, pressButton } from '../../../test/support/userActions';

const CONTENT = buildExportContent();
const { holds, goals, pricePoints } = exportFixture;

async function chooseFile(pickedFileContent, data = {}) {
  const app = await renderApp({ ...data, device: { pickedFileContent } });
  for (const name of ['Settings', 'Import data', 'Choose a file']) {
    await pressButton(name);
  }
  return app;
}

test('shows what the file adds and replaces, and the resulting total', async () => {
  await chooseFile(CONTENT, {
    holds: [buildSkippedHold({ price: 500 }), { ...holds[1], updatedAt: 0 }],
  });

  expect(screen.getByLabelText('Money Saved after import: $125.00')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, \d+$/).map(row => row.props['aria-label'])).toEqual([
    'Holds, 4',
    'Goals, 2',
    'Price changes, 1',
    'Holds, 1',
  ]);
  expect(screen.getByText('Replaces with a newer version')).toBeOnTheScreen();
});

test('says that a JSON file lacks its photos', async () => {
  await chooseFile(CONTENT);

  expect(screen.getByText(/^One photo isn’t in this file/)).toBeOnTheScreen();
});

test('Home shows the imported total after confirmation', async () => {
  await chooseFile(CONTENT);

  await pressButton('Import');
  await pressButton('Done');

  expect(getTab('Home')).toBeSelected();
  expect(screen.getByLabelText('Money Saved: $120.00')).toBeOnTheScreen();
});

test('going back imports nothing and deletes the copy of the file', async () => {
  const { store, services } = await chooseFile(CONTENT);

  await pressButton('Back');

  expect(store.getData().holds).toEqual([]);
  expect(services.fileTransfer.temporaryFiles.size).toBe(0);
});

test('says when the file has nothing new', async () => {
  await chooseFile(CONTENT, { holds, goals, pricePoints });

  expect(screen.getByRole('heading', { name: 'Nothing new' })).toBeOnTheScreen();
});

test.each([
  [/incomplete or damaged/, CONTENT.slice(0, 400)],
  [/isn’t a Wantwait export/, '{"accounts":[]}'],
  [/from a newer version/, buildExportContent({ version: 2 })],
  [/“goals” of this file is missing/, buildExportContent({ goals: null })],
  [/^Hold 1 .* invalid “price”/, buildExportContent({ holds: [{ ...holds[0], price: 0 }] })],
  [/^Goal 2 .* same “id”/, buildExportContent({ goals: [goals[0], goals[0]] })],
])('refuses a file with the message %s', async (expectedText, content) => {
  await chooseFile(content);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('Retry completes an import whose write failed', async () => {
  const { device } = await chooseFile(CONTENT);
  device.setState({ storageFault: 'write' });
  await pressButton('Import');
  device.setState({ storageFault: 'none' });

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Your data is in' })).toBeOnTheScreen();
});

test('stays open while the import is being written', async () => {
  const { storage } = await chooseFile(CONTENT);
  jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));
  await pressButton('Import');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Import' })).toBeBusy();
});
