import moment from 'moment';
import { collectImagePaths } from '../../domain/photo/photoReferences';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { changeSettings } from '../../domain/settings/changeSettings';
import { ignoreError } from '../../libs/utils/ignoreError';
import { readRawEntries } from '../../storage/documentStorage';
import { isWithinArchiveLimit } from '../../storage/exportArchive';
import { serializeExport, serializeRawData } from '../../storage/exportFormat';
import type { StoreContext } from '../storeContext';

const JSON_MIME_TYPE = 'application/json';
const ZIP_MIME_TYPE = 'application/zip';

type ExportError = 'jsonTooLarge' | 'archiveTooLarge';

export interface ExportOptions {
  includePhotos: boolean;
}

/** Both methods reject when a file cannot be written or shared. */
export interface ExportActions {
  exportData(options: ExportOptions): Promise<Result<'shared' | 'cancelled', ExportError>>;
  /** Shares the storage entries unparsed, with every photo. It works without loaded data. */
  exportRawData(): Promise<void>;
}

export function createExportActions({
  services,
  getData,
  updateData,
}: StoreContext): ExportActions {
  const { clock, fileTransfer, keyValueStorage, photoStorage } = services;

  /** The file stays until the next transfer, because an Android target may read it much later. */
  async function writeExportFile(
    namePrefix: string,
    text: string,
    imagePaths: string[],
  ): Promise<{ uri: string; mimeType: string }> {
    await fileTransfer.deleteTemporaryFiles().catch(ignoreError);
    const baseName = `${namePrefix}-${moment(clock.getNowMs()).format('YYYY-MM-DD')}`;
    const jsonUri = await fileTransfer.writeTextFile(`${baseName}.json`, text);
    if (imagePaths.length === 0) {
      return { uri: jsonUri, mimeType: JSON_MIME_TYPE };
    }
    const photoUris = imagePaths.map(imagePath => photoStorage.getPhotoUri(imagePath));
    const uri = await fileTransfer.createArchive(`${baseName}.zip`, [jsonUri, ...photoUris]);
    return { uri, mimeType: ZIP_MIME_TYPE };
  }

  return {
    async exportData({ includePhotos }) {
      const storedPaths = includePhotos ? await photoStorage.listPhotos() : [];
      const data = getData();
      const exportedAt = clock.getNowMs();
      const text = serializeExport(data, exportedAt);
      if (!text.ok) {
        return text;
      }
      const holdPaths = collectImagePaths({ ...data, drafts: [] });
      const imagePaths = storedPaths.filter(imagePath => holdPaths.has(imagePath));
      const { uri, mimeType } = await writeExportFile('wantwait', text.value, imagePaths);
      const entries = mimeType === ZIP_MIME_TYPE ? await fileTransfer.listArchiveEntries(uri) : [];
      if (!isWithinArchiveLimit(entries)) {
        await fileTransfer.deleteTemporaryFiles();
        return createFailure('archiveTooLarge');
      }
      const outcome = await fileTransfer.shareFile(uri, mimeType);
      if (outcome === 'shared') {
        // The export has succeeded even when its date cannot be stored.
        await updateData(latestData =>
          changeSettings(latestData, { lastExportedAt: exportedAt }),
        ).catch(ignoreError);
      }
      return createSuccess(outcome);
    },

    async exportRawData() {
      const text = serializeRawData(await readRawEntries(keyValueStorage));
      const imagePaths = await photoStorage.listPhotos();
      const { uri, mimeType } = await writeExportFile('wantwait-raw-data', text, imagePaths);
      await fileTransfer.shareFile(uri, mimeType);
    },
  };
}
