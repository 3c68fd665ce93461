import { buildMetaTags, buildProductJsonLd, PRODUCT_URL } from '../../../test/support/productPages';
import { extractProduct } from './extractProduct';

test.each([
  '<title>Just a moment...</title>',
  '<title>Attention Required! | Cloudflare</title>',
  '<title>Page not found – Example</title>',
  '<title>Lighting</title><h1>Robot or human?</h1>',
  '<title>Un instant</title><form id="challenge-form"></form>',
  '<title>Lighting</title><form action="/errors/validateCaptcha"></form>',
])('extracts nothing from %s', async html => {
  const product = await extractProduct(html + buildMetaTags({ 'og:image': '/a.jpg' }), PRODUCT_URL);

  expect(product).toEqual({ title: null, imageUrl: null, price: null });
});

test('reads a product whose name resembles a challenge', async () => {
  const html = `<title>Access Denied</title>${buildProductJsonLd({ name: 'Access Denied' })}`;

  expect((await extractProduct(html, PRODUCT_URL)).title).toBe('Access Denied');
});
