import fc from 'fast-check';

import { MAX_TITLE_LENGTH } from '../hold/hold';
import { parseSharePayload } from './parseSharePayload';

const LINK = 'https://lumora.example/p/1';

describe('url', () => {
  test.each([
    `Desk Lamp${LINK}`,
    `Look: ${LINK}.`,
    `(${LINK})`,
    `Seen on example.com/uk ${LINK}`,
    `“${LINK}”`,
    `${LINK}。快来看`,
    `${LINK} Get the app: https://app.example/`,
  ])('is the first link in %p', text => {
    expect(parseSharePayload({ text }).url).toBe(LINK);
  });

  test.each([
    `${LINK}_(brass)`,
    `${LINK}?a[]=1&b=50%25|2&c=dGVzdA==`,
    `${LINK}#:~:text=Desk%20Lamp`,
  ])('keeps all of %s', url => {
    expect(parseSharePayload({ text: `Desk Lamp ${url}` }).url).toBe(url);
  });

  test.each(['www.example.com/', 'example.com/p/1'])('gets a scheme for %s', link => {
    expect(parseSharePayload({ text: `Lamp ${link}` }).url).toBe(`https://${link}`);
  });

  test('comes from the url field before the text', () => {
    expect(parseSharePayload({ text: 'https://app.example/', url: LINK }).url).toBe(LINK);
  });

  test.each(['javascript:alert(1)', 'file:///lamp.html', 'shop://p/1'])('is never %s', url => {
    expect(parseSharePayload({ text: url, url }).url).toBeNull();
  });
});

describe('title', () => {
  test.each([
    `Desk Lamp,${LINK}`,
    `${LINK}\r\nDesk Lamp`,
    `"Desk Lamp"\n${LINK}`,
    `Limited-time deal: Desk Lamp ${LINK}`,
    `I just found this on AliExpress:\n€8,50 | Desk Lamp\n${LINK}`,
    `Schau dir das auf eBay an: Desk Lamp ${LINK}`,
    `Check out Desk Lamp ${LINK} #eBay via @eBay`,
    `Take a look at this Desk Lamp on Flipkart ${LINK}`,
    `Check out Desk Lamp for RM39.00. Get it on Shopee now! ${LINK}`,
    `Check out Desk Lamp at 30% off! ${LINK}`,
    `Great deal!\nProduct Name: Desk Lamp\n${LINK}`,
    `【淘宝】${LINK} MF1234 「Desk Lamp」`,
  ])('is the product name in %p', text => {
    expect(parseSharePayload({ text }).title).toBe('Desk Lamp');
  });

  test.each([
    'Lamp for Kids (2 Pack) - Blue',
    '$50 Gift Card',
    'The $100 Startup',
    'Gift Card $100 - Email Delivery',
    'The best lamps under $50',
    'PlayStation 5 499,99 €',
    'Lamp on Tripod',
    '.5 mm Pencil',
    'Serum 1.7fl.oz/50ml',
    'Men’s Check Shirt',
    'ランプ（白）',
    '<b>Lamp</b> &amp; {{shade}}',
  ])('keeps %p as it is', title => {
    expect(parseSharePayload({ text: `${title} ${LINK}` }).title).toBe(title);
  });

  test.each([
    'Desk Lamp $39.99',
    'Desk Lamp, £39',
    'Desk Lamp 39,99 €',
    'Desk Lamp ￥３，９００',
    'Desk Lamp¥299',
    'Desk Lamp 3,900円（税込）',
    'Desk Lamp à 1 299 €',
    'Desk Lamp for just $39!',
    'Desk Lamp $19.99 - $29.99',
    'Desk Lamp was $59 now $39',
    'Desk Lamp $39 (was $59)',
    'Desk Lamp $39 + Free Shipping',
    '$39 · Desk Lamp',
    'Only $39 | Desk Lamp',
    'Price: $39.99\nDesk Lamp',
  ])('has no price for %p', text => {
    expect(parseSharePayload({ text: `${text} ${LINK}` }).title).toBe('Desk Lamp');
  });

  test.each([
    'Check out this product I found on Light House! Desk Lamp',
    'Hey! Check this out on Lighthouse: Desk Lamp',
    'Thought you might like this: Desk Lamp',
    'Desk Lamp $39 at The Light House',
    'Desk Lamp. Lighthouse.com',
  ])('has no phrase of the linked shop for %p', text => {
    expect(parseSharePayload({ text, url: 'https://lighthouse.example/p' }).title).toBe(
      'Desk Lamp',
    );
  });

  test('is the subject without the shop when the text is only a link', () => {
    expect(parseSharePayload({ text: LINK, subject: 'Desk Lamp | Lumora' }).title).toBe(
      'Desk Lamp',
    );
  });

  test.each(['', 'Check this out!', 'Look at this! 😍', 'Check out this item on Temu!'])(
    'is null for %p',
    phrase => {
      expect(parseSharePayload({ text: `${phrase} ${LINK}` }).title).toBeNull();
    },
  );

  test('is the whole text when there is no link', () => {
    expect(parseSharePayload({ text: ' Check out\nthat lamp for $39 ' }).title).toBe(
      'Check out that lamp for $39',
    );
  });

  test('is cut without splitting an emoji', () => {
    const prefix = 'a'.repeat(MAX_TITLE_LENGTH - 4);

    expect(parseSharePayload({ text: `${prefix}👩‍👩‍👧` }).title).toBe(`${prefix}…`);
  });
});

test.each([
  ['£39.00', 'GBP'],
  ['$39.00', null],
])('gives the price %s the currency %p', (priceText, currency) => {
  expect(parseSharePayload({ text: `Desk Lamp for ${priceText} ${LINK}` }).price).toEqual({
    decimalAmount: '39.00',
    currency,
  });
});

test('returns nulls for an empty payload', () => {
  expect(parseSharePayload({})).toEqual({ url: null, title: null, price: null });
});

test('reads the start of a text of several megabytes', () => {
  const text = `Desk Lamp ${LINK}\n${'1, '.repeat(2_000_000)}`;

  expect(parseSharePayload({ text })).toEqual({ url: LINK, title: 'Desk Lamp', price: null });
});

test('finds the link and limits the title for any surrounding text', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(anyText, anyText, (prefix, suffix) => {
      const { url, title } = parseSharePayload({ text: `${prefix} ${LINK} ${suffix}` });

      expect(url).toBe(LINK);
      expect(title?.length ?? 0).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
    }),
    { seed: 1 },
  );
});
