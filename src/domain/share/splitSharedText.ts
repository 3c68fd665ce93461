import { find as findLinks } from 'linkifyjs';

import { isWebUrl, MAX_URL_LENGTH } from '../link/parseLink';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { removeInvisibleCharacters } from '../text/removeInvisibleCharacters';
import type { SharePayload } from './sharePayload';

export type SharedContent = Pick<SharePayload, 'text' | 'subject' | 'url'>;

/** Only the start of a long text is searched, so that sharing a whole document cannot stall. */
const MAX_TEXT_SEARCH_LENGTH = 2000;
const MAX_LINK_SEARCH_LENGTH = 50_000;

/** Apps append links to titles without a space. CJK punctuation ends a link. */
const LINK_CANDIDATES =
  /(?:https?:\/\/|\bwww\.|(?<!\S)(?:[a-z\d-]{1,63}\.){1,3}[a-z]{2,10}\/)[^\s<>"“”«»\u200b-\u200f\u3000-\u303f\uff01-\uff1f]+/gi;
const MAX_CANDIDATE_COUNT = 10;

function parseCandidate(candidate: string): string | undefined {
  return candidate.length > MAX_URL_LENGTH
    ? undefined
    : findLinks(candidate, 'url', { defaultProtocol: 'https' })[0]?.href;
}

/** Returns the first link in `text`, preferring one with a scheme, without trailing punctuation. */
export function findFirstLink(text: string): string | null {
  const candidates = text.slice(0, MAX_LINK_SEARCH_LENGTH).match(LINK_CANDIDATES) ?? [];
  const rankedCandidates = [...candidates.filter(isWebUrl), ...candidates];
  return rankedCandidates.slice(0, MAX_CANDIDATE_COUNT).map(parseCandidate).find(Boolean) ?? null;
}

/** Returns the lines of `text` without its links. A link also ends a line. */
export function getLinesWithoutLinks(text: string): string[] {
  return text
    .trimStart()
    .slice(0, MAX_TEXT_SEARCH_LENGTH)
    .replace(LINK_CANDIDATES, candidate => (parseCandidate(candidate) ? '\n' : candidate))
    .split(/[\r\n]+/)
    .map(line => collapseWhitespace(removeInvisibleCharacters(line)));
}
