import { isSupportedCurrency } from './currency';

/** Keys are lowercase and without dots or spaces. Values are space-separated ISO 4217 codes. */
const CODES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD',
    us$: 'USD',
    $us: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    $ca: 'CAD',
    cdn$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    sg$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
    mx$: 'MXN',
    mex$: 'MXN',
    r$: 'BRL',
    rd$: 'DOP',
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    'e£': 'EGP',
    '¥': 'JPY CNY',
    'jp¥': 'JPY',
    'cn¥': 'CNY',
    rmb: 'CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₩': 'KRW',
    원: 'KRW',
    '₹': 'INR',
    rs: 'INR PKR LKR NPR MUR',
    '₨': 'INR PKR LKR NPR MUR',
    kr: 'SEK NOK DKK ISK',
    fr: 'CHF',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    lei: 'RON MDL',
    лв: 'BGN',
    '₽': 'RUB',
    руб: 'RUB BYN',
    '₴': 'UAH',
    грн: 'UAH',
    '₸': 'KZT',
    тг: 'KZT',
    '₾': 'GEL',
    '₼': 'AZN',
    '₺': 'TRY',
    tl: 'TRY',
    '₪': 'ILS',
    '₫': 'VND',
    đ: 'VND',
    vnđ: 'VND',
    '฿': 'THB',
    '₱': 'PHP',
    rp: 'IDR',
    rm: 'MYR',
    '৳': 'BDT',
    '₦': 'NGN',
    '₵': 'GHS',
    ksh: 'KES',
    r: 'ZAR',
    's/': 'PEN',
    '₡': 'CRC',
    '₲': 'PYG',
    دإ: 'AED',
    رس: 'SAR',
    جم: 'EGP',
    دك: 'KWD',
    دب: 'BHD',
  }),
);

/**
 * Returns the currencies that a symbol or ISO code can stand for: none for unknown text, and
 * several for an ambiguous symbol such as `$`.
 */
export function getCurrenciesForSymbol(symbol: string): string[] {
  const compactSymbol = symbol.replace(/[.\s]/g, '');
  const code = compactSymbol.toUpperCase();
  if (isSupportedCurrency(code)) {
    return [code];
  }
  return CODES_BY_SYMBOL.get(compactSymbol.toLowerCase())?.split(' ') ?? [];
}
