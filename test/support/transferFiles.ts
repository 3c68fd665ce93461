import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { FakeDevice } from '../../dev/fakes/fakeDevice';
import type { AppStore } from '../../src/store/appStore';
import exportFixture from '../fixtures/exportV1.json';

// The content of a file on the simulated phone is a string with one character per byte.

function encodeText(text: string) {
  return strFromU8(strToU8(text), true);
}

export function decodeJson(content: string) {
  return JSON.parse(strFromU8(strToU8(content, true)));
}

/** The version 1 fixture, with some top-level fields replaced. */
export function buildExportContent(overrides = {}) {
  return encodeText(JSON.stringify({ ...exportFixture, ...overrides }));
}

export function buildArchiveContent(contentsByPath: Record<string, string>) {
  return strFromU8(zipSync(mapValues(contentsByPath, content => strToU8(content, true))), true);
}

export function readArchiveContent(content: string) {
  return mapValues(unzipSync(strToU8(content, true)), bytes => strFromU8(bytes, true));
}

interface AppProcess {
  device: FakeDevice;
  store: AppStore;
}

export function previewFile({ device, store }: AppProcess, content: string) {
  device.setState({ pickedFileContent: content });
  return store.actions.previewImport();
}

export async function importFile(appProcess: AppProcess, content: string) {
  const result = await previewFile(appProcess, content);
  if (!result?.ok) {
    throw new Error(`previewImport must succeed, received ${JSON.stringify(result)}`);
  }
  await appProcess.store.actions.confirmImport(result.value.file);
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}
