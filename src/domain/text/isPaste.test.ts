import { isPaste } from './isPaste';

test.each([
  ['', 'https://shop.example/lamp', true],
  ['https://shop.example/long-product-name', 'https://other.example/p', true],
  ['https://shop.example/lam', 'https://shop.example/lamp', false],
  ['https://shp.example/lamp', 'https://shop.example/lamp', false],
  ['https://shop', 'https://shop.com', false],
  ['https://shop.example/lamp', '', false],
])('a change from "%s" to "%s" is a paste: %s', (previousText, text, expectedIsPaste) => {
  expect(isPaste(previousText, text)).toBe(expectedIsPaste);
});
