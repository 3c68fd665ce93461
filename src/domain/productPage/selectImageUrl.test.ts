import {
  buildMetaTags,
  buildProductJsonLd,
  HEADING,
  PRODUCT_URL,
} from '../../../test/support/productPages';
import { extractProduct } from './extractProduct';

const EXPECTED_URL = 'https://shop.example/lamp.jpg';
const PREVIEW_TAG = buildMetaTags({ 'og:image': '/lamp.jpg' });

async function extractImageUrl(html: string) {
  return (await extractProduct(html, PRODUCT_URL)).imageUrl;
}

test.each([
  ['a list of hrefs', buildProductJsonLd({ image: ['//shop.example/lamp.jpg', '/b.jpg'] })],
  [
    'an image object',
    buildProductJsonLd({ image: { '@type': 'ImageObject', url: '../lamp.jpg' } }),
  ],
  ['an href under a base URL', `<base href="/">${buildProductJsonLd({ image: 'lamp.jpg' })}`],
  ['the preview tag', PREVIEW_TAG],
  [
    'an image that the title describes',
    `<img src="/b.jpg" alt="Sale">${HEADING}<img src="/lamp.jpg" alt="Desk lamp">`,
  ],
  [
    'a lazily loaded image',
    `${HEADING}<img src="/blank.gif" data-src="/lamp.jpg" alt="Desk Lamp">`,
  ],
  ['a source set', `${HEADING}<img srcset="/lamp.jpg 1x, /b.jpg 2x" alt="Desk Lamp">`],
])('resolves the image from %s', async (_, html) => {
  expect(await extractImageUrl(html)).toBe(EXPECTED_URL);
});

test('prefers the product image to a preview image that may stand for the whole site', async () => {
  const html =
    buildMetaTags({ 'og:image': '/site.jpg' }) + buildProductJsonLd({ image: '/lamp.jpg' });

  expect(await extractImageUrl(html)).toBe(EXPECTED_URL);
});

test('prefers the preview image of a declared product page', async () => {
  const tags = buildMetaTags({ 'og:type': 'product' }) + PREVIEW_TAG;

  expect(await extractImageUrl(tags + buildProductJsonLd({ image: '/small.jpg' }))).toBe(
    EXPECTED_URL,
  );
});

test.each([
  'data:image/png;base64,AAAA',
  'file:///lamp.jpg',
  'https://',
  'https:files/lamp.jpg',
  '/lamp.svg',
  '/logo.png',
  '/woocommerce-placeholder.png',
])('skips the href %s', async image => {
  expect(await extractImageUrl(buildProductJsonLd({ image }) + PREVIEW_TAG)).toBe(EXPECTED_URL);
});
