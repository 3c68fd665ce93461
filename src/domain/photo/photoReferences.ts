import type { AppData, DataChange } from '../appData';
import type { HoldDraft } from '../draft/holdDraft';
import { findById, upsertById } from '../records';
import { createFailure, createSuccess } from '../result';

export function collectImagePaths({ holds, drafts }: AppData): Set<string> {
  const imagePaths = new Set<string>();
  const addImagePath = ({ imagePath }: { imagePath: string | null }): void => {
    if (imagePath !== null) {
      imagePaths.add(imagePath);
    }
  };
  holds.forEach(addImagePath);
  drafts.forEach(addImagePath);
  return imagePaths;
}

/** Gives a saved hold the image that finished loading after Save, unless it has a newer one. */
export function attachLatePhoto(
  data: AppData,
  savedDraft: HoldDraft,
  imagePath: string,
): DataChange {
  const hold = findById(data.holds, savedDraft.id);
  if (hold === null || hold.imagePath !== savedDraft.imagePath) {
    return createFailure('notFound');
  }
  return createSuccess({ ...data, holds: upsertById(data.holds, { ...hold, imagePath }) });
}
