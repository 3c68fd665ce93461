import type { ExportedData } from '../domain/import/exportedData';
import { createFailure, createSuccess, type Result } from '../domain/result';
import {
  MAX_ARCHIVE_BYTES,
  type FileTransfer,
  type PickedFile,
} from '../services/fileTransfer.service';
import { findArchiveLayout, type ArchiveError, type ArchiveLayout } from './exportArchive';
import { MAX_JSON_BYTES, parseExport, type ExportParseError } from './exportFormat';

export type ImportError = ExportParseError | { code: ArchiveError };

interface ImportArchive extends ArchiveLayout {
  uri: string;
}

export interface ImportFile {
  exportedData: ExportedData;
  /** Null for a JSON file. */
  archive: ImportArchive | null;
}

/** Checks every size before it reads, and unpacks no photo. Rejects when a file call fails. */
export async function readImportFile(
  fileTransfer: FileTransfer,
  { uri, sizeBytes, isArchive }: PickedFile,
): Promise<Result<ImportFile, ImportError>> {
  if (sizeBytes > (isArchive ? MAX_ARCHIVE_BYTES : MAX_JSON_BYTES)) {
    return createFailure({ code: isArchive ? 'archiveTooLarge' : 'jsonTooLarge' });
  }
  return isArchive ? readArchive(fileTransfer, uri) : readJsonFile(fileTransfer, uri, null);
}

/** Resolves to a function that returns the URI of one of the extracted `fileNames`. */
export async function extractFiles(
  fileTransfer: FileTransfer,
  { uri, pathPrefix }: ImportArchive,
  fileNames: string[],
): Promise<(fileName: string) => string> {
  const entryPaths = fileNames.map(fileName => pathPrefix + fileName);
  const directoryUri = await fileTransfer.extractArchiveEntries(uri, entryPaths);
  return fileName =>
    [directoryUri, ...(pathPrefix + fileName).split('/').map(encodeURIComponent)].join('/');
}

async function readArchive(
  fileTransfer: FileTransfer,
  uri: string,
): Promise<Result<ImportFile, ImportError>> {
  const entries = await fileTransfer.listArchiveEntries(uri).catch(() => null);
  if (entries === null) {
    return createFailure({ code: 'damaged' });
  }
  const layout = findArchiveLayout(entries);
  if (!layout.ok) {
    return createFailure({ code: layout.error });
  }
  const archive = { ...layout.value, uri };
  const getFileUri = await extractFiles(fileTransfer, archive, [archive.jsonFileName]);
  return readJsonFile(fileTransfer, getFileUri(archive.jsonFileName), archive);
}

async function readJsonFile(
  fileTransfer: FileTransfer,
  uri: string,
  archive: ImportArchive | null,
): Promise<Result<ImportFile, ImportError>> {
  const result = parseExport(await fileTransfer.readTextFile(uri));
  return result.ok ? createSuccess({ exportedData: result.value, archive }) : result;
}
