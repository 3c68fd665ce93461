import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './permissionStatus';

export interface CameraPreviewHandle {
  /** Resolves to the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isActive: boolean;
  /** Called when the device has no camera or the camera session fails. */
  onUnavailable: () => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The back camera's viewfinder, which fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
