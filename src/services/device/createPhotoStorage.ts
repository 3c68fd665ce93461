import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Images } from 'react-native-nitro-image';
import { v4 as createUuid } from 'uuid';
import type { PhotoStorage } from '../photoStorage.service';
import { fetchBytes, type ResourceType } from './fetchBytes';
import { deleteIfExists } from './files/deleteIfExists';
import { convertPathToUri, convertUriToPath } from './files/fileUri';
import { writePhotoFile } from './files/writePhotoFile';

const IMAGE_RESOURCE_TYPE: ResourceType = {
  // AVIF is omitted, because iOS 15 and Android 11 cannot decode it.
  acceptHeader: 'image/webp,image/png,image/jpeg,*/*;q=0.5',
  contentTypePattern: /^image\/|\/octet-stream/i,
};

/** A JPEG's EXIF segment is its first or second, and a segment is at most 64 KiB. */
const FILE_HEADER_BYTES = 128 * 1024;

function getPhotoDirectory(): string {
  return `${DocumentDirectoryPath}/photos`;
}

function getAbsolutePath(imagePath: string): string {
  return `${getPhotoDirectory()}/${imagePath}`;
}

async function addPhoto(writeFile: (outputPath: string) => Promise<void>): Promise<string> {
  await mkdir(getPhotoDirectory(), { NSURLIsExcludedFromBackupKey: true });
  const imagePath = `${createUuid()}.jpg`;
  try {
    await writeFile(getAbsolutePath(imagePath));
    return imagePath;
  } catch (error) {
    await deleteIfExists(getAbsolutePath(imagePath));
    throw error;
  }
}

async function readFileHeader(path: string): Promise<ArrayBuffer> {
  const latin1Text = await read(path, FILE_HEADER_BYTES, 0, 'ascii');
  return Uint8Array.from(latin1Text, character => character.charCodeAt(0)).buffer;
}

function isInTemporaryDirectory(path: string): boolean {
  // iOS reports the directory both with and without the /private prefix and a trailing slash.
  const normalizeDirectory = (directory: string): string =>
    directory.replace(/^\/private|\/$/g, '');
  const parentDirectory = path.slice(0, path.lastIndexOf('/'));
  return normalizeDirectory(parentDirectory) === normalizeDirectory(TemporaryDirectoryPath);
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async savePhoto(sourceUri) {
      const sourcePath = convertUriToPath(sourceUri);
      const fileHeader = await readFileHeader(sourcePath);
      const image = await Images.loadFromFileAsync(sourcePath);
      return addPhoto(outputPath => writePhotoFile(image, fileHeader, outputPath));
    },
    async downloadPhoto(url) {
      const result = await fetchBytes(url, IMAGE_RESOURCE_TYPE);
      if (!result.ok) {
        throw new Error(`Download of url ${url} failed with ${result.error}`);
      }
      const { bytes } = result.value;
      // Both platforms read the size and the format from the bytes and ignore these three fields.
      const unusedFields = { width: 0, height: 0, imageFormat: 'jpg' } as const;
      const image = await Images.loadFromEncodedImageDataAsync({ buffer: bytes, ...unusedFields });
      return addPhoto(outputPath => writePhotoFile(image, bytes, outputPath));
    },
    copyPhoto: sourceUri =>
      addPhoto(outputPath => copyFile(convertUriToPath(sourceUri), outputPath)),
    getPhotoUri: imagePath => convertPathToUri(getAbsolutePath(imagePath)),
    listPhotos: async () =>
      (await exists(getPhotoDirectory())) ? readdir(getPhotoDirectory()) : [],
    deletePhoto: imagePath => deleteIfExists(getAbsolutePath(imagePath)),
    async deleteTemporaryPhoto(uri) {
      const path = convertUriToPath(uri);
      if (isInTemporaryDirectory(path)) {
        await deleteIfExists(path);
      }
    },
  };
}
