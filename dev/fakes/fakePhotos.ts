import { v4 as createUuid } from 'uuid';
import type { PhotoLibrary } from '../../src/services/photoLibrary.service';
import type { PhotoStorage } from '../../src/services/photoStorage.service';
import { resolveSampleImageUrl } from '../samples/sampleImages';
import type { FakeDevice } from './fakeDevice';
import { createImageDataUri } from './fakeFileHost';
import { simulateRequest } from './fakeNetwork';

/** A URI that no image loads from, as for a file that does not exist. */
const MISSING_PHOTO_URI = 'data:,';

export function createTemporaryPhoto(device: FakeDevice, imageUri: string): string {
  const uri = `${imageUri}?copy=${createUuid()}`;
  device.setState(state => ({ temporaryPhotoUris: [...state.temporaryPhotoUris, uri] }));
  return uri;
}

export function createFakePhotoLibrary(device: FakeDevice): PhotoLibrary {
  return {
    async pickPhoto() {
      const { libraryPhotoUri } = device.getState();
      return libraryPhotoUri === null ? null : createTemporaryPhoto(device, libraryPhotoUri);
    },
  };
}

export function createFakePhotoStorage(
  device: FakeDevice,
  readTemporaryFile: (uri: string) => Uint8Array,
): PhotoStorage {
  async function addPhoto(uri: string): Promise<string> {
    const imagePath = `${createUuid()}.jpg`;
    device.setState(state => ({ photoUrisByPath: { ...state.photoUrisByPath, [imagePath]: uri } }));
    return imagePath;
  }

  return {
    savePhoto: addPhoto,
    copyPhoto: async sourceUri => addPhoto(createImageDataUri(readTemporaryFile(sourceUri))),
    async downloadPhoto(url) {
      if (!(await simulateRequest(device, url))) {
        throw new Error(`Download of url "${url}" failed: the device is offline`);
      }
      return addPhoto(resolveSampleImageUrl(url));
    },
    getPhotoUri(imagePath) {
      const uri = device.getState().photoUrisByPath[imagePath];
      return uri === undefined ? MISSING_PHOTO_URI : `${uri}#${imagePath}`;
    },
    listPhotos: async () => Object.keys(device.getState().photoUrisByPath),
    async deletePhoto(imagePath) {
      const { [imagePath]: deletedUri, ...photoUrisByPath } = device.getState().photoUrisByPath;
      device.setState({ photoUrisByPath });
    },
    async deleteTemporaryPhoto(uri) {
      device.setState(state => ({
        temporaryPhotoUris: state.temporaryPhotoUris.filter(other => other !== uri),
      }));
    },
  };
}
