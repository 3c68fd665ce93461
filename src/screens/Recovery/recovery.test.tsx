import { fireEvent, screen } from '@testing-library/react-native';
import { buildHold } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const photoUrisByPath = { 'lamp.jpg': 'file:///old-container/lamp.jpg' };

describe.each([
  ['We can’t read your data', { 'schemaVersion.0': '1', 'holds.0': '[{"title":"Desk la' }],
  ['Update Wantwait', { 'schemaVersion.0': '2', 'items.0': '[{"title":"Desk lamp"}]' }],
])('the screen "%s"', (title, storedEntries) => {
  const renderScreen = () => renderApp({ storedEntries, device: { photoUrisByPath } });

  test('changes no data and no photo without a confirmed reset', async () => {
    const { device, storage } = await renderScreen();

    for (const name of ['Retry', 'Export raw data', 'Reset the app', 'Cancel']) {
      await pressButton(name);
    }

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(storage.entries).toEqual(storedEntries);
    expect(device.getState().photoUrisByPath).toEqual(photoUrisByPath);
  });

  test('shares the raw data', async () => {
    const { device } = await renderScreen();

    await pressButton('Export raw data');

    expect(device.getState().sharedFiles[0].name).toBe('wantwait-raw-data-2027-01-09.zip');
  });

  test('starts over after a confirmed reset', async () => {
    const { device, storage, restart } = await renderScreen();

    await pressButton('Reset the app');
    await pressButton('Delete and start over');
    await restart();

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    expect(JSON.stringify(storage.entries)).not.toContain('Desk');
    expect(device.getState().photoUrisByPath).toEqual({});
  });
});

describe('a read fault', () => {
  const options = { holds: [buildHold()], device: { storageFault: 'read' } };

  test('Retry says so when the fault persists', async () => {
    await renderApp(options);

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent('Your data still can’t be opened.');
  });

  test('Retry opens the data once the fault has passed', async () => {
    const { device } = await renderApp(options);
    device.setState({ storageFault: 'none' });

    await pressButton('Retry');

    expect(screen.getByText('Desk lamp')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let consoleErrorSpy;
  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  async function renderFailingApp() {
    const AdSlot = jest.fn(() => {
      throw new Error('Simulated render error');
    });
    return { ...(await renderApp({ holds: [buildHold()], services: { AdSlot } })), AdSlot };
  }

  test('Retry returns to the app', async () => {
    const { AdSlot } = await renderFailingApp();
    AdSlot.mockReturnValue(null);

    await pressButton('Retry');

    expect(screen.getByText('Desk lamp')).toBeOnTheScreen();
  });

  test('the data can still be exported', async () => {
    const { device } = await renderFailingApp();

    await pressButton('Export data');

    expect(device.getState().sharedFiles[0].content).toContain('Desk lamp');
  });
});

describe('photos', () => {
  const options = { holds: [buildHold({ imagePath: 'lamp.jpg' })], device: { photoUrisByPath } };

  test('a photo that does not load shows the category tile', async () => {
    await renderApp(options);
    await pressButton(/^Desk lamp/);

    fireEvent(screen.getByTestId('hold-photo'), 'error');

    expect(screen.getByTestId('category-tile')).toBeOnTheScreen();
  });

  test('a photo shows from the new location after the files directory has moved', async () => {
    const { device, restart } = await renderApp(options);

    device.setState({ photoUrisByPath: { 'lamp.jpg': 'file:///new-container/lamp.jpg' } });
    await restart();
    await pressButton(/^Desk lamp/);

    expect(screen.getByTestId('hold-photo').props.source.uri).toContain('new-container');
  });
});
