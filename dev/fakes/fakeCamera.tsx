import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '../../src/services/camera.service';
import { getSampleImageUri } from '../samples/sampleImages';
import { answerPermissionRequest, type FakeDevice } from './fakeDevice';
import { createTemporaryPhoto } from './fakePhotos';

const SCENE_URI = getSampleImageUri('desk-lamp');

export function createFakeCamera(device: FakeDevice): Camera {
  function Preview({ ref, isActive, onUnavailable }: CameraPreviewProps): ReactNode {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => createTemporaryPhoto(device, SCENE_URI),
    }));
    useEffect(() => {
      if (!device.getState().hasCamera) {
        onUnavailable();
      }
    }, [onUnavailable]);
    return (
      isActive && (
        <Image testID="camera-feed" source={{ uri: SCENE_URI }} style={StyleSheet.absoluteFill} />
      )
    );
  }

  return {
    getPermission: async () => device.getState().cameraPermission,
    requestPermission: async () => answerPermissionRequest(device, 'cameraPermission'),
    Preview,
  };
}
