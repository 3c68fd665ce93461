import {
  buildOffer,
  buildProductJsonLd,
  extractPrice,
  HEADING,
  PRODUCT_URL,
} from '../../../../test/support/productPages';

const VARIANTS = buildProductJsonLd({
  offers: [buildOffer('39.00', { url: '?variant=1' }), buildOffer('59.00', { url: '?variant=2' })],
});

test.each([
  ['is struck out on the page', '<s>$39.00</s> <b>$29.00</b>', '29.00'],
  ['omits 20% tax', '<p>$46.80</p>', '46.80'],
  ['differs from the price element at the heading', '<p class="price">$25.00</p>', '25.00'],
])('takes the visible price when the structured price %s', async (_, content, decimalAmount) => {
  expect(await extractPrice(buildProductJsonLd() + HEADING + content)).toEqual({
    decimalAmount,
    currency: 'USD',
    confidence: 'low',
  });
});

test.each([
  ['the same price', '<p class="price">$39</p>'],
  ['a member price before it', '<p class="price">Members $35.00</p><p class="price">$39.00</p>'],
  ['a price in another currency', '<p class="price">€36.00</p>'],
  ['an unmarked amount', '<p>Gift wrap $5.00</p>'],
])('keeps the structured price when the page shows %s', async (_, content) => {
  expect(await extractPrice(buildProductJsonLd() + HEADING + content)).toMatchObject({
    decimalAmount: '39.00',
    confidence: 'high',
  });
});

test.each([
  ['the displayed variant when the URL selects none', '', '59.00', 'low'],
  ['the selected variant when another is displayed', '?variant=1', '39.00', 'high'],
])('takes %s', async (_, query, decimalAmount, confidence) => {
  const html = `${VARIANTS}${HEADING}<p class="price">$59.00</p>`;

  expect(await extractPrice(html, PRODUCT_URL + query)).toMatchObject({
    decimalAmount,
    confidence,
  });
});

test('keeps the selected variant when the displayed one is reduced from the same price', async () => {
  const html = `${VARIANTS}${HEADING}<p class="price"><s>$59.00</s> $39.00</p>`;

  expect(await extractPrice(html, `${PRODUCT_URL}?variant=2`)).toMatchObject({
    decimalAmount: '59.00',
    confidence: 'high',
  });
});
