import { Parser } from 'htmlparser2';

import { createDocumentHandler } from './createDocumentHandler';
import type { PageDocument } from './pageDocument';
import { parseJsonLd } from './parseJsonLd';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Hermes parses this many characters of dense markup in about 20 ms. */
export const CHUNK_LENGTH = 16 * 1024;
const CHECK_INTERVAL_LENGTH = 4 * CHUNK_LENGTH;

function isBareJsonLd(html: string): boolean {
  return html.length <= CHUNK_LENGTH && html.trimStart().startsWith('{');
}

/** Indexes `html` in chunks, yielding between them, and stops once `canStopParsing` returns true. */
export async function parseDocument(
  html: string,
  url: URL | null,
  canStopParsing: (document: PageDocument) => boolean,
): Promise<PageDocument> {
  const document: PageDocument = {
    url,
    root: null,
    rawTitle: '',
    metadataElements: new Map(),
    elementsById: new Map(),
    headings: [],
    forms: [],
    images: [],
    microdataElements: [],
    textNodes: [],
    jsonLdNodes: isBareJsonLd(html) ? parseJsonLd(html) : [],
    currencyScripts: [],
  };
  // Without entity decoding the tokenizer skips text natively. Strings are decoded on use.
  const parser = new Parser(createDocumentHandler(document), {
    decodeEntities: false,
    detachStrings: false,
  });
  if (html.length <= CHUNK_LENGTH) {
    parser.end(html);
    return document;
  }
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    await yieldToEventLoop();
    if (offset % CHECK_INTERVAL_LENGTH === 0) {
      // The check gets its own slice, as it can take as long as a chunk.
      const canStop = canStopParsing(document);
      await yieldToEventLoop();
      if (canStop) {
        return document;
      }
    }
  }
  parser.end();
  return document;
}
