import { Parser } from 'htmlparser2';

import { createDocumentHandler } from './createDocumentHandler';
import type { PageDocument } from './pageDocument';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Hermes parses this many characters of the densest markup in well under 50 ms. */
const CHUNK_LENGTH = 24 * 1024;

/** Indexes `html` in chunks, yielding between them, and stops once `isSufficient` returns true. */
export async function parseDocument(
  html: string,
  url: URL | null,
  isSufficient: (document: PageDocument) => boolean,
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
    jsonLdNodes: [],
    currencyScripts: [],
  };
  // Without entity decoding the tokenizer skips text natively. The few strings used are decoded later.
  const parser = new Parser(createDocumentHandler(document), {
    decodeEntities: false,
    detachStrings: false,
  });
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (offset > 0) {
      if (isSufficient(document)) {
        return document;
      }
      await yieldToEventLoop();
    }
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  return document;
}
