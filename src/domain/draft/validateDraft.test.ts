import fc from 'fast-check';
import { buildHold, buildHoldInput } from '../../../test/support/builders';
import { buildDraft } from '../../../test/support/drafts';
import { createEditDraft } from './createDraft';
import { validateDraft } from './validateDraft';

function validateValues(values) {
  return validateDraft(buildDraft({ title: 'Desk lamp', priceText: '39', ...values }), 'en-US');
}

test('normalizes whitespace and price notation', () => {
  const values = { title: ' Desk\n lamp ', priceText: ' $39,00', urlText: ' ', note: '\n' };

  expect(validateValues(values)).toEqual({ ok: true, value: buildHoldInput() });
});

test('completes a link that was typed without its scheme', () => {
  expect(validateValues({ urlText: 'shop.example/a' }).value.url).toBe('https://shop.example/a');
});

test('accepts a title and a note at their limits', () => {
  expect(validateValues({ title: 'a'.repeat(120), note: 'a'.repeat(500) }).ok).toBe(true);
});

test.each([
  [{ title: 'empty' }, { title: '  ' }],
  [{ title: 'tooLong' }, { title: 'a'.repeat(121) }],
  [{ price: 'zero' }, { priceText: '0' }],
  [{ price: 'currencyMismatch' }, { priceText: '1.299,00 €' }],
  [{ url: 'invalid' }, { urlText: 'javascript:void(0)' }],
  [{ url: 'tooLong' }, { urlText: `https://shop.example/${'a'.repeat(5000)}` }],
  [{ note: 'tooLong' }, { note: 'a'.repeat(501) }],
  [
    { title: 'empty', price: 'empty', url: 'invalid' },
    { title: '', priceText: '', urlText: 'desk lamp' },
  ],
])('reports %j', (expectedErrors, values) => {
  expect(validateValues(values)).toEqual({ ok: false, error: expectedErrors });
});

test('opening Edit and saving never changes an amount, even after a change of locale', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP', 'ar-EG');
  const money = fc.record({
    price: fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 999_999_999 })),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'BHD', 'IDR'),
  });
  const property = fc.property(money, locale, locale, (values, openingLocale, savingLocale) => {
    const draft = createEditDraft(buildHold(values), openingLocale);

    expect(validateDraft(draft, savingLocale)).toEqual({ ok: true, value: buildHoldInput(values) });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
