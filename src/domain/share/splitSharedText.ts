import { find as findLinks } from 'linkifyjs';

import { MAX_URL_LENGTH } from '../link/parseLink';
import type { SharePayload } from './sharePayload';

export type SharedContent = Pick<SharePayload, 'text' | 'subject' | 'url'>;

/** Only the start of a long text is searched, so that sharing a whole document cannot stall. */
const MAX_PROSE_LENGTH = 2000;
const MAX_LINK_SEARCH_LENGTH = 200_000;

/** Needs no space before it, because apps append links to titles. CJK punctuation ends it. */
const LINK_CANDIDATE =
  /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»\u200b-\u200f\u3000-\u303f\uff01-\uff1f]+/i;
const LINK_CANDIDATES = new RegExp(LINK_CANDIDATE, 'gi');

/** Returns the first link in `text`, without the punctuation that follows it. */
export function findFirstLink(text: string): string | null {
  const [candidate = ''] = LINK_CANDIDATE.exec(text.slice(0, MAX_LINK_SEARCH_LENGTH)) ?? [];
  if (candidate.length > MAX_URL_LENGTH) {
    return null;
  }
  return findLinks(candidate, 'url', { defaultProtocol: 'https' })[0]?.href ?? null;
}

/** Returns the lines of `text` without its links. A link also ends a line. */
export function getProseLines(text: string): string[] {
  return text
    .trimStart()
    .slice(0, MAX_PROSE_LENGTH)
    .replace(LINK_CANDIDATES, '\n')
    .split(/[\r\n]+/);
}
