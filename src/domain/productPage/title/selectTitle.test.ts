import {
  buildMetaTags,
  buildProductJsonLd,
  HEADING,
  PRODUCT_URL,
} from '../../../../test/support/productPages';
import { extractProduct } from '../extractProduct';

async function extractTitle(html: string) {
  return (await extractProduct(html, PRODUCT_URL)).title;
}

test.each([
  ['the product name', `<title>Buy a Desk Lamp today</title>${buildProductJsonLd()}`],
  ['the heading that the page title contains', `<title>Buy a Desk Lamp today</title>${HEADING}`],
  ['a heading without its badge', '<title>Desk Lamp</title><h1><i>New</i> Desk Lamp</h1>'],
  ['the heading beside the price', `<title>Light for all</title>${HEADING}<p>$39</p>`],
  ['the Open Graph title', `<title>Lighting</title>${buildMetaTags({ 'og:title': 'Desk Lamp' })}`],
  ['the page title without the shop', '<title>\n  Desk Lamp | Example\n</title><h1>Example</h1>'],
  ['the page title, not that of an icon', '<svg><title>Cart</title></svg><title>Desk Lamp</title>'],
])('takes %s', async (_, html) => {
  expect(await extractTitle(html)).toBe('Desk Lamp');
});

test.each([
  ['Salt &amp;amp; Pepper&#8217;s Mill', 'Salt & Pepper’s Mill'],
  ['Desk Lamp<br>Brass', 'Desk Lamp Brass'],
  ['Cable <2 m> 🔌', 'Cable <2 m> 🔌'],
])('converts the product name %p to %p', async (name, expectedTitle) => {
  expect(await extractTitle(buildProductJsonLd({ name }))).toBe(expectedTitle);
});

test('gives no title for a page that states only the name of the shop', async () => {
  expect(await extractTitle('<title>shop.example</title>')).toBeNull();
});
