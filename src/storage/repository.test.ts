import { createMemoryStorage } from '../../dev/fakes/fakeStorage';
import storedFixture from '../../test/fixtures/storedDataV1.json';
import { buildData, buildGoal, buildHold } from '../../test/support/builders';
import { MAX_NOTE_LENGTH } from '../domain/hold/hold';
import { createRepository } from './repository';

const FIXTURE_ENTRIES = Object.fromEntries(
  Object.entries(storedFixture).map(([name, value]) => [`${name}.0`, JSON.stringify(value)]),
);

function loadEntries(entries) {
  return createRepository(createMemoryStorage(entries)).loadData();
}

test('opens the version 1 fixture with every collection and field', async () => {
  const { schemaVersion, ...expectedData } = storedFixture;

  expect(await loadEntries(FIXTURE_ENTRIES)).toEqual({ ok: true, value: expectedData });
});

test('loads null on the first run', async () => {
  expect(await loadEntries({})).toEqual({ ok: true, value: null });
});

test.each([
  ['a truncated document', { 'holds.0': FIXTURE_ENTRIES['holds.0'].slice(0, 100) }],
  ['a missing document', { 'goals.0': '' }],
  ['a missing schema version', { 'schemaVersion.0': '' }],
  ['an invalid record', { 'holds.0': JSON.stringify([buildHold({ price: -1 })]) }],
])('reports %s as unreadable', async (_, entries) => {
  const result = await loadEntries({ ...FIXTURE_ENTRIES, ...entries });

  expect(result).toEqual({ ok: false, error: 'unreadable' });
});

test('reports a newer schema version without parsing its documents', async () => {
  const result = await loadEntries({ 'schemaVersion.0': '2', 'holds.0': 'binary' });

  expect(result).toEqual({ ok: false, error: 'newerVersion' });
});

test('writes only the collections that changed', async () => {
  const storage = createMemoryStorage(FIXTURE_ENTRIES);
  const repository = createRepository(storage);
  const { value: data } = await repository.loadData();
  const setMany = jest.spyOn(storage, 'setMany');

  await repository.saveData(data);
  await repository.saveData({ ...data, drafts: [] });

  expect(setMany.mock.calls).toEqual([[{ 'schemaVersion.0': '1', 'drafts.0': '[]' }]]);
});

test('empties the unknown documents of a newer version when it overwrites that data', async () => {
  const storage = createMemoryStorage({ 'schemaVersion.0': '2', 'receipts.0': '["secret"]' });
  const repository = createRepository(storage);
  await repository.loadData();

  await repository.saveData(buildData());

  expect(storage.entries['receipts.0']).toBe('');
});

test('does not mix two states after a write that was committed but rejected', async () => {
  const storage = createMemoryStorage();
  const repository = createRepository(storage);
  const data = buildData();
  await repository.saveData(data);
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
    Object.assign(storage.entries, entries);
    throw new Error('Connection lost');
  });
  await expect(repository.saveData({ ...data, holds: [buildHold()] })).rejects.toThrow();
  const expectedData = { ...data, goals: [buildGoal()] };

  await repository.saveData(expectedData);

  expect(await loadEntries(storage.entries)).toEqual({ ok: true, value: expectedData });
});

test('saves and loads 10,000 holds with full notes when values over 2 MB are rejected', async () => {
  const memoryStorage = createMemoryStorage();
  const storage = {
    ...memoryStorage,
    setMany: entries =>
      Object.values(entries).some(value => Buffer.byteLength(value) > 2_000_000)
        ? Promise.reject(new Error('Row too big'))
        : memoryStorage.setMany(entries),
  };
  const note = '急'.repeat(MAX_NOTE_LENGTH);
  const data = buildData({ holds: Array.from({ length: 10_000 }, () => buildHold({ note })) });

  await createRepository(storage).saveData(data);

  expect(await createRepository(storage).loadData()).toEqual({ ok: true, value: data });
});
