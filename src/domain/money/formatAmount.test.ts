import fc from 'fast-check';
import { CURRENCIES } from './currency';
import { formatAmount, formatAmountParts, formatPriceInput } from './formatAmount';
import { getMaxAmountMinor } from './minorUnits';
import { parsePriceInput } from './parsePriceInput';

const LOCALES = `
  af-ZA am-ET ar-AE ar-EG ar-MA ar-SA bg-BG bn-BD ca-ES cs-CZ da-DK de-AT de-CH de-DE dz-BT el-GR
  en-AU en-CA en-DE en-GB en-IN en-US en-ZA es-419 es-AR es-CL es-CO es-ES es-MX es-PA es-PE es-VE
  et-EE fa-IR fi-FI fr-CA fr-CH fr-FR he-IL hi-IN hr-HR hu-HU id-ID is-IS it-IT ja-JP ka-GE kk-KZ
  km-KH ko-KR lt-LT mr-IN ms-MY my-MM nb-NO ne-NP nl-NL pl-PL pt-BR pt-PT ro-RO ru-RU si-LK sr-RS
  sv-SE sw-KE ta-IN th-TH tr-TR uk-UA ur-PK vi-VN zh-Hans-CN zh-Hant-HK zh-Hant-TW`
  .trim()
  .split(/\s+/);

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 3000 };

/** The digit count is drawn first, so that short amounts are as frequent as long ones. */
const amountArbitrary = fc
  .record({
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    locale: fc.constantFrom(...LOCALES),
    digitCount: fc.integer({ min: 1, max: 10 }),
  })
  .chain(({ currency, locale, digitCount }) =>
    fc
      .integer({ min: 1, max: Math.min(10 ** digitCount, getMaxAmountMinor(currency)) })
      .map(amountMinor => ({ amountMinor, currency, locale })),
  );

test.each([
  ['display', formatAmount],
  ['the price field', formatPriceInput],
])('any amount formatted for %s parses back to itself', (_name, format) => {
  const property = fc.property(amountArbitrary, ({ amountMinor, currency, locale }) => {
    const text = format(amountMinor, currency, locale);
    expect(parsePriceInput(text, currency, locale)).toEqual({ ok: true, amountMinor });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the parts of any amount concatenate to the formatted amount', () => {
  const property = fc.property(amountArbitrary, ({ amountMinor, currency, locale }) => {
    const { prefix, integer, fraction, suffix } = formatAmountParts(amountMinor, currency, locale);
    expect(prefix + integer + fraction + suffix).toBe(formatAmount(amountMinor, currency, locale));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [132_350, 'USD', 'en-US', ['$', '1,323', '.50', '']],
  [0, 'USD', 'en-US', ['$', '0', '.00', '']],
  [299_999_999_700, 'USD', 'en-US', ['$', '2,999,999,997', '.00', '']],
  [132_350, 'EUR', 'de-DE', ['', '1.323', ',50', '\u00a0€']],
  [3900, 'JPY', 'ja-JP', ['￥', '3,900', '', '']],
  [3900, 'JPY', 'de-DE', ['', '3.900', '', '\u00a0¥']],
  [1255, 'BHD', 'en-US', ['BHD\u00a0', '1', '.255', '']],
])('splits %i %s in %s', (amountMinor, currency, locale, [prefix, integer, fraction, suffix]) => {
  expect(formatAmountParts(amountMinor, currency, locale)).toEqual({
    prefix,
    integer,
    fraction,
    suffix,
  });
});

test('does not split an amount whose digits are unknown', () => {
  expect(formatAmountParts(1299, 'USD', 'ff-Adlm-GN')).toEqual({
    prefix: '',
    integer: formatAmount(1299, 'USD', 'ff-Adlm-GN'),
    fraction: '',
    suffix: '',
  });
});

test.each([
  ['IDR', 'IDR\u00a0150,000'],
  ['IQD', 'IQD\u00a0150.000'],
  ['ALL', 'ALL\u00a01,500.00'],
])('takes the decimals of %s from the table, not from Intl', (currency, expectedText) => {
  expect(formatAmount(150_000, currency, 'en-US')).toBe(expectedText);
});

test('writes the price field ungrouped, with the decimal separator of the locale', () => {
  expect(formatPriceInput(129_900, 'EUR', 'de-DE')).toBe('1299,00');
});
