import {
  buildJsonLd,
  buildMetaTags,
  buildProductJsonLd,
  extractAmount,
  HEADING,
} from '../../../../test/support/productPages';

const PRICE_TAG = '<p class="price">$39.00</p>';
const CART_BUTTON = '<button>Add to cart</button>';
const ARTICLE_TAG = buildMetaTags({ 'og:type': 'article' });
const PRICE_RANGE = { lowPrice: '9.00', highPrice: '99.00', priceCurrency: 'USD' };

function extractAmountAt(path: string, content: string) {
  return extractAmount(HEADING + content, `https://shop.example${path}`);
}

test.each([
  ['a declared article', '/a', buildJsonLd({ '@type': 'NewsArticle' }) + PRICE_TAG],
  ['a review with product data', '/blog/lamp', buildProductJsonLd()],
  ['a possible article without a cart button', '/a', ARTICLE_TAG + PRICE_TAG],
  ['a declared listing', '/a', buildJsonLd({ '@type': 'CollectionPage' }) + PRICE_TAG],
  ['a collection path', '/collections/lamps', PRICE_TAG + CART_BUTTON],
  [
    'a category described as a product',
    '/category/lamps',
    buildProductJsonLd({ offers: PRICE_RANGE }),
  ],
  ['a page with a sort menu', '/a', `<label>Sort by</label>${PRICE_TAG}`],
  ['a page with a result count', '/a', `<p>24 products</p>${PRICE_TAG}`],
  ['a grid of cards', '/a', `<ul>${`<li><h3>Lamp</h3>${PRICE_TAG}</li>`.repeat(3)}</ul>`],
  ['a teaser that links to another page', '/a', `<a href="/shelf">${PRICE_TAG}</a>`],
  ['a price far from the heading', '/a', '<p>Text</p>'.repeat(60) + PRICE_TAG + CART_BUTTON],
  ['an amount that is not styled as a price', '/a', '<p>We raised $39.00</p>'],
  [
    'a sold-out product whose offer has no price',
    '/p/1',
    buildProductJsonLd({ offers: { availability: 'OutOfStock' } }) + PRICE_TAG,
  ],
])('gives no price for %s', async (_, path, content) => {
  expect(await extractAmountAt(path, content)).toBeNull();
});

test.each([
  ['a price element', '/a', PRICE_TAG],
  ['an amount directly below the heading', '/a', '<p>$39.00</p>'],
  ['a labelled cart button', '/a', `${ARTICLE_TAG}<p>From $39.00</p>${CART_BUTTON}`],
  ['a cart button in another language', '/a', '<p>Hinta $39.00</p><a class="addToCart">Osta</a>'],
  ['a product under a category path', '/category/lamps/1', buildProductJsonLd()],
  [
    'a product that a plugin also marks as an article',
    '/a',
    buildJsonLd({ '@type': 'Article' }) + buildProductJsonLd() + CART_BUTTON,
  ],
  ['a sort menu for reviews', '/a', `${PRICE_TAG}<label>Sort by</label>`],
])('gives the price of a page with %s', async (_, path, content) => {
  expect(await extractAmountAt(path, content)).toBe('39.00');
});
