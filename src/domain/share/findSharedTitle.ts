import { collapseWhitespace } from '../text/collapseWhitespace';
import { hasLetterOrDigit } from '../text/hasLetterOrDigit';
import { removePriceClauses } from './removePriceClauses';
import { buildBoilerplatePatterns, TITLE_FIELDS } from './shopPhrases';
import { getLinesWithoutLinks } from './splitSharedText';

const OUTER_PUNCTUATION = /^(?:[\s,:;!|)>–—]|[.-](?!\w))+|[\s,:;|(<–—-]{1,8}$/g;
const QUOTED_TEXT = /^["“「]([^"“”「」]+)["”」]$/;

function extractTitle(line: string, boilerplatePatterns: RegExp[]): string {
  const title = boilerplatePatterns.reduce(
    (text, pattern) => text.replace(pattern, '').trim(),
    line,
  );
  return removePriceClauses(collapseWhitespace(title))
    .replace(OUTER_PUNCTUATION, '')
    .replace(QUOTED_TEXT, '$1');
}

/** Finds the product's name in text that was shared with a link to `hostname`, or returns ''. */
export function findSharedTitle(text: string, hostname: string): string {
  const lines = getLinesWithoutLinks(text);
  const [labelledTitle] = lines.flatMap(line =>
    TITLE_FIELDS.flatMap(pattern => pattern.exec(line)?.[1] ?? []),
  );
  const patterns = buildBoilerplatePatterns(hostname);
  return (
    labelledTitle ?? lines.map(line => extractTitle(line, patterns)).find(hasLetterOrDigit) ?? ''
  );
}
