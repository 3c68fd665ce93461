import { createTextMatcher } from '../text/createTextMatcher';
import { CURRENCIES, getCurrency, type Currency } from './currency';
import { getCurrenciesForSymbol } from './currencySymbols';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'INR', 'CHF'];

/** Searches codes, names, countries and symbols. The selected and the common ones come first. */
export function searchCurrencies(query: string, selectedCode: string): Currency[] {
  const matchesQuery = createTextMatcher(query);
  const symbolCodes = getCurrenciesForSymbol(query);
  const leadingCurrencies = [...symbolCodes, selectedCode, ...COMMON_CURRENCY_CODES].map(
    getCurrency,
  );
  return [...new Set([...leadingCurrencies, ...CURRENCIES])].filter(
    ({ code, name, countries }) =>
      symbolCodes.includes(code) || matchesQuery([code, name, ...countries].join(' ')),
  );
}
