import {
  buildJsonLd,
  buildOffer,
  buildProduct,
  buildProductJsonLd,
  extractAmount,
  extractPrice,
  HEADING,
  PRODUCT_URL,
} from '../../../../test/support/productPages';

const RELATED_PRODUCT = buildProduct({ name: 'Oak Shelf', offers: buildOffer('12.00') });

const MINIMAL_PRODUCT = '{"@type":"Product","offers":{"price":"80.00","priceCurrency":"USD"}}';

test.each([
  ['in a script', buildJsonLd(MINIMAL_PRODUCT)],
  ['that is the whole page', MINIMAL_PRODUCT],
])('reads a nameless product %s with high confidence', async (_, html) => {
  expect(await extractPrice(html)).toEqual({
    decimalAmount: '80.00',
    currency: 'USD',
    confidence: 'high',
  });
});

test.each([
  ['an array', [{ '@type': 'WebSite' }, buildProduct()]],
  ['a node with capitalized properties', { '@type': 'Product', Offers: buildOffer('39.00') }],
  ['a node with value objects', buildProduct({ offers: buildOffer({ '@value': '39.00' }) })],
  ['a graph', { '@graph': [{ '@type': 'WebSite' }, buildProduct()] }],
  ['the main entity of a page', { '@type': 'ItemPage', mainEntity: buildProduct() }],
  ['a node with several types', buildProduct({ '@type': ['Thing', 'https://schema.org/Product'] })],
  [
    'a graph that refers to its offer by id',
    {
      '@graph': [
        buildProduct({ offers: { '@id': '#offer' } }),
        buildOffer('39.00', { '@id': '#offer' }),
      ],
    },
  ],
])('finds the product in %s', async (_, data) => {
  expect(await extractAmount(buildJsonLd(data))).toBe('39.00');
});

test.each([
  [
    'a raw line break in a string',
    '{"@type":"Product","description":"a\nb","offers":{"price":39}}',
  ],
  ['a trailing comma', '{"@type":"Product","offers":{"price":39,},}'],
  ['a trailing semicolon', '{"@type":"Product","offers":{"price":39}};'],
  ['a CDATA wrapper', '//<![CDATA[\n{"@type":"Product","offers":{"price":39}}\n//]]>'],
])('repairs JSON with %s', async (_, json) => {
  expect(await extractAmount(buildJsonLd(json))).toBe('39');
});

test('reads the script that follows an unparsable one', async () => {
  expect(await extractAmount(buildJsonLd('{"@type":') + buildProductJsonLd())).toBe('39.00');
});

test('takes the product that the heading names', async () => {
  expect(await extractAmount(buildJsonLd([RELATED_PRODUCT, buildProduct()]) + HEADING)).toBe(
    '39.00',
  );
});

test('takes the product at the URL of the page', async () => {
  const html = buildJsonLd([RELATED_PRODUCT, buildProduct({ url: PRODUCT_URL })]);

  expect(await extractAmount(html, `${PRODUCT_URL}?utm_source=mail`)).toBe('39.00');
});

test('ignores a sole product that the heading does not name', async () => {
  expect(await extractPrice(buildJsonLd(RELATED_PRODUCT) + HEADING)).toBeNull();
});

test('gives no price for several products of which none is the subject of the page', async () => {
  expect(
    await extractPrice(`${buildJsonLd([RELATED_PRODUCT, buildProduct()])}<h1>New in</h1>`),
  ).toBeNull();
});

test('gives no price for the products of an item list', async () => {
  const html = buildJsonLd({ '@type': 'ItemList', itemListElement: [{ item: buildProduct() }] });

  expect(await extractPrice(html)).toBeNull();
});

test('keeps the offers when a review widget repeats the product without them', async () => {
  const reviewWidget = buildProductJsonLd({ url: PRODUCT_URL, offers: undefined });

  expect(await extractAmount(reviewWidget + buildProductJsonLd() + HEADING)).toBe('39.00');
});

test('reads the ticket price of the event that the heading names', async () => {
  const html = `${buildProductJsonLd({ '@type': 'MusicEvent', name: 'Jazz Night' })}<h1>Jazz Night</h1>`;

  expect(await extractAmount(html)).toBe('39.00');
});

test('ignores the offer of an app that the whole site advertises', async () => {
  const html = buildProductJsonLd({ '@type': 'SoftwareApplication', name: 'Shop App' });

  expect(await extractPrice(html)).toBeNull();
});
