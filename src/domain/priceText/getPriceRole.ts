import type { PriceMatch } from './findPrices';

/** `other` is zero, a saving, shipping, an order threshold, an installment or a unit price. */
export type PriceRole = 'current' | 'former' | 'other';

const LABEL_LENGTH = 40;

const SALE_PRICE_LABEL = /\b(?:now|(?:sale|discount|deal|special|our) price)(?: only)?:? ?$/i;
const FORMER_PRICE_LABELS =
  /\b(?:was|were|rrp|msrp|mrp|uvp|pvp|statt|before|antes|avant|au lieu de|compare at|comp\. value|(?:list|old|original|previous|retail|typical) price(?: was)?|originally|prix conseillé)/;

/** Labels before an amount that is not the item's price. */
const PRECEDING_LABELS = {
  saving:
    /\b(?:save|savings?|extra|coupon|voucher|worth|up to|spare|sparen|[ée]conomisez|ahorras?|bespaar|risparmi)/,
  shipping:
    /(?<!free )\b(?:shipping|delivery|postage|versand|versandkosten|livraison|env[ií]o|frete|spedizione)(?: costs?| fee| from)?|\+/,
  negativeAmount: /(?:^|\s)[-−]$/,
  orderThreshold: /\b(?:over|above|under|spend|orders? of|orders? from)/,
  installment:
    /\b(?:payments|instal?lments|cuotas|raten) (?:of|starting at|de|von|à)|\b\d{1,2} ?x(?: de)?/,
};

/** Labels after an amount that is not the item's price. */
const FOLLOWING_LABELS = {
  saving:
    /(?:off|coupon|voucher|credit|cash ?back|rabatt|de (?:réduction|remise|descuento|desconto))\b/,
  shipping: /(?:for )?(?:shipping|delivery|postage|versand)\b(?! calculated| included|:)/,
  magnitude: /\n?(?:[mb]|tr)illion\b|(?:[kmbt]|bn)(?:\n|$)/,
  subscription: /\n?(?:monthly|(?:when )?billed)\b/,
  orderThreshold: /or more\b|d'achats?\b/,
  unitPriceOrInstallment:
    /(?:\n?\/|\n?per |pro |par |a |al )\s?\d* ?(?:mo|month|monat|mois|mes|week|wk|year|yr|k?g|ml|l|lit(?:er|re)|(?:fl )?oz|ounce|lb|m|count|serving|user|seat)\b/,
};

function joinPatterns(patterns: Record<string, RegExp>): string {
  return Object.values(patterns)
    .map(pattern => pattern.source)
    .join('|');
}

/** Only a label that ends in a colon applies to the next line. */
const LABEL_END = '[ .*]*(?::\\s?)?$';
const FORMER_PRICE_LABEL = new RegExp(FORMER_PRICE_LABELS.source + LABEL_END, 'i');
const PRECEDING_LABEL = new RegExp(`(?:${joinPatterns(PRECEDING_LABELS)})${LABEL_END}`, 'i');
const FOLLOWING_LABEL = new RegExp(`^ ?(?:${joinPatterns(FOLLOWING_LABELS)})`, 'i');

/** Classifies `price` by the words around it in `text`. */
export function getPriceRole(price: PriceMatch, text: string): PriceRole {
  const { decimalAmount, startIndex, endIndex } = price;
  const precedingText = text.slice(Math.max(0, startIndex - LABEL_LENGTH), startIndex);
  if (FORMER_PRICE_LABEL.test(precedingText)) {
    return 'former';
  }
  const isItemPrice =
    Number(decimalAmount) > 0 &&
    !PRECEDING_LABEL.test(precedingText) &&
    !FOLLOWING_LABEL.test(text.slice(endIndex, endIndex + LABEL_LENGTH));
  return isItemPrice ? 'current' : 'other';
}

export function hasSaleLabel(precedingText: string): boolean {
  return SALE_PRICE_LABEL.test(precedingText.slice(-LABEL_LENGTH));
}
