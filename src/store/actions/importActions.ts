import type { AppData } from '../../domain/appData';
import { planImport, renamePhotos, type ImportPlan } from '../../domain/import/planImport';
import { createSuccess, type Result } from '../../domain/result';
import { ignoreError } from '../../libs/utils/ignoreError';
import {
  extractFiles,
  readImportFile,
  type ImportError,
  type ImportFile,
} from '../../storage/importFile';
import { deleteUnlessReferenced } from '../photoCleanup';
import type { StoreContext } from '../storeContext';

export interface ImportPreview {
  file: ImportFile;
  plan: ImportPlan;
}

export type ImportPreviewResult = Result<ImportPreview, ImportError>;

export interface ImportActions {
  /** Picks and validates a file, and changes no data. Resolves to null when the user cancels. */
  previewImport(): Promise<ImportPreviewResult | null>;
  /** Merges the file into the latest data in one write. It can be repeated after a rejection. */
  confirmImport(file: ImportFile): Promise<void>;
  /** Deletes the app's copy of the picked file. Never rejects. */
  discardImport(): Promise<void>;
}

export function createImportActions({
  services,
  getData,
  updateData,
}: StoreContext): ImportActions {
  const { fileTransfer, photoStorage } = services;
  const discardImport = (): Promise<void> => fileTransfer.deleteTemporaryFiles().catch(ignoreError);

  async function createPlanner(file: ImportFile): Promise<(data: AppData) => ImportPlan> {
    const photos = {
      storedPaths: new Set(await photoStorage.listPhotos()),
      archivedPaths: file.archive?.fileNames ?? new Set<string>(),
    };
    return data => planImport(data, file.exportedData, photos);
  }

  return {
    discardImport,

    async previewImport() {
      await discardImport();
      const pickedFile = await fileTransfer.pickFile();
      if (pickedFile === null) {
        return null;
      }
      const file = await readImportFile(fileTransfer, pickedFile);
      if (!file.ok) {
        return file;
      }
      const createPlan = await createPlanner(file.value);
      return createSuccess({ file: file.value, plan: createPlan(getData()) });
    },

    async confirmImport(file) {
      const createPlan = await createPlanner(file);
      const copiedPathsByPath = new Map<string, string>();
      try {
        if (file.archive !== null) {
          const { newPhotoPaths } = createPlan(getData());
          const getFileUri = await extractFiles(fileTransfer, file.archive, newPhotoPaths);
          for (const imagePath of newPhotoPaths) {
            copiedPathsByPath.set(imagePath, await photoStorage.copyPhoto(getFileUri(imagePath)));
          }
        }
        await updateData(
          data => createSuccess(renamePhotos(createPlan(data).mergedData, copiedPathsByPath)),
          { isValidated: true },
        );
      } finally {
        await deleteUnlessReferenced(photoStorage, [...copiedPathsByPath.values()], getData());
      }
      await discardImport();
    },
  };
}
