import { extractAmount, HEADING, PRODUCT_URL } from '../../../../test/support/productPages';
import { extractProduct } from '../extractProduct';

function buildOfferItem(priceText: string) {
  return `<div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
    <meta itemprop="priceCurrency" content="EUR"><span itemprop="price">${priceText}</span></div>`;
}

function buildProductItem(content: string) {
  return `<div itemscope itemtype="https://schema.org/Product">${content}</div>`;
}

const LAMP_NAME = '<b itemprop="name">Desk Lamp</b>';
const RELATED_ITEM = buildProductItem(`<b itemprop="name">Oak Shelf</b>${buildOfferItem('12')}`);

test('reads the name, image and offer of an item', async () => {
  const html = buildProductItem(
    `${LAMP_NAME}<img itemprop="image" src="/lamp.jpg">${buildOfferItem('1.299,00')}`,
  );

  expect(await extractProduct(html, PRODUCT_URL)).toEqual({
    title: 'Desk Lamp',
    imageUrl: 'https://shop.example/lamp.jpg',
    price: { decimalAmount: '1299.00', currency: 'EUR', confidence: 'high' },
  });
});

test('prefers the content attribute to the text', async () => {
  expect(
    await extractAmount(buildProductItem('<span itemprop="price" content="39.50">about 40</span>')),
  ).toBe('39.50');
});

test('reads a fraction that is set as a superscript', async () => {
  expect(await extractAmount(buildProductItem(buildOfferItem('39<sup>95</sup>')))).toBe('39.95');
});

test('takes the item around the heading, not a related item nested in it', async () => {
  expect(await extractAmount(buildProductItem(RELATED_ITEM + HEADING + buildOfferItem('39')))).toBe(
    '39',
  );
});

test('takes the item that the heading names', async () => {
  const html = HEADING + RELATED_ITEM + buildProductItem(LAMP_NAME + buildOfferItem('39'));

  expect(await extractAmount(html)).toBe('39');
});

test('ignores a related item on a page whose main product has no item', async () => {
  expect(await extractAmount(HEADING + RELATED_ITEM)).toBeNull();
});

test('reads a sole offer that lies outside its product', async () => {
  expect(await extractAmount(buildProductItem(HEADING) + buildOfferItem('39'))).toBe('39');
});
