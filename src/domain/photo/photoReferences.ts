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

/** Sets a photo that finished loading after Save. */
export function setHoldPhoto(data: AppData, holdId: string, imagePath: string): DataChange {
  const hold = findById(data.holds, holdId);
  return hold === null
    ? createFailure('notFound')
    : createSuccess({ ...data, holds: upsertById(data.holds, { ...hold, imagePath }) });
}

/** Like `setHoldPhoto`, but keeps a photo that the hold has gained since `savedDraft` was saved. */
export function setAutofillPhoto(
  data: AppData,
  savedDraft: HoldDraft,
  imagePath: string,
): DataChange {
  return findById(data.holds, savedDraft.id)?.imagePath === savedDraft.imagePath
    ? setHoldPhoto(data, savedDraft.id, imagePath)
    : createFailure('invalidStatus');
}
