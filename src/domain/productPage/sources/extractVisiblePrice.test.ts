import { extractAmount, extractPrice, HEADING } from '../../../../test/support/productPages';

test('reads the price below the heading with low confidence', async () => {
  const html = `<header>Basket: £12.00</header>${HEADING}<p>£39.95</p>`;

  expect(await extractPrice(html)).toEqual({
    decimalAmount: '39.95',
    currency: 'GBP',
    confidence: 'low',
  });
});

test('reads the price directly above the heading', async () => {
  expect(await extractAmount(`<p>Gifts from £10.00</p><p>£39.95</p>${HEADING}`)).toBe('39.95');
});

test.each([
  ['a symbol in its own block', '<div>$</div><div>39.95</div>'],
  ['a superscript fraction', '<p>$39<sup>95</sup></p>'],
  ['a fraction with its separator', '<p>$<b>39</b> <small>.95</small></p>'],
  ['a fraction in its own block', '<div>$39</div><div class="cents">95</div>'],
  ['a fraction after the euro sign', '<p>39<sup>€95</sup></p>'],
  ['comments between its parts', '<p>$<!-- -->39<!-- -->.95</p>'],
  ['character references', '<p>39,95&nbsp;&euro;</p>'],
  ['no symbol', '<p class="product-price">39,95</p>'],
  ['a review count after it', '<p><b>$39.95</b> <a>120</a></p>'],
])('reads a price with %s', async (_, content) => {
  expect(await extractAmount(HEADING + content)).toBe('39.95');
});

test.each([
  ['a deleted price', '<del><bdi>$59.00</bdi></del>'],
  ['a price struck out by style', '<p style="text-decoration: line-through">$59.00</p>'],
  ['a price struck out by class', '<p class="text-sm line-through">$59.00</p>'],
  ['a price with the class of a former price', '<p class="oldPrice">$59.00</p>'],
  ['a price labelled as former', '<dl><dt>List price:</dt><dd>$59.00</dd></dl>'],
  ['a saving', '<p>Save $20.00</p>'],
  ['a negative amount', '<p>-$20.00</p>'],
  ['a coupon', '<p>$5 off</p>'],
  ['a labelled shipping charge', '<p>$4.99 shipping</p>'],
  ['a charge with the class of shipping', '<p class="delivery-price">$4.99</p>'],
  ['an order threshold', '<p>Free shipping over $50</p>'],
  ['an installment', '<p>4 payments of $9.99</p>'],
  ['a monthly rate', '<p>$3.33/mo</p>'],
  ['a unit price', '<p>$7.99 / 100 ml</p>'],
  ['zero', '<p class="price">$0.00</p>'],
  ['a hidden price', '<p class="price" style="display:none">$59.00</p>'],
  ['the price of a recommendation', '<div class="recommendations"><p class="price">$9</p></div>'],
  ['an amount in a sentence', '<p>A reviewer wrote that it looks like a $300 designer lamp.</p>'],
])('skips %s', async (_, content) => {
  expect(await extractAmount(`${HEADING}${content}<p>$39.95</p>`)).toBe('39.95');
});

test.each([
  ['by class', '<p class="price">$59.00</p><p class="price price--sale">$39.95</p>'],
  ['by following a higher one on its line', '<p><b>$59.00</b> <b>$39.95</b></p>'],
  [
    'by a struck-out price that is repeated',
    '<p class="price"><del>59 €</del> <i>Preis war: 59 €</i> <ins>39,95 €</ins></p>',
  ],
  ['by label', '<p>Regular price $59.00</p><p>Sale price $39.95</p>'],
])('prefers a sale price that is marked %s', async (_, content) => {
  expect(await extractAmount(HEADING + content)).toBe('39.95');
});

test('reads a regular price that has no sale price beside it', async () => {
  expect(
    await extractAmount(`${HEADING}<p class="price-item--regular">Regular price $39.95</p>`),
  ).toBe('39.95');
});

test('gives no price for an item that is unavailable and has no cart button', async () => {
  expect(await extractPrice(`${HEADING}<p>$39.95</p><p>Currently unavailable</p>`)).toBeNull();
});

test('prefers the price that includes tax', async () => {
  expect(await extractAmount(`${HEADING}<p>£30.00 ex VAT</p><p>£36.00 inc. VAT</p>`)).toBe('36.00');
});

test.each([
  ['a list of related products', '<h2>You may also like</h2>'],
  ['a notice that the item is unavailable', '<p>This item is no longer available.</p>'],
])('ignores a price below %s', async (_, content) => {
  expect(await extractPrice(`${HEADING}${content}<p class="price">$12.00</p>`)).toBeNull();
});

test.each([
  ['a second h1', '<h1>Desk Lamp</h1>'],
  ['an h2', '<h2>Desk Lamp</h2>'],
  ['an ordinary element', '<div>Desk Lamp</div>'],
])('finds the main heading in %s', async (_, heading) => {
  const html = `<title>Desk Lamp</title><h1>Newsletter</h1><p>$10</p>${heading}<p>$39.95</p>`;

  expect(await extractAmount(html)).toBe('39.95');
});
