import { findPrices } from './findPrices';

test.each([
  ['US $18.76', ['USD']],
  ['CAD $18.76', ['CAD']],
  ['$18.76 NZD', ['NZD']],
  ['18,76 $ CA', ['CAD']],
  ['por R$129,90', ['BRL']],
  ['EUR110', ['EUR']],
  ['S/ 49.90', ['PEN']],
  ['R 499', ['ZAR']],
  ['only 12 990 Ft', ['HUF']],
  ['3,200円', ['JPY']],
  ['¥3,200', ['JPY', 'CNY']],
])('finds the currency of %p', (text, candidateCurrencies) => {
  expect(findPrices(text)).toMatchObject([{ candidateCurrencies }]);
});

test.each([
  ['Pack of 2 $19.99', ['19.99']],
  ['259 € 299 €', ['259', '299']],
  ['12,44€12,44€', ['12.44', '12.44']],
  ['Lampe 35€99', ['35.99']],
  ['€10€20', ['10', '20']],
  ['10€20€', ['10', '20']],
  ['$10 $20', ['10', '20']],
  ['$5\n100 reviews', ['5']],
])('assigns each symbol in %p to one amount', (text, expectedAmounts) => {
  expect(findPrices(text).map(price => price.decimalAmount)).toEqual(expectedAmounts);
});

test.each([
  'TOP 100',
  'Cable 6 Ft',
  'Hose 3.28 ft',
  'Canon EOS R5',
  'AMD 7800',
  '5 colours',
  'Fan 12 inch',
])('finds no price in %p', text => {
  expect(findPrices(text)).toEqual([]);
});
