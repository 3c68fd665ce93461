import {
  buildMetaTags,
  buildOffer,
  buildProductJsonLd,
  extractPrice,
  PRODUCT_URL,
} from '../../../../test/support/productPages';

const ANALYTICS_SCRIPT = `<script>
  window.ShopifyAnalytics.meta.currency = 'USD';
  var meta = {"product":{"id":7,"variants":[{"id":1,"price":3900},{"id":2,"price":5900}]},"page":{}};
</script>`;

test('reads the variant in the URL when the theme describes only the default one', async () => {
  const price = await extractPrice(
    ANALYTICS_SCRIPT + buildProductJsonLd(),
    `${PRODUCT_URL}?variant=2`,
  );

  expect(price).toEqual({ decimalAmount: '59.00', currency: 'USD', confidence: 'high' });
});

test.each([
  ['meta tags', buildMetaTags({ 'og:price:amount': '39.00' })],
  ['JSON-LD', buildProductJsonLd()],
])('has low confidence when %s state only one of several variant prices', async (_, html) => {
  expect(await extractPrice(ANALYTICS_SCRIPT + html)).toMatchObject({
    decimalAmount: '39.00',
    confidence: 'low',
  });
});

test('ranks below JSON-LD that states the stock of every variant', async () => {
  const offers = [buildOffer('39.00', { availability: 'OutOfStock' }), buildOffer('59.00')];

  expect(await extractPrice(ANALYTICS_SCRIPT + buildProductJsonLd({ offers }))).toMatchObject({
    decimalAmount: '59.00',
    confidence: 'high',
  });
});
