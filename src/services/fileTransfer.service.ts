/** The limit of an archive itself and of its uncompressed content. */
export const MAX_ARCHIVE_BYTES = 2 * 1024 ** 3;
export const ZIP_SIGNATURE = 'PK\x03\x04';

export interface PickedFile {
  uri: string;
  sizeBytes: number;
  /** True when the content starts with `ZIP_SIGNATURE`, whatever the file's name. */
  isArchive: boolean;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size. */
  sizeBytes: number;
}

/** Export and import files. All of them live in one temporary directory. */
export interface FileTransfer {
  /** Writes UTF-8 text and resolves to the file's URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Zips the files under their base names and resolves to the archive's URI. */
  createArchive(fileName: string, fileUris: string[]): Promise<string>;
  shareFile(uri: string, mimeType: string): Promise<'shared' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readTextFile(uri: string): Promise<string>;
  /** Lists file entries without extracting them. Rejects when the archive is damaged. */
  listArchiveEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Extracts only `entryPaths` and resolves to the URI of the output directory. */
  extractArchiveEntries(archiveUri: string, entryPaths: string[]): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;
}
