import { normalizeNumericText } from '../money/normalizeNumericText';
import { findPrices } from '../priceText/findPrices';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { FIXED_PHRASES, TITLE_FIELDS } from './shopPhrases';
import { getProseLines } from './splitSharedText';

const PRICE_CONNECTOR =
  /(?:^| )(?:for only|for|only|now|at|für|pour|por|seharga|dengan potongan|за|[-–—|]) | ?[(（]/gi;
const LEADING_DISCOUNT = /^\d+% ?(?:off\b|!)/i;
const PRICE_CLAUSE_LENGTH = 32;
const OUTER_PUNCTUATION = /^(?:[\s,:;!|)>–—]|[.-](?!\w))+|[\s,:;|(<–—-]{1,8}$/g;
/** Every script's letters, without punctuation, symbols and emoji. */
const LETTER_OR_DIGIT = /[\w\u00c0-\u1fff\u3040-\ud7ff\uff10-\uff9d]/;
const QUOTED_TEXT = /^["“「]([^"“”「」]+)["”」]$/;

function startsWithPrice(text: string): boolean {
  const clause = normalizeNumericText(text.slice(0, PRICE_CLAUSE_LENGTH));
  return findPrices(clause)[0]?.startIndex === 0 || LEADING_DISCOUNT.test(clause);
}

function isOnlyPrice(text: string): boolean {
  const priceText = normalizeNumericText(text);
  const [price] = findPrices(priceText);
  return price?.startIndex === 0 && price.endIndex === priceText.length;
}

/** Removes the price from "£3.42 | Title" and from "Title for ₱219 only". */
function removePriceClauses(line: string): string {
  const title = line
    .split(' | ')
    .filter(segment => !isOnlyPrice(segment))
    .join(' | ');
  const connector = [...title.matchAll(PRICE_CONNECTOR)].find(match =>
    startsWithPrice(title.slice(match.index + match[0].length)),
  );
  return title.slice(0, connector?.index);
}

function cleanLine(line: string): string {
  const title = FIXED_PHRASES.reduce((text, phrase) => text.replace(phrase, '').trim(), line);
  return removePriceClauses(title).replace(OUTER_PUNCTUATION, '').replace(QUOTED_TEXT, '$1');
}

/** Finds the product's name in the text that an app shared with a link. Empty if there is none. */
export function findSharedTitle(text: string): string {
  const lines = getProseLines(text).map(collapseWhitespace);
  const [labelledTitle] = lines.flatMap(line =>
    TITLE_FIELDS.flatMap(pattern => pattern.exec(line)?.[1] ?? []),
  );
  return labelledTitle ?? lines.map(cleanLine).find(title => LETTER_OR_DIGIT.test(title)) ?? '';
}
