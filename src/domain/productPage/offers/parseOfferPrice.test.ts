import { parseOfferPrice } from './parseOfferPrice';

test.each([
  ['1,299.00', 'USD', '1299.00'],
  ['1.299,00', 'EUR', '1299.00'],
  ['1&nbsp;299,00 €', null, '1299.00'],
  ['1,299', 'USD', '1299'],
  ['14,99', 'eur', '14.99'],
  ['34.992001', 'GBP', '34.992001'],
  [12.995, 'USD', '12.995'],
  ['1.255', 'BHD', '1.255'],
  ['24.990', 'CLP', '24990'],
])('parses %p in %p as %p with high confidence', (amount, currency, decimalAmount) => {
  expect(parseOfferPrice(amount, currency)).toMatchObject({ decimalAmount, confidence: 'high' });
});

test.each(['1.299', '$10.00 - $20.00'])('has low confidence in the ambiguous amount %p', amount => {
  expect(parseOfferPrice(amount, 'USD')?.confidence).toBe('low');
});

test.each(['0.00', 0, '-5', '', 'Call 555 0100', '1e5', 1e30, null, {}])('rejects %p', amount => {
  expect(parseOfferPrice(amount, 'USD')).toBeNull();
});

test('returns no currency for an unknown code', () => {
  expect(parseOfferPrice('5.00', 'ZZZ')?.candidateCurrencies).toEqual([]);
});
