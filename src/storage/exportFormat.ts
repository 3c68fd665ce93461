import * as v from '@badrap/valita';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { AppData } from '../domain/appData';
import type { ExportedData } from '../domain/import/exportedData';
import { createFailure, createSuccess, type Result } from '../domain/result';
import { exportedDataSchema, preferencesSchema } from './schema';

const EXPORT_FORMAT = 'wantwait-export';
const EXPORT_VERSION = 1;
const RAW_DATA_FORMAT = 'wantwait-raw-data';

export const MAX_JSON_BYTES = 50 * 1024 ** 2;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** What a decoder substitutes for bytes that are not UTF-8. An export always escapes it. */
const REPLACEMENT_CHARACTER = '\ufffd';

const COLLECTION_NAMES = ['holds', 'goals', 'pricePoints'] as const;

/** `position` counts from 1. */
interface RecordLocation {
  collection: (typeof COLLECTION_NAMES)[number];
  position: number;
}

export type ExportParseError =
  | { code: 'empty' | 'damaged' | 'notAnExport' | 'invalidEncoding' | 'rawData' | 'newerVersion' }
  | { code: 'invalidField'; field: string }
  | ({ code: 'invalidRecord'; field: string } & RecordLocation)
  | ({ code: 'duplicateId' } & RecordLocation);

const headerSchema = v.object({
  format: v.union(v.literal(EXPORT_FORMAT), v.literal(RAW_DATA_FORMAT)),
  version: v.unknown().optional(),
});

/** Applies the size limit of import. Stored records already satisfy its schema. */
export function serializeExport(data: AppData, nowMs: number): Result<string, 'jsonTooLarge'> {
  const text = JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: nowMs,
    settings: preferencesSchema.parse(data.settings, { mode: 'strip' }),
    holds: data.holds,
    pricePoints: data.pricePoints,
    goals: data.goals,
  }).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  const isTooLarge =
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_JSON_BYTES &&
    utf8fromStringLoose(text).length > MAX_JSON_BYTES;
  return isTooLarge ? createFailure('jsonTooLarge') : createSuccess(text);
}

export function serializeRawData(entries: Record<string, string | null>): string {
  return JSON.stringify({ format: RAW_DATA_FORMAT, entries });
}

/** Validates all of `text`, drops unknown fields, and reports the first error. */
export function parseExport(text: string): Result<ExportedData, ExportParseError> {
  const json = parseJson(text);
  if (!json.ok) {
    return json;
  }
  const headerError = findHeaderError(json.value);
  if (headerError !== null) {
    return createFailure(headerError);
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return createFailure({ code: 'invalidEncoding' });
  }
  const content = exportedDataSchema.try(json.value, { mode: 'strip' });
  if (!content.ok) {
    return createFailure(describeInvalidPath(content.issues[0]?.path ?? []));
  }
  const duplicateError = findDuplicateId(content.value);
  return duplicateError === null ? createSuccess(content.value) : createFailure(duplicateError);
}

function parseJson(text: string): Result<unknown, ExportParseError> {
  // `trim` also removes a byte-order mark, which `JSON.parse` rejects.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return createFailure({ code: 'empty' });
  }
  try {
    return createSuccess(JSON.parse(trimmedText));
  } catch {
    return createFailure({ code: trimmedText.startsWith('{') ? 'damaged' : 'notAnExport' });
  }
}

function findHeaderError(json: unknown): ExportParseError | null {
  const header = headerSchema.try(json, { mode: 'passthrough' });
  if (!header.ok) {
    return { code: 'notAnExport' };
  }
  const { format, version } = header.value;
  if (format === RAW_DATA_FORMAT) {
    return { code: 'rawData' };
  }
  if (typeof version === 'number' && version > EXPORT_VERSION) {
    return { code: 'newerVersion' };
  }
  return version === EXPORT_VERSION ? null : { code: 'invalidField', field: 'version' };
}

function describeInvalidPath(path: (string | number)[]): ExportParseError {
  // A record that is not an object has no field in its path. What it lacks first is its id.
  const [key, index, field = 'id'] = path;
  const collection = COLLECTION_NAMES.find(name => name === key);
  return collection !== undefined && typeof index === 'number'
    ? { code: 'invalidRecord', collection, position: index + 1, field: String(field) }
    : { code: 'invalidField', field: path.join('.') };
}

/** Merging two records with one id would silently drop one of them. */
function findDuplicateId(content: ExportedData): ExportParseError | null {
  for (const collection of COLLECTION_NAMES) {
    const ids = new Set<string>();
    for (const { id } of content[collection]) {
      if (ids.has(id)) {
        return { code: 'duplicateId', collection, position: ids.size + 1 };
      }
      ids.add(id);
    }
  }
  return null;
}
