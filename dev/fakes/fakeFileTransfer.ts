import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  ZIP_SIGNATURE,
  type ArchiveEntry,
  type FileTransfer,
} from '../../src/services/fileTransfer.service';
import type { FakeFileHost } from './fakeFileHost';

const TRANSFER_DIRECTORY_URI = 'file:///transfer';
const EXTRACTION_DIRECTORY_NAME = 'extracted';

export interface FakeFileTransfer extends FileTransfer {
  /** Contents by decoded URI. */
  temporaryFiles: Map<string, Uint8Array>;
  /** Throws when the file does not exist. */
  readTemporaryFile(uri: string): Uint8Array;
}

/** Keeps the temporary directory in memory, and reads and writes real zip archives. */
export function createFakeFileTransfer(host: FakeFileHost): FakeFileTransfer {
  const temporaryFiles = new Map<string, Uint8Array>();

  function writeTemporaryFile(path: string, bytes: Uint8Array): string {
    const uri = `${TRANSFER_DIRECTORY_URI}/${path}`;
    temporaryFiles.set(uri, bytes);
    return encodeURI(uri);
  }

  function readTemporaryFile(uri: string): Uint8Array {
    const bytes = temporaryFiles.get(decodeURIComponent(uri));
    if (bytes === undefined) {
      throw new Error(`No file exists at uri "${uri}"`);
    }
    return bytes;
  }

  return {
    temporaryFiles,
    readTemporaryFile,
    writeTextFile: async (fileName, text) => writeTemporaryFile(fileName, strToU8(text)),
    async createArchive(fileName, fileUris) {
      const entries: Record<string, Uint8Array> = {};
      for (const uri of fileUris) {
        const isPhoto = uri.includes('#');
        entries[getBaseName(uri)] = isPhoto ? await host.readImage(uri) : readTemporaryFile(uri);
      }
      return writeTemporaryFile(fileName, zipSync(entries));
    },
    shareFile: async (uri, mimeType) =>
      host.shareFile(getBaseName(uri), mimeType, readTemporaryFile(uri)),
    async pickFile() {
      const bytes = await host.pickFile();
      if (bytes === null) {
        return null;
      }
      const isArchive = strFromU8(bytes.subarray(0, ZIP_SIGNATURE.length), true) === ZIP_SIGNATURE;
      return { uri: writeTemporaryFile('picked', bytes), sizeBytes: bytes.length, isArchive };
    },
    // Like the device's file system library, this keeps a byte-order mark.
    readTextFile: async uri =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(readTemporaryFile(uri)),
    listArchiveEntries: async archiveUri => listEntries(readTemporaryFile(archiveUri)),
    async extractArchiveEntries(archiveUri, entryPaths) {
      const entries = unzipSync(readTemporaryFile(archiveUri), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      for (const [path, bytes] of Object.entries(entries)) {
        writeTemporaryFile(`${EXTRACTION_DIRECTORY_NAME}/${path}`, bytes);
      }
      return `${TRANSFER_DIRECTORY_URI}/${EXTRACTION_DIRECTORY_NAME}`;
    },
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
}

/** The URI of a fake photo carries its file name as the fragment. */
function getBaseName(uri: string): string {
  return uri.slice(Math.max(uri.lastIndexOf('/'), uri.lastIndexOf('#')) + 1);
}

function listEntries(archiveBytes: Uint8Array): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  unzipSync(archiveBytes, {
    filter({ name, originalSize }) {
      entries.push({ path: name, sizeBytes: originalSize });
      return false;
    },
  });
  return entries.filter(({ path }) => !path.endsWith('/'));
}
