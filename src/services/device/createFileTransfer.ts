import { CachesDirectoryPath, mkdir, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { FileTransfer } from '../fileTransfer.service';
import { deleteIfExists } from './files/deleteIfExists';
import { convertPathToUri, convertUriToPath } from './files/fileUri';
import { pickFile } from './files/pickFile';
import { shareFile } from './files/shareFile';

const PICKED_FILE_NAME = 'picked';
const EXTRACTION_DIRECTORY_NAME = 'extracted';

function getTransferDirectory(): string {
  return `${CachesDirectoryPath}/transfer`;
}

/** Removes earlier output: Android's zip appends to an existing archive, and an iOS copy fails. */
async function prepareOutputPath(name: string): Promise<string> {
  const outputPath = `${getTransferDirectory()}/${name}`;
  await mkdir(getTransferDirectory());
  await deleteIfExists(outputPath);
  return outputPath;
}

export function createFileTransfer(): FileTransfer {
  return {
    async writeTextFile(fileName, text) {
      const outputPath = await prepareOutputPath(fileName);
      await writeFile(outputPath, text, 'utf8');
      return convertPathToUri(outputPath);
    },
    async createArchive(fileName, fileUris) {
      const outputPath = await prepareOutputPath(fileName);
      await zip(fileUris.map(convertUriToPath), outputPath);
      return convertPathToUri(outputPath);
    },
    // The arrow function defers evaluating react-native-share, because Metro inlines the require.
    shareFile: (uri, mimeType) => shareFile(uri, mimeType),
    pickFile: async () => pickFile(await prepareOutputPath(PICKED_FILE_NAME)),
    readTextFile: uri => readFile(convertUriToPath(uri), 'utf8'),
    async listArchiveEntries(archiveUri) {
      const entries = await listContents(convertUriToPath(archiveUri));
      return entries
        .filter(entry => !entry.isDirectory)
        .map(({ path, size }) => ({ path, sizeBytes: size }));
    },
    async extractArchiveEntries(archiveUri, entryPaths) {
      const outputDirectory = await prepareOutputPath(EXTRACTION_DIRECTORY_NAME);
      await mkdir(outputDirectory);
      // unzip rejects an empty selection.
      if (entryPaths.length > 0) {
        await unzip(convertUriToPath(archiveUri), outputDirectory, { entries: entryPaths });
      }
      return convertPathToUri(outputDirectory);
    },
    deleteTemporaryFiles: () => deleteIfExists(getTransferDirectory()),
  };
}
