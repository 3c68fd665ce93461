import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { flushPromises } from '../../../test/support/testEnvironment';
import { fillNewHold, pressButton } from '../../../test/support/userActions';

async function renderCamera(device = {}) {
  const app = await renderApp({ device });
  await fillNewHold('Desk lamp', '39');
  await pressButton('Photo, Add');
  await pressButton('Take a photo');
  return app;
}

test('saves the retaken photo with the hold, and leaves no other file', async () => {
  const { store, device } = await renderCamera();

  await pressButton('Take photo');
  await pressButton('Retake');
  await pressButton('Take photo');
  const { uri } = screen.getByLabelText('The photo you took').props.source;
  await pressButton('Use photo');
  await pressButton('Save');

  const [{ imagePath }] = store.getData().holds;
  expect(device.getState().photoUrisByPath).toEqual({ [imagePath]: uri });
  expect(device.getState().temporaryPhotoUris).toEqual([]);
});

test('deletes a photo that is abandoned', async () => {
  const { device } = await renderCamera();

  await pressButton('Take photo');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Photo, Add' })).toBeVisible();
  expect(device.getState().temporaryPhotoUris).toEqual([]);
});

test('deletes a photo that the camera returns after the screen has closed', async () => {
  const { device } = await renderCamera();

  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await simulateEvent(flushPromises);

  expect(device.getState().temporaryPhotoUris).toEqual([]);
});

test('stops the camera while the app is in the background', async () => {
  const { controls } = await renderCamera();

  await simulateEvent(() => controls.emitAppStateChange('background'));
  expect(screen.queryByTestId('camera-feed')).toBeNull();
  await simulateEvent(() => controls.emitAppStateChange('active'));

  expect(screen.getByTestId('camera-feed')).toBeOnTheScreen();
});

test('links to system settings after a denial, and starts once the permission is granted', async () => {
  const { controls, device } = await renderCamera({ permissionAnswer: 'denied' });
  expect(screen.getByText('Camera access is off')).toBeVisible();

  await pressButton('Open settings');
  device.setState({ cameraPermission: 'granted' });
  await simulateEvent(() => controls.emitAppStateChange('active'));

  expect(device.getState().externalDestinations).toEqual(['appSettings']);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('says that there is no camera, and goes back to the form', async () => {
  await renderCamera({ hasCamera: false });
  expect(screen.getByText('No camera available')).toBeVisible();

  await pressButton('Go back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Desk lamp');
});
