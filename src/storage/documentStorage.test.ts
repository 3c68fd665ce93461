import { createMemoryStorage } from '../../dev/fakes/fakeStorage';
import { readDocuments, readRawEntries, writeDocuments } from './documentStorage';

test('reads back a document of more than ten chunks in order', async () => {
  const storage = createMemoryStorage();
  const text = [...'abcdefghijkl'].map(letter => letter.repeat(500_000)).join('');

  await writeDocuments(storage, { holds: text });

  expect((await readDocuments(storage)).holds === text).toBe(true);
});

test('does not split a surrogate pair between chunks', async () => {
  const storage = createMemoryStorage();

  await writeDocuments(storage, { holds: `${'a'.repeat(499_999)}🎸b` });

  expect(storage.entries['holds.1']).toBe('🎸b');
});

test('keeps no deleted text in the chunks of a document that has shrunk', async () => {
  const storage = createMemoryStorage();
  await writeDocuments(storage, { holds: 'secret'.repeat(200_000) });

  await writeDocuments(storage, { holds: '[]' });

  expect(storage.entries).toEqual({ 'holds.0': '[]', 'holds.1': '', 'holds.2': '' });
});

test('writes all documents in one setMany', async () => {
  const storage = createMemoryStorage({ 'holds.1': 'surplus', 'settings.0': '{}' });
  const setMany = jest.spyOn(storage, 'setMany');

  await writeDocuments(storage, { holds: '[1]', goals: '[2]' });

  expect(setMany.mock.calls).toEqual([[{ 'holds.0': '[1]', 'holds.1': '', 'goals.0': '[2]' }]]);
});

test('reads the other raw entries when one value cannot be read', async () => {
  const storage = createMemoryStorage({ 'holds.0': '[1]', 'goals.0': '[2]' });
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Row too big'));

  expect(await readRawEntries(storage)).toEqual({ 'holds.0': null, 'goals.0': '[2]' });
});

test('rejects when no raw entry can be read', async () => {
  const storage = createMemoryStorage({ 'holds.0': '[1]' });
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('Disk I/O error'));

  await expect(readRawEntries(storage)).rejects.toThrow('no value for any of its 1 keys');
});
