import { CURRENCIES } from './currency';
import { searchCurrencies } from './searchCurrencies';

const searchCodes = (query, selectedCode = 'USD') =>
  searchCurrencies(query, selectedCode).map(({ code }) => code);

test('lists every currency once, with the selected and the common ones first', () => {
  const codes = searchCodes('', 'SEK');

  expect(codes.slice(0, 3)).toEqual(['SEK', 'USD', 'EUR']);
  expect([...codes].sort()).toEqual(CURRENCIES.map(({ code }) => code));
});

test.each([
  [' jpy ', 'JPY'],
  ['yen', 'JPY'],
  ['germany', 'EUR'],
  ['dollar canadian', 'CAD'],
  ['turkiye', 'TRY'],
  ['£', 'GBP'],
  ['ron', 'RON'],
])('ranks the match of "%s" first: %s', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('returns nothing for unknown text', () => {
  expect(searchCodes('doubloon')).toEqual([]);
});
