import { buildBoughtHold, buildHold, buildSkippedHold } from '../../../test/support/builders';
import { findHoldWithLink } from './findHoldWithLink';

const PAGE_URL = 'https://shop.example/p?id=1';
const AMAZON_URL = 'https://www.amazon.com/dp/B000000001';

test.each([
  [PAGE_URL, 'https://shop.example/p?id=1&utm_source=a'],
  [PAGE_URL, 'https://shop.example/p?fbclid=a&id=1&gclid=b'],
  [PAGE_URL, 'http://www.shop.example/p/?id=1#reviews'],
  ['https://shop.example/p?a=1&b=2', 'https://m.shop.example/p?b=2&a=1'],
  [AMAZON_URL, 'https://www.amazon.com/Desk-Lamp/dp/B000000001/ref=sr_1_3?keywords=lamp&qid=1'],
  [AMAZON_URL, 'https://amazon.com/gp/product/B000000001?psc=1'],
])('%s matches %s', (firstUrl, secondUrl) => {
  expect(findHoldWithLink([buildHold({ url: firstUrl })], secondUrl)).not.toBeNull();
  expect(findHoldWithLink([buildHold({ url: secondUrl })], firstUrl)).not.toBeNull();
});

test.each([
  [PAGE_URL, 'https://shop.example/p?id=2'],
  [PAGE_URL, 'https://shop.example/p'],
  [PAGE_URL, 'https://shop.example/p2?id=1'],
  [PAGE_URL, 'https://myshop.example/p?id=1'],
  ['https://shop.example/#/product/1', 'https://shop.example/#/product/2'],
  [AMAZON_URL, 'https://www.amazon.com/dp/B000000002'],
  [AMAZON_URL, 'https://www.amazon.com.au/dp/B000000001'],
])('%s does not match %s', (firstUrl, secondUrl) => {
  expect(findHoldWithLink([buildHold({ url: firstUrl })], secondUrl)).toBeNull();
  expect(findHoldWithLink([buildHold({ url: secondUrl })], firstUrl)).toBeNull();
});

test('prefers an active hold to a skipped one', () => {
  const [activeHold, skippedHold] = [
    buildHold({ url: PAGE_URL }),
    buildSkippedHold({ url: PAGE_URL }),
  ];

  expect(findHoldWithLink([activeHold, skippedHold], PAGE_URL)).toBe(activeHold);
});

test('finds a skipped hold', () => {
  const skippedHold = buildSkippedHold({ url: PAGE_URL });

  expect(findHoldWithLink([skippedHold], PAGE_URL)).toBe(skippedHold);
});

test('ignores bought holds and holds without a link', () => {
  expect(findHoldWithLink([buildBoughtHold({ url: PAGE_URL }), buildHold()], PAGE_URL)).toBeNull();
});
