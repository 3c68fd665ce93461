import type { JsonObject } from '../document/json';
import type { PageDocument, PageElement } from '../document/pageDocument';
import { findClosest, getAttribute, getText, getTextNodes } from '../document/queryDocument';
import { isStruckOut, MAX_PRICE_TEXT_NODE_COUNT } from '../visible/elementRules';
import { joinTextNodes } from '../visible/joinTextNodes';

const USED_PROPERTY =
  /\b(?:name|image|contentUrl|url|sku|hasVariant|offers|offerCount|availability|price(?:Currency|Specification|Type)?|lowPrice|highPrice|referenceQuantity)\b/g;
const VALUE_ATTRIBUTES = ['content', 'data-src', 'src', 'href', 'value'];

function isItemElement({ attributes }: PageElement): boolean {
  return attributes.itemscope !== undefined || attributes.itemtype !== undefined;
}

function readValue(document: PageDocument, element: PageElement, property: string): string {
  // Shops put `name` on links, where the standard would make it the link's href.
  const attributeNames = property === 'name' ? ['content'] : VALUE_ATTRIBUTES;
  const attributeName = attributeNames.find(name => element.attributes[name]);
  if (attributeName !== undefined) {
    return getAttribute(element, attributeName) ?? '';
  }
  if (property !== 'price') {
    return getText(document, element);
  }
  const textNodes = getTextNodes(document, element).slice(0, MAX_PRICE_TEXT_NODE_COUNT);
  return joinTextNodes(textNodes.filter(node => !isStruckOut(node.parent))).text;
}

/** Converts each microdata item to the shape of a JSON-LD node, keyed by its element. */
export function readMicrodataItems(document: PageDocument): Map<PageElement, JsonObject> {
  const items = new Map<PageElement, Record<string, unknown[]>>();
  for (const element of document.microdataElements) {
    if (isItemElement(element)) {
      items.set(element, { '@type': [element.attributes.itemtype?.replace(/\/$/, '')] });
    }
    const properties = element.attributes.itemprop?.match(USED_PROPERTY);
    const ownerElement = properties && findClosest(element.parent, isItemElement);
    const owner = ownerElement && items.get(ownerElement);
    if (owner) {
      for (const property of properties) {
        owner[property] ??= [];
        owner[property].push(items.get(element) ?? readValue(document, element, property));
      }
    }
  }
  return items;
}
