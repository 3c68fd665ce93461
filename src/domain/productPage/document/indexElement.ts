import { MAX_LIST_LENGTH } from './json';
import type { PageDocument, PageElement } from './pageDocument';
import { parseJsonLd } from './parseJsonLd';

/** The extractors run in one slice, so every list that they iterate over has a limit. */
const MAX_H1_COUNT = 40;
const MAX_H2_COUNT = 30;
const MAX_MICRODATA_ELEMENT_COUNT = 1000;
const MAX_CURRENCY_SCRIPT_COUNT = 20;
const MAX_CURRENCY_SCRIPT_LENGTH = 64 * 1024;
const MAX_JSON_LD_LENGTH = 1024 * 1024;

function appendWithinLimit<Item>(list: Item[], item: Item, maxLength = MAX_LIST_LENGTH): void {
  if (list.length < maxLength) {
    list.push(item);
  }
}

function setIfAbsent(elements: Map<string, PageElement>, key: string, element: PageElement): void {
  if (!elements.has(key)) {
    elements.set(key, element);
  }
}

export function indexElement(document: PageDocument, element: PageElement): void {
  const { name, attributes } = element;
  if (attributes.id !== undefined) {
    setIfAbsent(document.elementsById, attributes.id, element);
  }
  if (attributes.itemprop !== undefined || attributes.itemtype !== undefined) {
    appendWithinLimit(document.microdataElements, element, MAX_MICRODATA_ELEMENT_COUNT);
  }
  if (name === 'meta' || name === 'link') {
    const key = attributes.property ?? attributes.name ?? attributes.rel ?? '';
    setIfAbsent(document.metadataElements, key.toLowerCase(), element);
  } else if (name === 'h1' || name === 'h2') {
    appendWithinLimit(document.headings, element, name === 'h1' ? MAX_H1_COUNT : MAX_H2_COUNT);
  } else if (name === 'img') {
    appendWithinLimit(document.images, element);
  } else if (name === 'form') {
    appendWithinLimit(document.forms, element);
  } else if (name === 'base') {
    setIfAbsent(document.metadataElements, name, element);
  } else if (name === 'html') {
    document.root ??= element;
  }
}

function indexScript(document: PageDocument, type: string, script: string): void {
  if (type.toLowerCase().includes('application/ld') && script.length <= MAX_JSON_LD_LENGTH) {
    parseJsonLd(script).forEach(node => appendWithinLimit(document.jsonLdNodes, node));
  } else if (script.length <= MAX_CURRENCY_SCRIPT_LENGTH && script.includes('currency')) {
    appendWithinLimit(document.currencyScripts, script, MAX_CURRENCY_SCRIPT_COUNT);
  }
}

export function indexRawText(document: PageDocument, element: PageElement, rawText: string): void {
  if (element.name === 'script') {
    indexScript(document, element.attributes.type ?? '', rawText);
  } else if (element.name === 'title' && element.parent?.name !== 'svg') {
    document.rawTitle ||= rawText;
  }
}
