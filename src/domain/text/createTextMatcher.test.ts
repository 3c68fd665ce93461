import { createTextMatcher } from './createTextMatcher';

test.each([
  ['LAMP', 'Desk lamp', true],
  [' lamp  desk ', 'Desk lamp', true],
  ['cafe', 'Café table', true],
  ['cafe\u0301', 'Caf\u00e9 table', true],
  ["levi's", 'Levi’s jacket', true],
  ['ｌａｍｐ', 'Desk lamp', true],
  ['c++ (2nd', 'C++ (2nd edition)', true],
  ['', 'Desk lamp', true],
  ['floor lamp', 'Desk lamp', false],
  ['.*', 'Desk lamp', false],
])('the query "%s" matches "%s": %s', (query, text, expectedIsMatch) => {
  expect(createTextMatcher(query)(text)).toBe(expectedIsMatch);
});
