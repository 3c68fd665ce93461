import type { AppData } from '../domain/appData';
import { collectImagePaths } from '../domain/photo/photoReferences';
import type { PhotoStorage } from '../services/photoStorage.service';

export async function deleteUnreferencedPhotos(
  photoStorage: PhotoStorage,
  data: AppData,
): Promise<void> {
  const storedPaths = await photoStorage.listPhotos().catch(() => []);
  await deleteUnlessReferenced(photoStorage, storedPaths, data);
}

export async function deleteOrphanedPhotos(
  photoStorage: PhotoStorage,
  previousData: AppData,
  data: AppData,
): Promise<void> {
  await deleteUnlessReferenced(photoStorage, [...collectImagePaths(previousData)], data);
}

/** Never rejects: a file that could not be deleted is found again after the next load. */
export async function deleteUnlessReferenced(
  photoStorage: PhotoStorage,
  imagePaths: string[],
  data: AppData,
): Promise<void> {
  const referencedPaths = collectImagePaths(data);
  const unreferencedPaths = imagePaths.filter(imagePath => !referencedPaths.has(imagePath));
  await Promise.allSettled(unreferencedPaths.map(imagePath => photoStorage.deletePhoto(imagePath)));
}
