import type { JsonObject } from './json';

export interface PageElement {
  name: string;
  /** Values still contain their character references; `getAttribute` decodes them. */
  attributes: Record<string, string | undefined>;
  parent: PageElement | null;
  /** The range of `PageDocument.textNodes` inside the element. The end is null while it is open. */
  textStartIndex: number;
  textEndIndex: number | null;
}

export interface TextNode {
  /** Still contains its character references. */
  rawText: string;
  parent: PageElement;
  /** What separates this node from the previous one: a block boundary, a space or nothing. */
  separator: '\n' | ' ' | '';
}

/** A flat index of a page, so that no extractor has to walk or recurse through the whole tree. */
export interface PageDocument {
  url: URL | null;
  root: PageElement | null;
  rawTitle: string;
  /** `<base>`, the first `<meta>` of each name or property, and the first `<link>` of each rel. */
  metadataElements: Map<string, PageElement>;
  elementsById: Map<string, PageElement>;
  /** `<h1>` and `<h2>` elements. */
  headings: PageElement[];
  forms: PageElement[];
  images: PageElement[];
  microdataElements: PageElement[];
  textNodes: TextNode[];
  jsonLdNodes: JsonObject[];
  /** Inline scripts that mention a currency. */
  currencyScripts: string[];
}
