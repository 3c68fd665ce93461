import { parsePriceInput } from './parsePriceInput';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP', 'ar-EG'];

function expectInEveryLocale(text, currency, expectedResult) {
  const results = LOCALES.map(locale => ({ locale, ...parsePriceInput(text, currency, locale) }));
  expect(results).toEqual(LOCALES.map(locale => ({ locale, ...expectedResult })));
}

test.each([
  ['39', 'USD', 3900],
  ['14.99', 'USD', 1499],
  ['14,99', 'USD', 1499],
  ['14.9', 'USD', 1490],
  ['14.', 'USD', 1400],
  ['0.01', 'USD', 1],
  ['007', 'USD', 700],
  ['3900', 'JPY', 3900],
  ['3900.00', 'JPY', 3900],
  ['150000', 'IDR', 150_000],
  ['89900', 'COP', 89_900],
  ['25000000', 'VND', 25_000_000],
  ['9,999,999.99', 'USD', 999_999_999],
  ['999.999.999', 'VND', 999_999_999],
])('reads typed %s in %s as %i', (text, currency, amountMinor) => {
  expectInEveryLocale(text, currency, { ok: true, amountMinor });
});

test.each([
  ['$1,299.00', 'USD', 129_900],
  ['1.299,00 €', 'EUR', 129_900],
  ['1 299,00', 'EUR', 129_900],
  ['1\u202f299,00\u00a0€', 'EUR', 129_900],
  ["1'299.00", 'CHF', 129_900],
  ['CHF 1’299.–', 'CHF', 129_900],
  ['1,29,999.00', 'INR', 12_999_900],
  ['１２９９．００', 'USD', 129_900],
  ['￥３，９００', 'JPY', 3900],
  ['١٬٢٩٩٫٥٠', 'EGP', 129_950],
  ['۱۴٫۹۹', 'USD', 1499],
  ['\u200e 39.00\n', 'USD', 3900],
  ['US $39.00', 'USD', 3900],
  ['$39.00 usd', 'USD', 3900],
  ['$39', 'CAD', 3900],
  ['14,- €', 'EUR', 1400],
  ['499:-', 'SEK', 49_900],
  ['Fr. 49.—', 'CHF', 4900],
  ['Rs. 499/-', 'INR', 49_900],
  ['kr 1.299,-', 'NOK', 129_900],
  ['35€99', 'EUR', 3599],
  ['AUD $129.00', 'AUD', 12_900],
  ['49,95 € EUR', 'EUR', 4995],
  ['49,99 €*', 'EUR', 4999],
  ['3,900円（税込）', 'JPY', 3900],
  ['299.000 VNĐ', 'VND', 299_000],
  ['Mex$ 499', 'MXN', 49_900],
])('reads pasted %j in %s as %i', (text, currency, amountMinor) => {
  expectInEveryLocale(text, currency, { ok: true, amountMinor });
});

test.each([
  ['.99', 'USD', 99],
  [',5', 'EUR', 50],
  ['$.99', 'USD', 99],
  ['USD .99', 'USD', 99],
  ['€,99', 'EUR', 99],
  ['£.50', 'GBP', 50],
  ['Rs.99', 'INR', 9900],
  ['Rs. 99', 'INR', 9900],
  ['S/.99', 'PEN', 9900],
  ['kr.99', 'DKK', 9900],
])('reads the leading separator of %s in %s as %i', (text, currency, amountMinor) => {
  expectInEveryLocale(text, currency, { ok: true, amountMinor });
});

describe('one separator before exactly three digits', () => {
  test.each(['1.255', '1,255'])('is decimal in a three-decimal currency: %s', text => {
    expectInEveryLocale(text, 'BHD', { ok: true, amountMinor: 1255 });
  });

  test.each(['3.900', '3,900'])('groups in a currency without decimals: %s', text => {
    expectInEveryLocale(text, 'JPY', { ok: true, amountMinor: 3900 });
  });

  test.each([
    ['1,299', 'en-US'],
    ['1.299', 'de-DE'],
    ['1.299', 'de-AT'],
    ['1.299', 'es-ES'],
  ])('groups when it is the group separator: %s in %s', (text, locale) => {
    expect(parsePriceInput(text, 'EUR', locale)).toEqual({ ok: true, amountMinor: 129_900 });
  });

  test.each([
    ['1.299', 'en-US'],
    ['1.000', 'en-US'],
    ['1,299', 'de-DE'],
    ['1.299', 'fr-FR'],
    ['1,299', 'fr-FR'],
  ])('is ambiguous otherwise: %s in %s', (text, locale) => {
    expect(parsePriceInput(text, 'EUR', locale)).toEqual({
      ok: false,
      error: 'ambiguousSeparator',
    });
  });
});

test.each([
  ['', 'USD', 'empty'],
  [' \u200b', 'USD', 'empty'],
  ['0', 'USD', 'zero'],
  ['$0.00', 'USD', 'zero'],
  ['-5', 'USD', 'negative'],
  ['−$5.00', 'USD', 'negative'],
  ['1e5', 'USD', 'invalidFormat'],
  ['12abc', 'USD', 'invalidFormat'],
  ['5k', 'USD', 'invalidFormat'],
  ['1.2.3', 'USD', 'invalidFormat'],
  ['1,,299', 'USD', 'invalidFormat'],
  ['39 99', 'USD', 'invalidFormat'],
  ['10-20', 'USD', 'invalidFormat'],
  ['$', 'USD', 'invalidFormat'],
  ['Infinity', 'USD', 'invalidFormat'],
  ['14.9999', 'USD', 'tooManyDecimals'],
  ['0.005', 'USD', 'tooManyDecimals'],
  ['3900.5', 'JPY', 'tooManyDecimals'],
  ['1.2555', 'BHD', 'tooManyDecimals'],
  ['1,5000', 'USD', 'tooManyDecimals'],
  ['25.0000', 'VND', 'tooManyDecimals'],
  ['1.000,000', 'JPY', 'tooManyDecimals'],
  ['10000000', 'USD', 'tooLarge'],
  ['10000000', 'BHD', 'tooLarge'],
  ['1000000000', 'VND', 'tooLarge'],
  ['1.299,00 €', 'USD', 'currencyMismatch'],
  ['$39', 'EUR', 'currencyMismatch'],
  ['$39 CAD', 'USD', 'currencyMismatch'],
  ['CAD $39', 'USD', 'currencyMismatch'],
  ['was $39', 'USD', 'invalidFormat'],
])('rejects %j in %s with %s', (text, currency, error) => {
  expectInEveryLocale(text, currency, { ok: false, error });
});

test('rejects a very long paste', () => {
  expect(parsePriceInput('1,'.repeat(100_000), 'USD', 'en-US')).toEqual({
    ok: false,
    error: 'invalidFormat',
  });
});
