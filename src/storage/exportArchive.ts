import { createFailure, createSuccess, type Result } from '../domain/result';
import { MAX_ARCHIVE_BYTES, type ArchiveEntry } from '../services/fileTransfer.service';
import { MAX_JSON_BYTES } from './exportFormat';

/** An upper bound for the headers and the deflate framing that a zip adds to each photo. */
const ENTRY_OVERHEAD_BYTES = 1024;

/** Absolute paths, `..`, and hidden files such as the `._name.json` that macOS adds to a zip. */
const IGNORED_ENTRY_PATH = /^[/\\]|(^|[/\\])\./;

export type ArchiveError = 'archiveTooLarge' | 'jsonTooLarge' | 'notAnExport' | 'severalExports';

export interface ArchiveLayout {
  /** Empty, or a directory with its trailing slash when the export was zipped again. */
  pathPrefix: string;
  jsonFileName: string;
  /** The files beside the JSON file. */
  fileNames: ReadonlySet<string>;
}

/** Locates the export from the archive's listing alone, before anything is unpacked. */
export function findArchiveLayout(entries: ArchiveEntry[]): Result<ArchiveLayout, ArchiveError> {
  if (sumEntrySizes(entries) > MAX_ARCHIVE_BYTES) {
    return createFailure('archiveTooLarge');
  }
  const usableEntries = entries.filter(({ path }) => !IGNORED_ENTRY_PATH.test(path));
  const [jsonEntry, otherJsonEntry] = usableEntries.filter(({ path }) => /\.json$/i.test(path));
  if (jsonEntry === undefined) {
    return createFailure('notAnExport');
  }
  if (otherJsonEntry !== undefined) {
    return createFailure('severalExports');
  }
  if (jsonEntry.sizeBytes > MAX_JSON_BYTES) {
    return createFailure('jsonTooLarge');
  }
  const pathPrefix = jsonEntry.path.slice(0, jsonEntry.path.lastIndexOf('/') + 1);
  const removePrefix = ({ path }: ArchiveEntry): string => path.slice(pathPrefix.length);
  const siblingEntries = usableEntries.filter(({ path }) => path.startsWith(pathPrefix));
  return createSuccess({
    pathPrefix,
    jsonFileName: removePrefix(jsonEntry),
    fileNames: new Set(siblingEntries.map(removePrefix)),
  });
}

/** Photos do not compress, so an archive can be larger than what it unpacks to. */
export function isWithinArchiveLimit(entries: ArchiveEntry[]): boolean {
  return sumEntrySizes(entries) + entries.length * ENTRY_OVERHEAD_BYTES <= MAX_ARCHIVE_BYTES;
}

function sumEntrySizes(entries: ArchiveEntry[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
}
