export type JsonObject = Record<string, unknown>;

/** Bounds the work on a page that lists thousands of nodes or variants. */
export const MAX_LIST_LENGTH = 300;

/** Returns undefined for invalid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** In schema.org data, any property can hold one value or a list. */
function readValues(value: unknown): unknown[] {
  return Array.isArray(value) ? value.slice(0, MAX_LIST_LENGTH) : [value];
}

export function readObjects(value: unknown): JsonObject[] {
  return readValues(value).flatMap(readValues).slice(0, MAX_LIST_LENGTH).filter(isJsonObject);
}

/** JSON-LD can wrap a value in an object, to give it a language or a type. */
export function readStrings(value: unknown): string[] {
  return readValues(value)
    .map(item => (isJsonObject(item) ? item['@value'] : item))
    .filter(item => typeof item === 'string' || typeof item === 'number')
    .map(item => String(item).trim())
    .filter(text => text !== '');
}

export function readString(value: unknown): string | null {
  return readStrings(value)[0] ?? null;
}
