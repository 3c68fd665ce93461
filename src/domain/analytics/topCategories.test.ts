import { buildSkippedHold } from '../../../test/support/builders';
import { CATEGORIES } from '../hold/hold';
import { listTopCategories } from './topCategories';

function listCategoryNames(skips) {
  return listTopCategories(skips.map(buildSkippedHold)).map(total => total.category);
}

test('groups by category, else by the first tag in any case, else under other', () => {
  const holds = [
    { category: 'tech', note: '#books', price: 4000 },
    { note: 'For the train #Books #gifts', price: 2000 },
    { note: '#BOOKS', price: 1000 },
    { note: 'No tag', price: 500 },
  ].map(buildSkippedHold);

  expect(listTopCategories(holds)).toEqual([
    { category: 'tech', holdCount: 1, amountMinor: 4000 },
    { category: '#books', holdCount: 2, amountMinor: 3000 },
    { category: 'other', holdCount: 1, amountMinor: 500 },
  ]);
});

test('ranks equal amounts by the number of skips', () => {
  const skips = [
    { category: 'tech', price: 2000 },
    { category: 'food', price: 1000 },
    { category: 'food', price: 1000 },
  ];

  expect(listCategoryNames(skips)).toEqual(['food', 'tech']);
});

test('keeps the five largest categories', () => {
  const skips = CATEGORIES.map((category, index) => ({ category, price: 100 + index }));

  expect(listCategoryNames(skips)).toEqual(['other', 'travel', 'food', 'hobbies', 'beauty']);
});
