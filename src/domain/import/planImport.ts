import type { AppData } from '../appData';
import { collectImagePaths } from '../photo/photoReferences';
import type { ExportedData } from './exportedData';
import { mergeHolds, type AvailablePhotos } from './mergeHolds';
import { mergePricePoints } from './mergePricePoints';
import { mergeRecords } from './mergeRecords';

interface ImportCounts {
  addedHolds: number;
  addedGoals: number;
  addedPhotos: number;
  addedPricePoints: number;
  replacedHolds: number;
  replacedGoals: number;
}

export interface ImportPlan {
  /** The result. A hold with a new photo still has its path in the archive. */
  mergedData: AppData;
  counts: ImportCounts;
  includesSettings: boolean;
  /** The photos to copy from the archive. */
  newPhotoPaths: string[];
  /** Photos that the export names and that exist neither in it nor on the device. */
  missingPhotoCount: number;
}

export function planImport(
  data: AppData,
  exportedData: ExportedData,
  photos: AvailablePhotos,
): ImportPlan {
  const holds = mergeHolds(data, exportedData, photos);
  const goals = mergeRecords(data.goals, exportedData.goals);
  const pricePoints = mergePricePoints(data, exportedData, holds.records);
  const includesSettings = data.holds.length === 0;
  const mergedData = {
    ...data,
    holds: holds.records,
    goals: goals.records,
    pricePoints: pricePoints.records,
    settings: includesSettings
      ? { ...data.settings, ...exportedData.settings, lastExportedAt: exportedData.exportedAt }
      : data.settings,
  };

  const mergedPaths = collectImagePaths(mergedData);
  const exportedPaths = collectImagePaths({ ...data, holds: exportedData.holds, drafts: [] });
  const requiredPaths = [...exportedPaths].filter(
    imagePath => mergedPaths.has(imagePath) && !photos.storedPaths.has(imagePath),
  );
  const newPhotoPaths = requiredPaths.filter(imagePath => photos.archivedPaths.has(imagePath));
  return {
    mergedData,
    includesSettings,
    newPhotoPaths,
    missingPhotoCount: requiredPaths.length - newPhotoPaths.length,
    counts: {
      addedHolds: holds.addedCount,
      addedGoals: goals.addedCount,
      addedPhotos: newPhotoPaths.length,
      addedPricePoints: pricePoints.addedCount,
      replacedHolds: holds.replacedCount,
      replacedGoals: goals.replacedCount,
    },
  };
}

export function hasImportChanges({ counts, includesSettings }: ImportPlan): boolean {
  return includesSettings || Object.values(counts).some(count => count > 0);
}

/** Points holds at the copies of their archived photos. */
export function renamePhotos(data: AppData, newPathsByPath: ReadonlyMap<string, string>): AppData {
  const holds = data.holds.map(hold => {
    const imagePath = hold.imagePath === null ? undefined : newPathsByPath.get(hold.imagePath);
    return imagePath === undefined ? hold : { ...hold, imagePath };
  });
  return { ...data, holds };
}
