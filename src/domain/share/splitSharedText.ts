import { find as findLinks } from 'linkifyjs';

import type { SharePayload } from './sharePayload';

export type SharedContent = Pick<SharePayload, 'text' | 'subject' | 'url'>;

/** Only the start of a long text is searched for a title and a price. */
const MAX_PROSE_LENGTH = 2000;
const MAX_LINK_LENGTH = 8192;

/** Needs no space before it, because apps append links to titles. CJK punctuation ends it. */
const LINK_CANDIDATE = /(?:https?:\/\/|\bwww\.)[^\s<>"\u3000-\u303f\uff01-\uff1f]+/gi;

/** Returns the first link in `text`, without the punctuation that follows it. */
export function findFirstLink(text: string): string | null {
  const startIndex = text.search(LINK_CANDIDATE);
  if (startIndex === -1) {
    return null;
  }
  const candidate = text.slice(startIndex, startIndex + MAX_LINK_LENGTH).match(LINK_CANDIDATE)?.[0];
  return findLinks(candidate ?? '', 'url', { defaultProtocol: 'https' })[0]?.href ?? null;
}

/** Returns the lines of `text` without its links. A link also ends a line. */
export function getProseLines(text: string): string[] {
  return text
    .trimStart()
    .slice(0, MAX_PROSE_LENGTH)
    .replace(LINK_CANDIDATE, '\n')
    .split(/[\r\n]+/);
}
