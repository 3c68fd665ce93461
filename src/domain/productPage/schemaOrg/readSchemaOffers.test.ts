import {
  buildJsonLd,
  buildOffer,
  buildProduct,
  buildProductJsonLd,
  extractPrice,
  HEADING,
  PRODUCT_URL,
} from '../../../../test/support/productPages';

const OUT_OF_STOCK = { availability: 'https://schema.org/OutOfStock' };

const PRODUCT_GROUP = buildProductJsonLd({
  '@type': 'ProductGroup',
  offers: { lowPrice: '80.00', highPrice: '100.00', priceCurrency: 'USD' },
  hasVariant: [
    { sku: 'LAMP-S', offers: buildOffer('80.00', { url: `${PRODUCT_URL}?variant=1` }) },
    { sku: 'LAMP-L', offers: buildOffer('100.00', { url: '/products/desk-lamp?variant=12' }) },
  ],
});

function extractOfferPrice(offers: unknown) {
  return extractPrice(buildProductJsonLd({ offers }));
}

test.each([
  ['variants with one price', [buildOffer('80.00'), buildOffer(80)], 'high'],
  ['variants with different prices', [buildOffer('100.00'), buildOffer('80.00')], 'low'],
  ['one in-stock price', [buildOffer('60.00', OUT_OF_STOCK), buildOffer('80.00')], 'high'],
  ['a sold-out offer', buildOffer('80.00', OUT_OF_STOCK), 'low'],
  ['a second market', [buildOffer('80.00'), buildOffer('70.00', { priceCurrency: 'EUR' })], 'high'],
  ['a price range', { lowPrice: '80.00', highPrice: '100.00', priceCurrency: 'USD' }, 'low'],
  ['a range of one price', { lowPrice: '80.00', highPrice: '80.00', priceCurrency: 'USD' }, 'high'],
  ['a range without an end', { lowPrice: '80.00', offerCount: 3, priceCurrency: 'USD' }, 'low'],
  [
    'offers inside a range',
    { lowPrice: '60.00', priceCurrency: 'USD', offers: [{ price: '80.00' }] },
    'high',
  ],
])('reads %s', async (_, offers, confidence) => {
  expect(await extractOfferPrice(offers)).toEqual({
    decimalAmount: '80.00',
    currency: 'USD',
    confidence,
  });
});

test('gives no price for a discontinued product', async () => {
  const offer = buildOffer('80.00', { availability: 'https://schema.org/Discontinued' });

  expect(await extractOfferPrice(offer)).toBeNull();
});

test.each([
  ['a list price', { priceType: 'https://schema.org/ListPrice' }],
  ['a struck-out price', { priceType: 'https://schema.org/StrikethroughPrice' }],
  ['a member price', { validForMemberTier: { name: 'Gold' } }],
  ['a unit price', { referenceQuantity: { value: 100, unitCode: 'MLT' } }],
  ['a delivery charge', { '@type': 'DeliveryChargeSpecification' }],
])('skips %s in a price specification', async (_, properties) => {
  const priceSpecification = [
    { price: '5.00', ...properties },
    { price: '80.00', priceCurrency: 'EUR' },
  ];

  expect(await extractOfferPrice({ priceSpecification })).toMatchObject({
    decimalAmount: '80.00',
    currency: 'EUR',
  });
});

test.each([
  `${PRODUCT_URL}?utm_source=mail&variant=12`,
  'https://shop.example/collections/lighting/products/desk-lamp?variant=12',
  `${PRODUCT_URL}?sku=LAMP-L`,
])('reads the variant that %s selects', async pageUrl => {
  expect(await extractPrice(PRODUCT_GROUP, pageUrl)).toMatchObject({
    decimalAmount: '100.00',
    confidence: 'high',
  });
});

test('has low confidence when the URL selects an unknown variant', async () => {
  expect(await extractPrice(PRODUCT_GROUP, `${PRODUCT_URL}?variant=9`)).toMatchObject({
    confidence: 'low',
  });
});

test('reads variants that refer to their group', async () => {
  const group = { '@type': 'ProductGroup', '@id': '#lamp', name: 'Desk Lamp' };
  const variant = buildProduct({ name: 'Small, brass', isVariantOf: { '@id': '#lamp' } });

  expect(await extractPrice(buildJsonLd([group, variant]) + HEADING)).toMatchObject({
    decimalAmount: '39.00',
  });
});
