import { findSharedPrice } from './findSharedPrice';

test('lists the currencies that an ambiguous symbol can mean', () => {
  expect(findSharedPrice({ text: 'Skrivbordslampa 399 kr' })).toMatchObject({
    decimalAmount: '399',
    candidateCurrencies: ['SEK', 'NOK', 'DKK', 'ISK'],
  });
});

test('takes a yen sign in Japanese text as JPY', () => {
  expect(findSharedPrice({ text: 'デスクランプ ¥3,900' })?.candidateCurrencies).toEqual(['JPY']);
});

test.each([
  'Desk lamp, was £59, now £39',
  'Product Price: £59\nDiscount Price: £39',
  'Save £20! Desk lamp for £39',
  'Desk lamp for £39 - £59',
])('finds the current price in %p', text => {
  expect(findSharedPrice({ text })?.decimalAmount).toBe('39');
});

test.each([
  'Get $10 off your first order',
  'Free shipping on orders over $35',
  'The best lamps under $50',
  'Desk lamp https://shop.example/p?price=$39',
  'Learn PHP 8',
  'Lamp with 6 Ft cable',
])('finds no price in %p', text => {
  expect(findSharedPrice({ text })).toBeNull();
});
