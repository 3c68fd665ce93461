import { strFromU8, strToU8 } from 'fflate';
import type { FakeDevice } from './fakeDevice';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** What surrounds the app's files: the share sheet, the file picker and the images behind URIs. */
export interface FakeFileHost {
  shareFile(name: string, mimeType: string, bytes: Uint8Array): Promise<'shared' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<Uint8Array | null>;
  readImage(uri: string): Promise<Uint8Array>;
}

export function createImageDataUri(bytes: Uint8Array): string {
  return DATA_URI_PREFIX + btoa(strFromU8(bytes, true));
}

/** Exchanges files with `device`. Unless it is a data URI, the content of an image is its URI. */
export function createDeviceFileHost(device: FakeDevice): FakeFileHost {
  return {
    async shareFile(name, mimeType, bytes) {
      const { shareOutcome, sharedFiles } = device.getState();
      if (shareOutcome === 'shared') {
        const file = { name, mimeType, content: strFromU8(bytes, true) };
        device.setState({ sharedFiles: [...sharedFiles, file] });
      }
      return shareOutcome;
    },
    async pickFile() {
      const { pickedFileContent } = device.getState();
      return pickedFileContent === null ? null : strToU8(pickedFileContent, true);
    },
    async readImage(uri) {
      const source = uri.replace(/#.*/, '');
      const isDataUri = source.startsWith(DATA_URI_PREFIX);
      return strToU8(isDataUri ? atob(source.slice(DATA_URI_PREFIX.length)) : source, true);
    },
  };
}
