import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android reports a missing file without an error code.
    if (await exists(path)) {
      throw error;
    }
  }
}
