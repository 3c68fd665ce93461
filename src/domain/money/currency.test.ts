import { CURRENCIES, getCurrency, isSupportedCurrency } from './currency';

const TWO_DECIMAL_CODES = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CNY CRC CUC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
  HKD HNL HTG HUF ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK
  MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD
  RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS
  UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`;

// A removed code makes stored data unreadable, and a changed count rescales stored amounts.
// Either one needs a schema migration.
test.each([
  [0, 'BIF CLP COP DJF GNF IDR ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [2, TWO_DECIMAL_CODES],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])('pins the currencies with %i decimals', (expectedCount, expectedCodes) => {
  const currencies = CURRENCIES.filter(({ decimalCount }) => decimalCount === expectedCount);

  expect(currencies.map(({ code }) => code)).toEqual(expectedCodes.trim().split(/\s+/));
});

test('has no currency with another number of decimals', () => {
  expect(new Set(CURRENCIES.map(({ decimalCount }) => decimalCount))).toEqual(new Set([0, 2, 3]));
});

test.each(['XAU', 'XXX', 'BTC', 'usd', '', 'constructor'])('does not support "%s"', code => {
  expect(isSupportedCurrency(code)).toBe(false);
  expect(() => getCurrency(code)).toThrow(`received "${code}"`);
});
