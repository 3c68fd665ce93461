import fc from 'fast-check';
import { buildData } from '../../../test/support/builders';
import { buildDraft } from '../../../test/support/drafts';
import { applyExtractedProduct, applyPastedText, applySharedText } from './autofill';
import { applyUserValues } from './changeDraft';

const LAMP_URL = 'https://lights.example/lamp';
const CHAIR_URL = 'https://garden.example/chair';

function applyProduct(draft, price, title = 'Page title') {
  const fullPrice = price && { currency: 'USD', confidence: 'high', ...price };
  return applyExtractedProduct(draft, { title, imageUrl: null, price: fullPrice }, 'en-US');
}

function pasteText(draft, field, text) {
  return applyPastedText(draft, { field, text }, buildData().settings, 'en-US');
}

function shareText(text, currency = 'USD') {
  return applySharedText(buildDraft({ currency }), { text }, 'en-US');
}

describe('a shared price', () => {
  test.each(['The $100 Startup', 'PlayStation 5 499,99 €'])('is uncertain in the name %p', name => {
    expect(shareText(`${name} ${LAMP_URL}`).priceSource).toBe('uncertain');
  });

  test.each([
    ['$39.00', 'CAD', 'CAD', 'share'],
    ['399 kr', 'NOK', 'NOK', 'share'],
    ['¥3900', 'CNY', 'CNY', 'share'],
    ['39,00 €', 'USD', 'EUR', 'share'],
    ['$39.00', 'EUR', 'USD', 'uncertain'],
    ['399 kr', 'USD', 'SEK', 'uncertain'],
    ['¥3900', 'USD', 'JPY', 'uncertain'],
  ])('%s in a %s form is in %s with source %s', (price, formCurrency, currency, priceSource) => {
    const draft = shareText(`Desk lamp ${price} ${LAMP_URL}`, formCurrency);

    expect(draft).toMatchObject({ currency, priceSource });
  });

  test.each([
    ['high', '35.00'],
    ['low', '39.00'],
  ])('of 39.00 and a page price of 35.00 with %s confidence give %s', (confidence, priceText) => {
    const draft = shareText(`Desk lamp $39.00 ${LAMP_URL}`);

    expect(applyProduct(draft, { decimalAmount: '35', confidence }).priceText).toBe(priceText);
  });
});

describe('an extracted product', () => {
  test.each([
    ['34.992001', 'USD', '34.99'],
    ['34.995', 'EUR', '35.00'],
    ['3900.00', 'JPY', '3900'],
    ['1.255', 'BHD', '1.255'],
  ])('priced %s %s sets that currency and the text %s', (decimalAmount, currency, priceText) => {
    const draft = applyProduct(buildDraft(), { decimalAmount, currency });

    expect(draft).toMatchObject({ priceText, currency, priceSource: 'page' });
  });

  test.each([{ confidence: 'low' }, { currency: null }])('with %j is uncertain', price => {
    const draft = applyProduct(buildDraft(), { decimalAmount: '39', ...price });

    expect(draft).toMatchObject({ priceText: '39.00', currency: 'USD', priceSource: 'uncertain' });
  });

  test.each(['0.001', '10000000'])('priced %s, out of range, sets no price', decimalAmount => {
    expect(applyProduct(buildDraft(), { decimalAmount }).priceText).toBe('');
  });

  test('sets no amount that is in another currency than the selected one', () => {
    const draft = applyUserValues(buildDraft(), { currency: 'GBP' });

    expect(applyProduct(draft, { decimalAmount: '39' }).priceText).toBe('');
  });

  test('without a price does not replace a shared title', () => {
    expect(applyProduct(shareText(`Desk lamp ${LAMP_URL}`), null, 'Log in').title).toBe(
      'Desk lamp',
    );
  });

  test('has its title cut to the limit without splitting an emoji', () => {
    expect(applyProduct(buildDraft(), null, '💡'.repeat(100)).title).toBe(`${'💡'.repeat(59)}…`);
  });

  test('never overwrites a value that the user has set', () => {
    const userValues = fc.record(
      { title: fc.string(), priceText: fc.string(), currency: fc.constantFrom('USD', 'JPY') },
      { requiredKeys: [] },
    );
    const property = fc.property(userValues, fc.constantFrom('USD', 'EUR'), (values, currency) => {
      const draft = applyUserValues(buildDraft(), values);

      expect(applyProduct(draft, { decimalAmount: '39', currency })).toMatchObject(values);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('a pasted link', () => {
  const filledDraft = {
    ...applyProduct(buildDraft(), { decimalAmount: '39', currency: 'EUR' }),
    urlText: LAMP_URL,
    autofillUrl: LAMP_URL,
    imagePath: 'lamp.jpg',
  };

  test.each(['title', 'urlText'])('in the empty %s field is split like a share', field => {
    const draft = pasteText(buildDraft(), field, `Desk lamp ${LAMP_URL}`);

    expect(draft).toMatchObject({ title: 'Desk lamp', urlText: LAMP_URL });
  });

  test('stays text in a title that the user has started', () => {
    const draft = pasteText(buildDraft({ title: 'See ' }), 'title', `See ${LAMP_URL}`);

    expect(draft).toMatchObject({ title: `See ${LAMP_URL}`, urlText: '' });
  });

  test('removes the title, price, currency and image of the previous page', () => {
    expect(pasteText(filledDraft, 'urlText', CHAIR_URL)).toEqual(
      buildDraft({ urlText: CHAIR_URL }),
    );
  });

  test('removes the values that were shared with a previous link that was never read', () => {
    const draft = pasteText(shareText(`Desk lamp $39.00 ${LAMP_URL}`), 'urlText', CHAIR_URL);

    expect(draft).toEqual(buildDraft({ urlText: CHAIR_URL }));
  });

  test('keeps the currency in which the user typed a price', () => {
    const draft = pasteText(
      applyUserValues(filledDraft, { priceText: '30' }),
      'urlText',
      CHAIR_URL,
    );

    expect(draft).toMatchObject({ priceText: '30', currency: 'EUR' });
  });

  test('keeps a title that was shared without a link', () => {
    expect(pasteText(shareText('Green chair'), 'urlText', CHAIR_URL).title).toBe('Green chair');
  });

  test('keeps the values of its own page', () => {
    expect(pasteText({ ...filledDraft, urlText: '' }, 'urlText', LAMP_URL)).toEqual(filledDraft);
  });

  test('fills a field that the user had typed in and emptied', () => {
    const draft = applyUserValues(buildDraft(), { title: '' });

    expect(pasteText(draft, 'title', `Desk lamp ${LAMP_URL}`).title).toBe('Desk lamp');
  });
});
