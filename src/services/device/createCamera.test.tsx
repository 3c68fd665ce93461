import { renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import type { CameraPreviewHandle } from '../camera.service';
import { createCamera } from './createCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/App Data/a.jpg' }) }),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));

const camera = createCamera();

beforeEach(() => jest.mocked(getDefaultCameraDevice).mockResolvedValue({ id: 'back' } as never));

async function renderPreview() {
  const props = { ref: createRef<CameraPreviewHandle>(), onUnavailable: jest.fn() };
  await renderAsync(<camera.Preview {...props} isActive />);
  return props;
}

function getCameraProps() {
  return (Camera as unknown as jest.Mock).mock.lastCall[0];
}

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
] as const)('reads the status %s as %s', async (status, permission) => {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);

  expect(await camera.getPermission()).toBe(permission);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('reads the request result %s as %s', async (isGranted, permission) => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(permission);
});

test('shows the back camera', async () => {
  const { onUnavailable } = await renderPreview();

  expect(getCameraProps()).toMatchObject({ device: { id: 'back' }, isActive: true });
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('resolves a photo to a file URI', async () => {
  const { ref } = await renderPreview();

  expect(await ref.current?.takePhoto()).toBe('file:///App%20Data/a.jpg');
});

test('is unavailable without a back camera', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

  expect((await renderPreview()).onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when cameras cannot be listed', async () => {
  jest.mocked(getDefaultCameraDevice).mockRejectedValue(new Error('Camera service is disabled'));

  expect((await renderPreview()).onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when the session fails', async () => {
  const { onUnavailable } = await renderPreview();

  getCameraProps().onError(new Error('Camera is in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
