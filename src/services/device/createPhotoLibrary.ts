import { readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../photoLibrary.service';

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the picker makes a second copy, with its EXIF location, and does not report it. */
async function deleteUnreportedCopies(pickedUri: string): Promise<void> {
  const files = await readDir(TemporaryDirectoryPath);
  const copies = files.filter(
    ({ name }) => name.startsWith(PICKER_FILE_PREFIX) && !pickedUri.endsWith(name),
  );
  await Promise.allSettled(copies.map(({ path }) => unlink(path)));
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async pickPhoto() {
      // Resizing is left to PhotoStorage: the picker's own turns a transparent WebP black on Android.
      const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
        mediaType: 'photo',
      });
      if (didCancel) {
        return null;
      }
      const uri = assets?.[0]?.uri;
      if (uri === undefined) {
        throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
      }
      await deleteUnreportedCopies(uri);
      return uri;
    },
  };
}
