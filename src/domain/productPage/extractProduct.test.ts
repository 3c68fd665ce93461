import fc from 'fast-check';

import {
  buildJsonLd,
  buildProductJsonLd,
  extractAmount,
  HEADING,
  PRODUCT_URL,
} from '../../../test/support/productPages';
import { isSupportedCurrency } from '../money/currency';
import { CHUNK_LENGTH } from './document/parseDocument';
import { extractProduct } from './extractProduct';

const LONG_CONTENT = '<p>Text</p>'.repeat(30_000);
const COMPLETE_PRODUCT = buildProductJsonLd({ image: '/lamp.jpg' });

describe('a long page', () => {
  const requestIdleCallback = jest.fn(callback => setImmediate(callback));

  beforeEach(() => {
    Object.assign(globalThis, { requestIdleCallback: requestIdleCallback.mockClear() });
  });

  afterEach(() => {
    Reflect.deleteProperty(globalThis, 'requestIdleCallback');
  });

  test('yields through idle callbacks until it reaches data at the end', async () => {
    expect(await extractAmount(HEADING + LONG_CONTENT + COMPLETE_PRODUCT)).toBe('39.00');
    expect(requestIdleCallback.mock.calls.length).toBeGreaterThan(8);
  });

  test('stops early once the structured data is complete', async () => {
    expect(await extractAmount(COMPLETE_PRODUCT + HEADING + LONG_CONTENT)).toBe('39.00');
    expect(requestIdleCallback.mock.calls.length).toBeLessThan(4);
  });

  test('continues past a related product', async () => {
    const related = buildProductJsonLd({
      name: 'Desk Lamp Shade',
      image: '/a.jpg',
      offers: { price: 9 },
    });

    expect(await extractAmount(related + HEADING + LONG_CONTENT + COMPLETE_PRODUCT)).toBe('39.00');
  });
});

test('gives the same result wherever a chunk boundary falls', async () => {
  const html = `${COMPLETE_PRODUCT}<h1>Desk&nbsp;Lamp</h1><s>$39.00</s><p>&#36;29<sup>95</sup></p>`;
  const expected = await extractProduct(html, PRODUCT_URL);

  for (let offset = 0; offset < html.length; offset += 1) {
    expect(await extractProduct(' '.repeat(CHUNK_LENGTH - offset) + html, PRODUCT_URL)).toEqual(
      expected,
    );
  }
});

test.each([
  ['elements', '<div>'.repeat(50_000)],
  ['JSON arrays', buildJsonLd('['.repeat(50_000) + ']'.repeat(50_000))],
  ['microdata items', '<div itemscope itemprop="offers">'.repeat(10_000)],
])('reads the product after deeply nested %s', async (_, content) => {
  expect(await extractAmount(content + HEADING + COMPLETE_PRODUCT)).toBe('39.00');
});

test('reads a page whose URL is invalid', async () => {
  expect(await extractAmount(COMPLETE_PRODUCT, 'not a URL')).toBe('39.00');
});

test('returns a well-formed result for any mix of markup and JSON', async () => {
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('1,299.00', 'usd', '/a.jpg'),
  );
  const buildRecord = (keys: string[]) =>
    fc.record(Object.fromEntries(keys.map(key => [key, anyValue])), { requiredKeys: [] });
  const productScript = fc
    .tuple(
      buildRecord(['name', 'image', 'url', 'hasVariant', '@graph']),
      buildRecord(['price', 'lowPrice', 'priceCurrency', 'priceSpecification', 'offers']),
    )
    .map(([product, offers]) => buildProductJsonLd({ ...product, offers }));
  const markup = fc.constantFrom(
    HEADING,
    '<p class="price">',
    '</p>',
    '<sup>',
    '$',
    '39',
    ',',
    '<!--',
    '<title>',
    '&#',
    '<b itemscope itemtype="Product">',
    '<i itemprop="price">',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(productScript, markup, fc.string())), async fragments => {
      const { title, imageUrl, price } = await extractProduct(fragments.join(''), PRODUCT_URL);

      expect(title).not.toBe('');
      expect(imageUrl ?? 'https://').toMatch(/^https?:\/\//);
      expect(price?.decimalAmount ?? '1').toMatch(/^(?=.*[1-9])\d+(\.\d+)?$/);
      expect(isSupportedCurrency(price?.currency ?? 'USD')).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
