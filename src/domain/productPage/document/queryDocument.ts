import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';

import { collapseWhitespace } from '../../text/collapseWhitespace';
import type { PageDocument, PageElement, TextNode } from './pageDocument';

/** These limits keep every query constant in time, however large or deep the page is. */
const MAX_TEXT_LENGTH = 4000;
const MAX_TEXT_NODE_COUNT = 100;
const MAX_ANCESTOR_COUNT = 48;

export function decodeText(rawText: string): string {
  return collapseWhitespace(decodeHTML(rawText.trim().slice(0, MAX_TEXT_LENGTH)));
}

/** Returns the decoded value, or null if the attribute is absent or blank. */
export function getAttribute(element: PageElement | null | undefined, name: string): string | null {
  const rawValue = element?.attributes[name]?.trim();
  return rawValue ? decodeHTMLAttribute(rawValue.slice(0, MAX_TEXT_LENGTH)) : null;
}

export function getMetaContent(document: PageDocument, name: string): string | null {
  return getAttribute(document.metadataElements.get(name), 'content');
}

export function getTextNodes(document: PageDocument, element: PageElement): TextNode[] {
  const { textStartIndex, textEndIndex } = element;
  const endIndex = Math.min(textEndIndex ?? 0, textStartIndex + MAX_TEXT_NODE_COUNT);
  return document.textNodes.slice(textStartIndex, endIndex);
}

/** Returns the decoded text of a closed element. An element that is still open has none. */
export function getText(document: PageDocument, element: PageElement): string {
  const textNodes = getTextNodes(document, element);
  return decodeText(textNodes.map(node => node.separator + node.rawText).join(''));
}

/** Returns `element` or its nearest ancestor that satisfies `predicate`. */
export function findClosest(
  element: PageElement | null,
  predicate: (candidate: PageElement) => boolean,
): PageElement | null {
  let candidate = element;
  for (let depth = 0; candidate !== null && depth < MAX_ANCESTOR_COUNT; depth += 1) {
    if (predicate(candidate)) {
      return candidate;
    }
    candidate = candidate.parent;
  }
  return null;
}

/** Compares text ranges, which takes constant time. `element` must contain text. */
export function containsElement(ancestor: PageElement, element: PageElement | null): boolean {
  return (
    element !== null &&
    ancestor.textStartIndex <= element.textStartIndex &&
    (ancestor.textEndIndex ?? Infinity) >= (element.textEndIndex ?? Infinity)
  );
}
