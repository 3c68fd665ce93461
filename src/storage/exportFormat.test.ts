import fc from 'fast-check';
import exportFixture from '../../test/fixtures/exportV1.json';
import storedFixture from '../../test/fixtures/storedDataV1.json';
import { buildData, buildHold, NOW_MS } from '../../test/support/builders';
import { parseExport, serializeExport, serializeRawData } from './exportFormat';

const { format, version, ...FIXTURE_CONTENT } = exportFixture;
const FIXTURE_TEXT = JSON.stringify(exportFixture, null, 2);
const [FIRST_HOLD, SECOND_HOLD] = exportFixture.holds;

function stringifyFixture(overrides) {
  return JSON.stringify({ ...exportFixture, ...overrides });
}

function transformObjects(transformEntries) {
  return JSON.stringify(exportFixture, (_, value) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );
}

describe('serializeExport', () => {
  test('writes the version 1 format, without the entitlement and drafts', () => {
    const { value: text } = serializeExport(storedFixture, exportFixture.exportedAt);

    expect(JSON.parse(text)).toEqual(exportFixture);
  });

  test('writes any text so that import reads it back', () => {
    const property = fc.property(fc.string({ unit: 'binary', minLength: 1 }), note => {
      const { value: text } = serializeExport(buildData({ holds: [buildHold({ note })] }), NOW_MS);

      expect(parseExport(Buffer.from(text).toString()).value.holds[0].note).toBe(note);
    });

    fc.assert(property, { seed: 1, examples: [['caf\ufffd'], ['\\\ufffd'], ['\ud83c'], ['$&']] });
  });

  test('refuses data that is over 50 MB in bytes, though not in characters', () => {
    const holds = Array(27_000).fill(buildHold({ note: '急'.repeat(500) }));

    expect(serializeExport(buildData({ holds }), NOW_MS).error).toBe('jsonTooLarge');
  });
});

describe('parseExport', () => {
  test.each([
    ['as it is', FIXTURE_TEXT],
    ['with a byte-order mark', `\ufeff${FIXTURE_TEXT}`],
    ['with CRLF', `${FIXTURE_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['with tabs', JSON.stringify(exportFixture, null, '\t')],
    ['with its keys reversed', transformObjects(entries => entries.reverse())],
    ['with unknown fields', transformObjects(entries => [...entries, ['isPlus', true]])],
  ])('opens the version 1 fixture %s', (_, text) => {
    expect(parseExport(text)).toEqual({ ok: true, value: FIXTURE_CONTENT });
  });

  test.each([
    ['an empty file', 'empty', ' \n'],
    ['a truncated file', 'damaged', FIXTURE_TEXT.slice(0, 900)],
    ['a CSV file', 'notAnExport', 'title,price\nLamp,39'],
    ['the JSON of another app', 'notAnExport', '{"version":7,"transactions":[]}'],
    ['a JSON array', 'notAnExport', '[]'],
    ['a JSON null', 'notAnExport', 'null'],
    ['a newer version', 'newerVersion', stringifyFixture({ version: 2, holds: {} })],
    ['raw data', 'rawData', serializeRawData({ 'holds.0': '[' })],
    ['undecodable bytes', 'invalidEncoding', FIXTURE_TEXT.replace('é', '\ufffd')],
  ])('refuses %s with the code %s', (_, code, text) => {
    expect(parseExport(text)).toEqual({ ok: false, error: { code } });
  });

  test.each([
    ['version', { version: '1' }],
    ['goals', { goals: undefined }],
    ['settings.appearance', { settings: { ...exportFixture.settings, appearance: 'sepia' } }],
  ])('names the invalid field %s', (field, overrides) => {
    expect(parseExport(stringifyFixture(overrides)).error).toEqual({ code: 'invalidField', field });
  });

  test.each([
    ['title', ''],
    ['title', undefined],
    ['price', 39.5],
    ['price', '3900'],
    ['price', 1_000_000_000],
    ['currency', 'ZZZ'],
    ['url', 'javascript:alert(1)'],
    ['cooldownHours', 721],
    ['endsAt', 1e18],
    ['status', 'returned'],
    ['decidedAt', NOW_MS],
    ['imagePath', '../wantwait.db'],
    ['imagePath', '..\\photo.jpg'],
    ['imagePath', '/photo.jpg'],
    ['imagePath', '..'],
  ])('names the record whose %s is %p', (field, value) => {
    const text = stringifyFixture({ holds: [FIRST_HOLD, { ...SECOND_HOLD, [field]: value }] });

    expect(parseExport(text).error).toEqual({
      code: 'invalidRecord',
      collection: 'holds',
      position: 2,
      field,
    });
  });

  test('names the record that repeats an id', () => {
    const text = stringifyFixture({ holds: [FIRST_HOLD, { ...SECOND_HOLD, id: FIRST_HOLD.id }] });

    expect(parseExport(text).error).toEqual({
      code: 'duplicateId',
      collection: 'holds',
      position: 2,
    });
  });
});
