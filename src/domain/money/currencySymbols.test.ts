import { getCurrenciesForSymbol } from './currencySymbols';

test.each([
  ['€', ['EUR']],
  ['US $', ['USD']],
  ['R$', ['BRL']],
  ['ZŁ', ['PLN']],
  ['chf', ['CHF']],
  ['د.إ', ['AED']],
  ['¥', ['JPY', 'CNY']],
  ['kr.', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['abc', []],
  ['constructor', []],
])('maps %s to %j', (symbol, expectedCodes) => {
  expect(getCurrenciesForSymbol(symbol)).toEqual(expectedCodes);
});

test('maps $ to dollars and pesos', () => {
  expect(getCurrenciesForSymbol('$')).toEqual(expect.arrayContaining(['USD', 'CAD', 'MXN']));
});
