import type { PriceMatch } from './findPrices';

const LABEL_LENGTH = 40;

/** Labels before an amount that is not what the item costs now. */
const PRECEDING_LABELS = {
  formerPrice:
    /\b(?:was|were|rrp|msrp|mrp|uvp|pvp|statt|before|antes|avant|au lieu de|compare at|comp\. value|(?:list|old|original|previous|retail|typical) price(?: was)?|originally|prix conseillé)/,
  saving:
    /\b(?:save|savings?|extra|coupon|voucher|worth|up to|spare|sparen|[ée]conomisez|ahorras?|bespaar|risparmi)/,
  shipping:
    /(?<!free )\b(?:shipping|delivery|postage|versand|versandkosten|livraison|env[ií]o|frete|spedizione)(?: costs?| fee| from)?|\+/,
  orderThreshold: /\b(?:over|above|under|spend|orders? of|orders? from)/,
  installment:
    /\b(?:payments|instal?lments|cuotas|raten) (?:of|starting at|de|von|à)|\b\d{1,2} ?x(?: de)?/,
};

/** Labels after an amount that is not what the item costs now. */
const FOLLOWING_LABELS = {
  saving:
    /(?:off|coupon|voucher|credit|cash ?back|rabatt|de (?:réduction|remise|descuento|desconto))\b/,
  shipping: /(?:for )?(?:shipping|delivery|postage|versand)\b(?! calculated| included|:)/,
  orderThreshold: /or more\b|d'achats?\b/,
  unitPriceOrInstallment:
    /(?:\/|per |pro |par |a |al )\s?\d* ?(?:mo|month|monat|mois|mes|week|wk|year|yr|k?g|ml|l|lit(?:er|re)|(?:fl )?oz|ounce|lb|m|count|serving)\b/,
};

function joinPatterns(patterns: Record<string, RegExp>): string {
  return Object.values(patterns)
    .map(pattern => pattern.source)
    .join('|');
}

const PRECEDING_LABEL = new RegExp(`(?:${joinPatterns(PRECEDING_LABELS)})[ .*]*(?::\\s?)?$`, 'i');
const FOLLOWING_LABEL = new RegExp(`^ ?(?:${joinPatterns(FOLLOWING_LABELS)})`, 'i');

/**
 * Returns whether `price` in `text` can be the current price of an item: not zero, and not labelled
 * as a former price, a saving, shipping, an installment or a unit price.
 */
export function isItemPrice(price: PriceMatch, text: string): boolean {
  const { decimalAmount, startIndex, endIndex } = price;
  return (
    Number(decimalAmount) > 0 &&
    !PRECEDING_LABEL.test(text.slice(Math.max(0, startIndex - LABEL_LENGTH), startIndex)) &&
    !FOLLOWING_LABEL.test(text.slice(endIndex, endIndex + LABEL_LENGTH))
  );
}
