import type { Handler } from 'htmlparser2';

import { indexElement, indexRawText } from './indexElement';
import type { PageDocument, PageElement, TextNode } from './pageDocument';

const INLINE_ELEMENTS = new Set(
  'a abbr b bdi data del em font i ins label mark s small span strike strong sub sup u'.split(' '),
);
const RAW_TEXT_ELEMENTS = new Set(['iframe', 'script', 'style', 'textarea', 'title']);

/** Returns the parser callbacks that fill `document`. */
export function createDocumentHandler(document: PageDocument): Partial<Handler> {
  const { textNodes } = document;
  let openElement: PageElement = {
    name: '#document',
    attributes: {},
    parent: null,
    textStartIndex: 0,
    textEndIndex: null,
  };
  let separator: TextNode['separator'] = '';
  // The parser reports text in pieces when it crosses a chunk boundary or a comment.
  let pendingText = '';

  function flushText(): void {
    if (RAW_TEXT_ELEMENTS.has(openElement.name)) {
      indexRawText(document, openElement, pendingText);
    } else if (pendingText.trim() === '') {
      separator ||= ' ';
    } else {
      textNodes.push({ rawText: pendingText, parent: openElement, separator });
      separator = '';
    }
    pendingText = '';
  }

  function endTextAtTag(name: string): void {
    if (pendingText !== '') {
      flushText();
    }
    if (separator !== '\n' && !INLINE_ELEMENTS.has(name)) {
      separator = '\n';
    }
  }

  return {
    onopentag(name, attributes) {
      endTextAtTag(name);
      openElement = {
        name,
        attributes,
        parent: openElement,
        textStartIndex: textNodes.length,
        textEndIndex: null,
      };
      indexElement(document, openElement);
    },
    ontext(text) {
      pendingText += text;
    },
    onclosetag(name) {
      endTextAtTag(name);
      openElement.textEndIndex = textNodes.length;
      openElement = openElement.parent ?? openElement;
    },
    onend: flushText,
  };
}
