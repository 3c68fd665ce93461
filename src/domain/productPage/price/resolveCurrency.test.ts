import {
  buildMetaTags,
  extractPrice,
  HEADING,
  PRODUCT_URL,
} from '../../../../test/support/productPages';

async function extractCurrency(head: string, priceText: string, pageUrl = PRODUCT_URL) {
  return (await extractPrice(`${head}${HEADING}<p class="price">${priceText}</p>`, pageUrl))
    ?.currency;
}

test.each([
  ['a code after the amount', '', '$39.00 AUD', 'AUD'],
  ['a meta tag', buildMetaTags({ 'og:price:currency': 'NZD' }), '$39', 'NZD'],
  ['a Shopify script', '<script>Shopify.currency = {"active":"CAD"};</script>', '$39', 'CAD'],
  ['an analytics script', '<script>track({"currencyCode":"MXN"})</script>', '$39', 'MXN'],
  ['the region of the language', '<html lang="en-SG">', '$39', 'SGD'],
  ['the language', '<html lang="da">', '39 kr.', 'DKK'],
  ['the Open Graph locale', buildMetaTags({ 'og:locale': 'ja_JP' }), '¥3,900', 'JPY'],
])('resolves an ambiguous symbol from %s', async (_, head, priceText, expectedCurrency) => {
  expect(await extractCurrency(head, priceText)).toBe(expectedCurrency);
});

test.each([
  ['https://example.com.au/p/1', 'AUD'],
  ['https://shop.example/en-ca/p/1', 'CAD'],
  ['https://example.co/p/1', 'USD'],
])('resolves a dollar sign on the en-US page %s as %s', async (pageUrl, expectedCurrency) => {
  expect(await extractCurrency('<html lang="en-US">', '$39', pageUrl)).toBe(expectedCurrency);
});

test.each([
  ['no evidence', '<html lang="en">'],
  ['a currency that the symbol cannot mean', buildMetaTags({ 'og:price:currency': 'EUR' })],
  ['a currency switcher', '<script>list = [{currency: "CAD"}, {currency: "AUD"}]</script>'],
])('does not resolve a dollar sign on a page with %s', async (_, head) => {
  expect(await extractCurrency(head, '$39')).toBeNull();
});
