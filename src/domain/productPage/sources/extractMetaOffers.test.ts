import {
  buildMetaTags,
  buildProductJsonLd,
  extractAmount,
  extractPrice,
} from '../../../../test/support/productPages';

test.each(['product', 'og'])('reads the %s price tags with high confidence', async prefix => {
  const html = buildMetaTags({
    [`${prefix}:price:amount`]: '1,299.00',
    [`${prefix}:price:currency`]: 'CAD',
  });

  expect(await extractPrice(html)).toEqual({
    decimalAmount: '1299.00',
    currency: 'CAD',
    confidence: 'high',
  });
});

test('prefers the sale price', async () => {
  const html = buildMetaTags({ 'product:price:amount': '39', 'product:sale_price:amount': '29' });

  expect(await extractAmount(html)).toBe('29');
});

test('has low confidence when the item is out of stock', async () => {
  const html = buildMetaTags({ 'product:price:amount': '39', 'product:availability': 'oos' });

  expect(await extractPrice(html)).toMatchObject({ confidence: 'low' });
});

test('ranks below JSON-LD', async () => {
  expect(
    await extractAmount(buildMetaTags({ 'og:price:amount': '32.50' }) + buildProductJsonLd()),
  ).toBe('39.00');
});

test('replaces a JSON-LD price that the tags call the original price', async () => {
  const tags = buildMetaTags({
    'product:price:amount': '29',
    'product:original_price:amount': '39',
  });

  expect(await extractAmount(tags + buildProductJsonLd())).toBe('29');
});
