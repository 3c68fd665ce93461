import type { AppData } from '../appData';
import type { Hold } from '../hold/hold';
import type { ExportedData } from './exportedData';
import { mergeRecords, type MergedRecords, type RecordVersions } from './mergeRecords';

/** The `imagePath` values whose file exists. */
export interface AvailablePhotos {
  storedPaths: ReadonlySet<string>;
  archivedPaths: ReadonlySet<string>;
}

export function mergeHolds(
  data: AppData,
  exportedData: ExportedData,
  photos: AvailablePhotos,
): MergedRecords<Hold> {
  const storedGoalIds = new Set(data.goals.map(goal => goal.id));
  return mergeRecords(data.holds, exportedData.holds, versions => {
    const { latest } = versions;
    const imagePath = selectImagePath(versions, photos);
    const goalId = selectGoalId(versions, storedGoalIds);
    const isUnchanged = imagePath === latest.imagePath && goalId === latest.goalId;
    return isUnchanged ? latest : { ...latest, imagePath, goalId };
  });
}

/**
 * A photo that exists is never traded for one that does not. A path without a file is kept, so a
 * later import of the archive can supply it.
 */
function selectImagePath(
  { stored, imported, latest }: RecordVersions<Hold>,
  { storedPaths, archivedPaths }: AvailablePhotos,
): string | null {
  if (latest.imagePath === null || storedPaths.has(latest.imagePath)) {
    return latest.imagePath;
  }
  if (imported.imagePath !== null && archivedPaths.has(imported.imagePath)) {
    return imported.imagePath;
  }
  const storedPath = stored?.imagePath ?? null;
  return storedPath !== null && storedPaths.has(storedPath) ? storedPath : latest.imagePath;
}

/** Deleting a goal detaches its holds without changing `updatedAt`, so they return with it. */
function selectGoalId(
  { imported, latest }: RecordVersions<Hold>,
  storedGoalIds: ReadonlySet<string>,
): string | null {
  const isGoalRestored =
    imported.updatedAt === latest.updatedAt &&
    imported.goalId !== null &&
    !storedGoalIds.has(imported.goalId);
  return latest.goalId ?? (isGoalRestored ? imported.goalId : null);
}
