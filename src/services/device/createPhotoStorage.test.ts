import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import type { MockImageData } from '../../../test/libraryMocks/reactNativeNitroImage';
import { startLocalHttpServer, type LocalHttpServer } from '../../../test/support/localHttpServer';
import { MAX_RESPONSE_BYTES } from '../pageFetcher.service';
import { createPhotoStorage } from './createPhotoStorage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/libraryMocks/reactNativeFs'),
);
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('../../../test/libraryMocks/reactNativeNitroImage'),
);

const UPRIGHT_CORNERS = [...'ABCD'];
const photoStorage = createPhotoStorage();

function encodeImage(overrides: Partial<MockImageData> = {}, headerHex = '') {
  const image = { width: 400, height: 300, corners: UPRIGHT_CORNERS, ...overrides };
  return Buffer.concat([Buffer.from(headerHex, 'hex'), Buffer.from(JSON.stringify(image))]);
}

/** A JPEG start marker and an EXIF segment whose only tag is Orientation. */
function buildExifHeaderHex(orientation: number) {
  return `ffd8ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`;
}

function writeSourceFile(content: Buffer | string, path = `${TemporaryDirectoryPath}my photo.jpg`) {
  fs.writeFileSync(path, content);
  return pathToFileURL(path).href;
}

function readPhoto(imagePath: string) {
  return fs.readFileSync(fileURLToPath(photoStorage.getPhotoUri(imagePath)), 'utf8');
}

async function saveAndDecode(content: Buffer) {
  return JSON.parse(readPhoto(await photoStorage.savePhoto(writeSourceFile(content))));
}

describe('savePhoto', () => {
  test.each([
    [4032, 3024, 1024, 768],
    [3024, 4032, 768, 1024],
    [400, 300, 400, 300],
    [9000, 2, 1024, 1],
  ])('stores %d×%d as a JPEG of %d×%d', async (sourceWidth, sourceHeight, width, height) => {
    const photo = await saveAndDecode(encodeImage({ width: sourceWidth, height: sourceHeight }));

    expect(photo).toMatchObject({ width, height, format: 'jpg' });
  });

  test('stores transparent pixels as white', async () => {
    const photo = await saveAndDecode(encodeImage({ corners: ['transparent', 'B', 'C', 'D'] }));

    expect(photo.corners).toEqual(['#ffffffff', 'B', 'C', 'D']);
  });

  test.each([
    ['android', 1, 'ABCD'],
    ['android', 2, 'BADC'],
    ['android', 3, 'CDAB'],
    ['android', 4, 'DCBA'],
    ['android', 5, 'ADCB'],
    ['android', 6, 'BCDA'],
    ['android', 7, 'CBAD'],
    ['android', 8, 'DABC'],
    ['ios', 6, 'ABCD'],
  ] as const)('on %s, stores orientation %d decoded as %s upright', async (os, tag, corners) => {
    const platformOs = jest.replaceProperty(Platform, 'OS', os);

    const photo = await saveAndDecode(
      encodeImage({ corners: [...corners] }, buildExifHeaderHex(tag)),
    );
    platformOs.restore();

    expect(photo.corners).toEqual(UPRIGHT_CORNERS);
  });

  test('gives each photo a new UUID name', async () => {
    const sourceUri = writeSourceFile(encodeImage());

    await photoStorage.savePhoto(sourceUri);
    await photoStorage.savePhoto(sourceUri);

    const uuidName = expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/);
    expect(await photoStorage.listPhotos()).toEqual([uuidName, uuidName]);
  });

  test('excludes the photo directory from backup', async () => {
    await saveAndDecode(encodeImage());

    expect(mkdir).toHaveBeenLastCalledWith(`${DocumentDirectoryPath}/photos`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('adds nothing for a file that is not an image', async () => {
    await expect(photoStorage.savePhoto(writeSourceFile('text'))).rejects.toThrow();

    expect(await photoStorage.listPhotos()).toEqual([]);
  });
});

describe('downloadPhoto', () => {
  let server: LocalHttpServer;

  beforeEach(async () => {
    server = await startLocalHttpServer();
  });

  afterEach(() => server.close());

  test.each(['image/webp', 'binary/octet-stream'])('scales an image served as %s', async type => {
    server.setBody('/lamp', encodeImage({ width: 2048, height: 1024 }), type);

    const imagePath = await photoStorage.downloadPhoto(server.getUrl('/lamp'));

    expect(JSON.parse(readPhoto(imagePath))).toMatchObject({ width: 1024, height: 512 });
  });

  test('refuses a page', async () => {
    server.setBody('/lamp', '<title>Access denied</title>');

    await expect(photoStorage.downloadPhoto(server.getUrl('/lamp'))).rejects.toThrow('contentType');
  });

  test('refuses an image over the size limit', async () => {
    server.setBody('/lamp', Buffer.alloc(MAX_RESPONSE_BYTES + 1), 'image/png');

    await expect(photoStorage.downloadPhoto(server.getUrl('/lamp'))).rejects.toThrow('tooLarge');
  });
});

describe('copyPhoto', () => {
  test('keeps the bytes', async () => {
    const imagePath = await photoStorage.copyPhoto(writeSourceFile('exported bytes'));

    expect(readPhoto(imagePath)).toBe('exported bytes');
  });

  test('leaves no partial file when the copy fails', async () => {
    jest.mocked(copyFile).mockImplementationOnce(async (_, outputPath) => {
      fs.writeFileSync(outputPath, 'partial');
      throw new Error('ENOSPC');
    });

    await expect(photoStorage.copyPhoto(writeSourceFile('bytes'))).rejects.toThrow('ENOSPC');

    expect(await photoStorage.listPhotos()).toEqual([]);
  });
});

describe('deletePhoto', () => {
  test('resolves for concurrent deletions of one photo', async () => {
    const imagePath = await photoStorage.copyPhoto(writeSourceFile('bytes'));

    await Promise.all([photoStorage.deletePhoto(imagePath), photoStorage.deletePhoto(imagePath)]);

    expect(await photoStorage.listPhotos()).toEqual([]);
  });

  test('resolves when the photo does not exist', async () => {
    await expect(photoStorage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });

  test('rejects when the photo remains', async () => {
    const imagePath = await photoStorage.copyPhoto(writeSourceFile('bytes'));
    jest.mocked(unlink).mockRejectedValueOnce(new Error('EPERM'));

    await expect(photoStorage.deletePhoto(imagePath)).rejects.toThrow('EPERM');
  });
});

describe('deleteTemporaryPhoto', () => {
  test('deletes a file in the temporary directory', async () => {
    await photoStorage.deleteTemporaryPhoto(writeSourceFile('bytes'));

    expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });

  test.each([
    ['in another directory', `file://${DocumentDirectoryPath}/own.jpg`],
    ['reached through ..', `file://${TemporaryDirectoryPath}../Documents/own.jpg`],
  ])('keeps a file %s', async (_, uri) => {
    writeSourceFile('bytes', `${DocumentDirectoryPath}/own.jpg`);

    await photoStorage.deleteTemporaryPhoto(uri);

    expect(fs.readdirSync(DocumentDirectoryPath)).toEqual(['own.jpg']);
  });
});
