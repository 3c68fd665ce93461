import { normalizeNumericText } from '../money/normalizeNumericText';
import { findPrices, type PriceMatch } from '../priceText/findPrices';
import { getPriceRole } from '../priceText/getPriceRole';
import { hasLetterOrDigit } from '../text/hasLetterOrDigit';

/** A word or sign that introduces a price. */
const CONNECTOR =
  /(?:(?:^| )(?:for|only|just|now|was|at|from|price:?|für|nur|pour|à|por|voor|seharga|dengan potongan|за|[-–—|·•@]))+ | ?\(|[,:] /
    .source;
const TRAILING_CONNECTOR = new RegExp(`(?:${CONNECTOR})$`, 'i');
const DISCOUNT_CLAUSE = new RegExp(`(?:${CONNECTOR})\\d+% ?(?:off\\b|!)`, 'i');
const MAX_CLAUSE_LENGTH = 32;
/** A note on tax, shipping or quantity that follows a price. */
const LEADING_PRICE_NOTE = /^ ?(?:[(+/]|税|(?:each|only|shipped)\W*$)/i;
const LEADING_SEPARATOR = /^ ?[-–—|·•:] /;
/** In "PlayStation 5 499,99 €" the first digit group can be the end of the name. */
const SPACE_GROUPED_AMOUNT = /^\d+ \d{3}/;

/** Returns the start index of the clause around `price`, or null if it can be part of the name. */
function findClauseStart(price: PriceMatch, text: string): number | null {
  const { startIndex, endIndex } = price;
  const precedingText = text.slice(0, startIndex).slice(-MAX_CLAUSE_LENGTH);
  const connector = TRAILING_CONNECTOR.exec(precedingText)?.[0];
  if (connector !== undefined) {
    return startIndex - connector.length;
  }
  const followingText = text.slice(endIndex);
  const isTrailingPrice =
    (!hasLetterOrDigit(followingText) || LEADING_PRICE_NOTE.test(followingText)) &&
    getPriceRole(price, text) !== 'other';
  const hasAmbiguousStart = startIndex > 0 && SPACE_GROUPED_AMOUNT.test(text.slice(startIndex));
  return isTrailingPrice && !hasAmbiguousStart ? startIndex : null;
}

function removeLeadingPrice(line: string): string {
  const [price] = findPrices(normalizeNumericText(line.slice(0, MAX_CLAUSE_LENGTH)));
  const remainder = line.slice(price?.endIndex);
  return price?.startIndex === 0 && LEADING_SEPARATOR.test(remainder)
    ? removeLeadingPrice(remainder.replace(LEADING_SEPARATOR, ''))
    : line;
}

function removeTrailingClauses(line: string): string {
  const text = normalizeNumericText(line);
  let endIndex = DISCOUNT_CLAUSE.exec(text)?.index ?? text.length;
  for (const price of findPrices(text.slice(0, endIndex)).reverse()) {
    endIndex = findClauseStart(price, text.slice(0, endIndex)) ?? endIndex;
  }
  return line.slice(0, endIndex);
}

/**
 * Removes the price from "£3.42 | Title", "Title for ₱219 only" and "Title ¥3,900". `line` must have
 * no invisible characters or repeated spaces, so that `normalizeNumericText` keeps its indexes.
 */
export function removePriceClauses(line: string): string {
  const segments = line.split(' | ').filter(segment => removeTrailingClauses(segment) !== '');
  return removeTrailingClauses(removeLeadingPrice(segments.join(' | ')));
}
