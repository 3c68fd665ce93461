import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../camera.service';
import type { PermissionStatus } from '../permissionStatus';
import { CameraPreview } from './CameraPreview';

const PERMISSION_BY_NATIVE_STATUS = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
} satisfies Record<string, PermissionStatus>;

export function createCamera(): Camera {
  return {
    getPermission: async () => PERMISSION_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus],
    // The status cannot answer this: on Android it stays 'not-determined' after a first refusal.
    requestPermission: async () =>
      (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
    Preview: CameraPreview,
  };
}
