import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../camera.service';
import { convertPathToUri } from './files/fileUri';

export function CameraPreview({ ref, isActive, onUnavailable }: CameraPreviewProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  const reportUnavailable = useEffectEvent(() => onUnavailable());
  useEffect(() => {
    // useCameraDevice returns undefined both while it loads and when there is no camera.
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={[photoOutput]}
        isActive={isActive}
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        onError={() => onUnavailable()}
      />
    )
  );
}
