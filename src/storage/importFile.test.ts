import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createDeviceFileHost } from '../../dev/fakes/fakeFileHost';
import { createFakeFileTransfer } from '../../dev/fakes/fakeFileTransfer';
import { buildArchiveContent, buildExportContent } from '../../test/support/transferFiles';
import { readImportFile } from './importFile';

const MEGABYTE = 1024 ** 2;
const JSON_CONTENT = buildExportContent();

async function readContent(pickedFileContent) {
  const device = createFakeDevice({ pickedFileContent });
  const fileTransfer = createFakeFileTransfer(createDeviceFileHost(device));
  return readImportFile(fileTransfer, await fileTransfer.pickFile());
}

test.each([
  ['jsonTooLarge', { sizeBytes: 50 * MEGABYTE + 1, isArchive: false }],
  ['archiveTooLarge', { sizeBytes: 2048 * MEGABYTE + 1, isArchive: true }],
])('reports %s from the file size, without any file call', async (code, file) => {
  const result = await readImportFile({}, { uri: 'file:///picked', ...file });

  expect(result.error).toEqual({ code });
});

test.each([
  ['jsonTooLarge', 50 * MEGABYTE + 1, 0],
  ['archiveTooLarge', 1, 2048 * MEGABYTE],
])('reports %s from the listing, without unpacking', async (code, jsonBytes, photoBytes) => {
  const listArchiveEntries = async () => [
    { path: 'wantwait.json', sizeBytes: jsonBytes },
    { path: 'photo.jpg', sizeBytes: photoBytes },
  ];
  const file = { uri: 'file:///picked', sizeBytes: MEGABYTE, isArchive: true };

  expect((await readImportFile({ listArchiveEntries }, file)).error).toEqual({ code });
});

test('opens an export that was unpacked and zipped again on a Mac', async () => {
  const content = buildArchiveContent({
    '100% backup/wantwait.json': JSON_CONTENT,
    '100% backup/headphones.jpg': 'image',
    '100% backup/.DS_Store': 'metadata',
    '__MACOSX/100% backup/._wantwait.json': 'metadata',
  });

  const { value } = await readContent(content);

  expect(value.exportedData.holds).toHaveLength(5);
  expect([...value.archive.fileNames]).toEqual(['wantwait.json', 'headphones.jpg']);
});

test.each([
  ['no JSON file', 'notAnExport', { 'photo.jpg': 'image' }],
  ['a JSON file outside its directory', 'notAnExport', { '../wantwait.json': JSON_CONTENT }],
  ['two JSON files', 'severalExports', { 'a.json': JSON_CONTENT, 'b.json': JSON_CONTENT }],
])('refuses an archive with %s as %s', async (_, code, entries) => {
  expect((await readContent(buildArchiveContent(entries))).error).toEqual({ code });
});

test('refuses a truncated archive as damaged', async () => {
  const content = buildArchiveContent({ 'wantwait.json': JSON_CONTENT }).slice(0, 300);

  expect((await readContent(content)).error).toEqual({ code: 'damaged' });
});
