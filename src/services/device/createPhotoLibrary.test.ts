import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoLibrary } from './createPhotoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/libraryMocks/reactNativeFs'),
);
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const PICKED_NAME = 'rn_image_picker_lib_temp_1.jpg';
const PICKED_URI = `file://${TemporaryDirectoryPath}${PICKED_NAME}`;

test('resolves to the URI of the picked photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: PICKED_URI }] });

  expect(await createPhotoLibrary().pickPhoto()).toBe(PICKED_URI);
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await createPhotoLibrary().pickPhoto()).toBeNull();
});

test('rejects when the picker resolves with an error', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(createPhotoLibrary().pickPhoto()).rejects.toThrow('others: Unsupported file type');
});

test("deletes only the picker's unreported copy", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: PICKED_URI }] });
  for (const name of ['camera.jpg', PICKED_NAME, 'rn_image_picker_lib_temp_2.jpg']) {
    fs.writeFileSync(TemporaryDirectoryPath + name, 'bytes');
  }

  await createPhotoLibrary().pickPhoto();

  expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual(['camera.jpg', PICKED_NAME]);
});
