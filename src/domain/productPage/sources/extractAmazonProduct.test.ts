import { extractPrice } from '../../../../test/support/productPages';
import { extractProduct } from '../extractProduct';

const AMAZON_URL = 'https://www.amazon.com/dp/B000000001';
const TITLE = '<h1><span id="productTitle"> Desk Lamp </span></h1>';
const SPLIT_PRICE = `<span class="a-price priceToPay"><span class="a-offscreen"> </span>
  <span class="a-price-symbol">$</span><span class="a-price-whole">1,299<span>.</span></span><span class="a-price-fraction">95</span></span>`;

function extractAmazonPrice(content: string, pageUrl = AMAZON_URL) {
  return extractPrice(TITLE + content, pageUrl);
}

test('reads the title, the large image and the featured price', async () => {
  const html = `<img id="landingImage" src="https://img.example/s.jpg" data-old-hires="https://img.example/l.jpg">
    ${TITLE}<div id="corePriceDisplay_desktop_feature_div"><span>-20%</span>${SPLIT_PRICE}</div>`;

  expect(await extractProduct(html, AMAZON_URL)).toEqual({
    title: 'Desk Lamp',
    imageUrl: 'https://img.example/l.jpg',
    price: { decimalAmount: '1299.95', currency: 'USD', confidence: 'high' },
  });
});

test.each([
  ['the mobile layout', `<div id="corePriceDisplay_mobile_feature_div">${SPLIT_PRICE}</div>`],
  ['the older layout', '<span id="priceblock_ourprice">$1,299.95</span>'],
  [
    'a deal',
    `<div id="apex_desktop"><span data-a-strike="true">$1,500.00</span>${SPLIT_PRICE}</div>`,
  ],
])('reads the featured price of %s', async (_, content) => {
  expect(await extractAmazonPrice(content)).toMatchObject({
    decimalAmount: '1299.95',
    confidence: 'high',
  });
});

test.each([
  ['a layout without known containers', '<span class="a-price">$19.00</span>'],
  ['a price range', '<div id="corePrice_desktop"><span>$19.00</span> - <span>$29.00</span></div>'],
  ["other sellers' lowest price", '<div id="olp_feature_div">New (3) from $19.00</div>'],
])('has low confidence in %s', async (_, content) => {
  expect(await extractAmazonPrice(content)).toMatchObject({
    decimalAmount: '19.00',
    confidence: 'low',
  });
});

test.each([
  ['an unavailable item', `<div id="buybox"><div id="outOfStock"></div>${SPLIT_PRICE}</div>`],
  ['a price outside the price containers', `<div id="buybox"></div>${SPLIT_PRICE}`],
])('gives no price for %s', async (_, content) => {
  expect(await extractAmazonPrice(content)).toBeNull();
});

test('takes the currency of a dollar sign from the marketplace', async () => {
  const price = await extractAmazonPrice(
    `<div id="price">${SPLIT_PRICE}</div>`,
    'https://www.amazon.ca/dp/B000000001',
  );

  expect(price?.currency).toBe('CAD');
});

test('gives no price for search results', async () => {
  expect(await extractPrice(`<h1>Lamps</h1>${SPLIT_PRICE}`, 'https://www.amazon.com/s')).toBeNull();
});
