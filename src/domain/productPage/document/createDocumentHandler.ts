import type { Handler } from 'htmlparser2';

import type { PageDocument, PageElement, TextNode } from './pageDocument';

const INLINE_ELEMENTS = new Set(
  'a abbr b bdi data del em font i ins label mark s small span strike strong sub sup u'.split(' '),
);
const RAW_TEXT_ELEMENTS = new Set(['iframe', 'script', 'style', 'textarea', 'title']);

function setFirst(elements: Map<string, PageElement>, key: string, element: PageElement): void {
  if (!elements.has(key)) {
    elements.set(key, element);
  }
}

function indexElement(document: PageDocument, element: PageElement): void {
  const { name, attributes } = element;
  if (attributes.id !== undefined) {
    setFirst(document.elementsById, attributes.id, element);
  }
  if (attributes.itemprop !== undefined || attributes.itemtype !== undefined) {
    document.microdataElements.push(element);
  }
  if (name === 'meta' || name === 'link') {
    const key = attributes.property ?? attributes.name ?? attributes.rel ?? '';
    setFirst(document.metadataElements, key.toLowerCase(), element);
  } else if (name === 'h1') {
    document.headings.push(element);
  } else if (name === 'img') {
    document.images.push(element);
  } else if (name === 'html') {
    document.root ??= element;
  }
}

function indexRawText(document: PageDocument, element: PageElement, rawText: string): void {
  if (element.name === 'script') {
    const isJsonLd = element.attributes.type?.toLowerCase().includes('application/ld');
    (isJsonLd ? document.jsonLdScripts : document.otherScripts).push(rawText);
  } else if (element.name === 'title' && element.parent?.name !== 'svg') {
    document.rawTitle ||= rawText;
  }
}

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
