import { applyUserChange, removeById, upsertById } from './records';

const ITEMS = Object.freeze([
  { id: 'a', value: 1 },
  { id: 'b', value: 2 },
]);

test('upsertById replaces a record at its index', () => {
  expect(upsertById(ITEMS, { id: 'a', value: 3 })).toEqual([{ id: 'a', value: 3 }, ITEMS[1]]);
});

test('upsertById appends a record with a new id', () => {
  expect(upsertById(ITEMS, { id: 'c', value: 3 })).toEqual([...ITEMS, { id: 'c', value: 3 }]);
});

test('removeById removes the record with that id', () => {
  expect(removeById(ITEMS, 'a')).toEqual([ITEMS[1]]);
});

test('removeById returns the same array for an unknown id', () => {
  expect(removeById(ITEMS, 'c')).toBe(ITEMS);
});

test.each([
  [200, 200],
  [100, 101],
  [50, 101],
])('applyUserChange at %i raises updatedAt from 100 to %i', (nowMs, updatedAt) => {
  expect(applyUserChange({ updatedAt: 100 }, {}, nowMs)).toEqual({ updatedAt });
});
