import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { createFileTransfer } from './createFileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/libraryMocks/reactNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfer`;
const fileTransfer = createFileTransfer();

beforeEach(() => jest.clearAllMocks());

function mockPickedFile(content: string, size: number | null = content.length) {
  const path = `${DocumentDirectoryPath}/my export #1 (100%).json`;
  fs.writeFileSync(path, content);
  const uri = pathToFileURL(path).href;
  jest.mocked(pick).mockResolvedValue([{ uri, size }] as never);
  return uri;
}

test('reads back the text that it wrote', async () => {
  const uri = await fileTransfer.writeTextFile('export.json', '{"title":"Café 🛋️"}');

  expect(await fileTransfer.readTextFile(uri)).toBe('{"title":"Café 🛋️"}');
});

test('deletes every file that it created', async () => {
  mockPickedFile('{}');
  await fileTransfer.pickFile();
  await fileTransfer.writeTextFile('export.json', '{}');
  await fileTransfer.extractArchiveEntries('file:///export.zip', ['export.json']);

  await fileTransfer.deleteTemporaryFiles();

  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

describe('shareFile', () => {
  test('hands the file to the share sheet', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

    expect(await fileTransfer.shareFile('file:///export.zip', 'application/zip')).toBe('shared');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///export.zip',
      type: 'application/zip',
      failOnCancel: false,
    });
  });

  test.each([
    ['ios', 'cancelled'],
    ['android', 'shared'],
  ] as const)('on %s, reports a result without success as %s', async (os, expectedOutcome) => {
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });
    const platformOs = jest.replaceProperty(Platform, 'OS', os);

    const outcome = await fileTransfer.shareFile('file:///export.zip', 'application/zip');
    platformOs.restore();

    expect(outcome).toBe(expectedOutcome);
  });
});

describe('pickFile', () => {
  test('resolves to null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(fileTransfer.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('replaces the copy of an earlier pick', async () => {
    mockPickedFile('first');
    await fileTransfer.pickFile();
    mockPickedFile('second');

    const file = await fileTransfer.pickFile();

    expect(await fileTransfer.readTextFile(file!.uri)).toBe('second');
  });

  test.each([
    ['PK\x03\x04entry', true],
    ['{"version":1}', false],
    ['', false],
  ])('reports the content %j with isArchive %s', async (content, isArchive) => {
    mockPickedFile(content);

    expect(await fileTransfer.pickFile()).toMatchObject({ isArchive });
  });

  test('measures a file whose provider reports no size', async () => {
    mockPickedFile('12345', null);

    expect(await fileTransfer.pickFile()).toMatchObject({ sizeBytes: 5 });
  });

  test('reports the size of an oversized file without copying it', async () => {
    const sizeBytes = 2 * 1024 ** 3 + 1;
    mockPickedFile('PK\x03\x04', sizeBytes);

    expect(await fileTransfer.pickFile()).toMatchObject({ sizeBytes, isArchive: true });
    expect(fs.readdirSync(TRANSFER_DIRECTORY)).toEqual([]);
  });

  test('releases its access when the file cannot be read', async () => {
    const uri = mockPickedFile('{}');
    fs.rmSync(fileURLToPath(uri));

    await expect(fileTransfer.pickFile()).rejects.toMatchObject({ code: 'ENOENT' });

    expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
  });
});

describe('archives', () => {
  test('passes decoded paths to zip', async () => {
    const uri = await fileTransfer.createArchive('export.zip', ['file:///App%20Data/a.jpg']);

    expect(zip).toHaveBeenCalledWith(['/App Data/a.jpg'], fileURLToPath(uri));
  });

  test('deletes an earlier archive of the same name before zipping', async () => {
    await fileTransfer.writeTextFile('export.zip', 'earlier archive');

    await fileTransfer.createArchive('export.zip', ['file:///a.jpg']);

    expect(fs.readdirSync(TRANSFER_DIRECTORY)).toEqual([]);
  });

  test('lists files with their uncompressed size, and omits directories', async () => {
    const entry = { size: 900, compressedSize: 40, isDirectory: false, isEncrypted: false };
    jest.mocked(listContents).mockResolvedValue([
      { ...entry, path: 'export/', isDirectory: true },
      { ...entry, path: 'export/data.json' },
    ]);

    expect(await fileTransfer.listArchiveEntries('file:///export.zip')).toEqual([
      { path: 'export/data.json', sizeBytes: 900 },
    ]);
  });

  test('extracts only the given entries', async () => {
    const uri = await fileTransfer.extractArchiveEntries('file:///my%20export.zip', ['a.jpg']);

    expect(unzip).toHaveBeenCalledWith('/my export.zip', fileURLToPath(uri), {
      entries: ['a.jpg'],
    });
  });

  test('extracts nothing for an empty list of entries', async () => {
    await fileTransfer.extractArchiveEntries('file:///export.zip', []);

    expect(unzip).not.toHaveBeenCalled();
  });
});
