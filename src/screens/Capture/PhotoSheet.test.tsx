import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { fillNewHold, pressButton } from '../../../test/support/userActions';

let app;

async function chooseFromLibrary() {
  await pressButton('Choose a photo');
  await pressButton('Choose from library');
}

beforeEach(async () => {
  app = await renderApp();
  await fillNewHold('Desk lamp', '39');
});

test('saves the last library photo with the hold, and leaves no other file', async () => {
  await chooseFromLibrary();
  await chooseFromLibrary();
  await pressButton('Save');

  const [{ imagePath }] = app.store.getData().holds;
  expect(Object.keys(app.device.getState().photoUrisByPath)).toEqual([imagePath]);
  expect(app.device.getState().temporaryPhotoUris).toEqual([]);
});

test('keeps the photo when the picker is cancelled', async () => {
  await chooseFromLibrary();
  app.device.setState({ libraryPhotoUri: null });

  await chooseFromLibrary();

  expect(screen.getByTestId('hold-photo')).toBeOnTheScreen();
});

test('"Remove photo" deletes the file', async () => {
  await chooseFromLibrary();

  await pressButton('Photo, Change');
  await pressButton('Remove photo');

  expect(screen.queryByTestId('hold-photo')).toBeNull();
  expect(app.device.getState().photoUrisByPath).toEqual({});
});

test('reports a file that cannot be decoded, and deletes it', async () => {
  jest.spyOn(app.services.photoStorage, 'savePhoto').mockRejectedValue(new Error('Invalid JPEG'));

  await chooseFromLibrary();

  expect(screen.getByText('Couldn’t add that photo. Try another one.')).toBeVisible();
  expect(app.device.getState().temporaryPhotoUris).toEqual([]);
});

test('offers Retry when the picker fails to open', async () => {
  jest.spyOn(app.services.photoLibrary, 'pickPhoto').mockRejectedValueOnce(new Error('No picker'));
  await chooseFromLibrary();
  expect(screen.getByText('Couldn’t open your photos.')).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByTestId('hold-photo')).toBeOnTheScreen();
});
