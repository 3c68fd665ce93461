import {
  buildProductJsonLd,
  extractPrice,
  HEADING,
  PRODUCT_URL,
} from '../../../../test/support/productPages';
import { extractProduct } from '../extractProduct';

const VARIATIONS = JSON.stringify([
  { attributes: { attribute_pa_size: 'small' }, display_price: 39, is_in_stock: true },
  { attributes: { attribute_pa_size: 'medium' }, display_price: 49, is_in_stock: false },
  { attributes: { attribute_pa_size: 'large' }, display_price: 59.5, image: { src: '/large.jpg' } },
]).replaceAll('"', '&quot;');

const PAGE = `${HEADING}
  <p class="price"><bdi><span>£</span>39.00</bdi> &ndash; <bdi><span>£</span>59.50</bdi></p>
  <form class="variations_form cart" data-product_variations="${VARIATIONS}"></form>
  ${buildProductJsonLd({ offers: { lowPrice: '39.00', highPrice: '59.50', priceCurrency: 'GBP' } })}`;

test('reads the price and image of the variation in the URL', async () => {
  expect(await extractProduct(PAGE, `${PRODUCT_URL}?attribute_pa_size=large`)).toEqual({
    title: 'Desk Lamp',
    imageUrl: 'https://shop.example/large.jpg',
    price: { decimalAmount: '59.5', currency: 'GBP', confidence: 'high' },
  });
});

test.each([
  ['no variation', '', '39.00'],
  ['a sold-out variation', '?attribute_pa_size=medium', '49'],
])('has low confidence when the URL selects %s', async (_, query, decimalAmount) => {
  expect(await extractPrice(PAGE, PRODUCT_URL + query)).toMatchObject({
    decimalAmount,
    confidence: 'low',
  });
});
