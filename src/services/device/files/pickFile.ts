import { copyFile, read, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { MAX_ARCHIVE_BYTES, ZIP_SIGNATURE, type PickedFile } from '../../fileTransfer.service';
import { convertPathToUri, convertUriToPath } from './fileUri';

async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    // In the default mode, iOS copies the file before it reports the size. There is no type filter,
    // because mail and chat apps save attachments as application/octet-stream.
    const [document] = await pick({ mode: 'open' });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Copies the picked file to `outputPath`, unless import will refuse it for its size. */
export async function pickFile(outputPath: string): Promise<PickedFile | null> {
  const document = await openPicker();
  if (document === null) {
    return null;
  }
  try {
    const sourcePath = convertUriToPath(document.uri);
    const isArchive = (await read(sourcePath, ZIP_SIGNATURE.length, 0, 'ascii')) === ZIP_SIGNATURE;
    if (document.size !== null && document.size > MAX_ARCHIVE_BYTES) {
      return { uri: document.uri, sizeBytes: document.size, isArchive };
    }
    await copyFile(sourcePath, outputPath);
    // An Android document provider may report no size.
    const { size } = await stat(outputPath);
    return { uri: convertPathToUri(outputPath), sizeBytes: size, isArchive };
  } finally {
    await releaseSecureAccess([document.uri]);
  }
}
