import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
  decimalCount: number;
}

export interface Money {
  amountMinor: number;
  currency: string;
}

export const FALLBACK_CURRENCY = 'USD';

/** ISO 4217 also lists funds, metals and test codes, in which no shop prices anything. */
const NON_RETAIL_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

/** ISO 4217 gives these two decimals, but shops price them in whole units. */
const WHOLE_UNIT_CODES = new Set(['COP', 'IDR']);

/** ISO 4217 amendments that are newer than the table in `currency-codes`. */
const ADDED_CURRENCIES = [
  { code: 'XCG', currency: 'Caribbean Guilder', countries: ['Curaçao', 'Sint Maarten'], digits: 2 },
];

export const CURRENCIES: readonly Currency[] = [...isoCurrencies, ...ADDED_CURRENCIES]
  .sort((first, second) => (first.code < second.code ? -1 : 1))
  .filter(({ code }) => !NON_RETAIL_CODES.has(code))
  .map(({ code, currency, countries, digits }) => ({
    code,
    name: currency,
    countries,
    decimalCount: WHOLE_UNIT_CODES.has(code) ? 0 : digits,
  }));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map(currency => [currency.code, currency]));

export function isSupportedCurrency(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (currency === undefined) {
    throw new RangeError(`code must be a supported ISO 4217 code, received "${code}"`);
  }
  return currency;
}
