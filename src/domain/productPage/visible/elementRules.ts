import type { PageElement } from '../document/pageDocument';
import { containsElement, findClosest } from '../document/queryDocument';

const MAX_LABEL_LENGTH = 200;
/** An element with more text nodes than this wraps more than one price. */
export const MAX_PRICE_TEXT_NODE_COUNT = 6;

const STRUCK_OUT_ELEMENTS = new Set(['del', 's', 'strike']);
const NON_CONTENT_ELEMENTS = new Set(['dialog', 'footer', 'nav', 'noscript', 'select', 'template']);

const STRUCK_OUT_WORDS =
  /\b(?:line through|strike(?:d|out|through)?|struck|crossed|barred?|barrato|tachado)\b/;
const FORMER_PRICE_WORDS =
  /\b(?:old|was|compare|original|regular|standard|previous|before|(?:list|full) price|rrp|msrp|mrp|uvp)(?:price)?\b/;
const SALE_PRICE_WORDS = /\b(?:sales?|special|now|current|final|new|promo|discounted|reduced)\b/;
const PRICE_WORDS = /price|pricing|preis|prix|precio|prezzo|preco|prijs|\bpris|\bcena|\bmoney\b/;
const UNRELATED_WORDS =
  /\b(?:related|up ?sells?|cross ?sells?|recommend\w*|similar|recently|sponsored|mini ?cart|cart drawer|facets?|filters?)\b/;
const CHARGE_WORDS =
  /\b(?:shipping|delivery|instal?lments?|financ\w+|klarna|afterpay|affirm|unit price|per unit|savings?|warranty)\b/;
const CART_BUTTON_WORDS = /add ?(?:to ?)?(?:cart|bag|basket)/;
const HIDDEN_CLASS = /(?:^| )(?:hidden|hide|d-none|aok-hidden)(?: |$)/;
const RESPONSIVE_DISPLAY_CLASS = /[:-](?:block|flex|grid|inline)/;

/** React streams late content in hidden elements, and moves it into place by script. */
const STREAMED_CONTENT_ID = /^S:/;

const labelCache = new WeakMap<PageElement, string>();

/** Returns the names that the page gives an element, as lowercase words. */
function getLabel(element: PageElement): string {
  let label = labelCache.get(element);
  if (label === undefined) {
    const { class: className, id, itemprop, 'data-testid': testId } = element.attributes;
    label = [id, itemprop, testId, className]
      .join(' ')
      .slice(0, MAX_LABEL_LENGTH)
      .replace(/([a-z])(?=[A-Z])|[-_]+/g, '$1 ')
      .toLowerCase();
    labelCache.set(element, label);
  }
  return label;
}

function isPriceSized({ textStartIndex, textEndIndex }: PageElement): boolean {
  return textEndIndex !== null && textEndIndex - textStartIndex <= MAX_PRICE_TEXT_NODE_COUNT;
}

function hasWrapper(element: PageElement, predicate: (wrapper: PageElement) => boolean): boolean {
  const wrapper = findClosest(element, ancestor => !isPriceSized(ancestor) || predicate(ancestor));
  return wrapper !== null && isPriceSized(wrapper);
}

function hasWrapperLabel(element: PageElement, words: RegExp): boolean {
  return hasWrapper(element, wrapper => words.test(getLabel(wrapper)));
}

function isHidden({ attributes }: PageElement): boolean {
  const { hidden, id = '', style = '' } = attributes;
  const className = attributes.class?.slice(0, MAX_LABEL_LENGTH) ?? '';
  return (
    (hidden !== undefined && !STREAMED_CONTENT_ID.test(id)) ||
    /display: ?none/.test(style.slice(0, MAX_LABEL_LENGTH)) ||
    (HIDDEN_CLASS.test(className) && !RESPONSIVE_DISPLAY_CLASS.test(className))
  );
}

export function isStruckOut(element: PageElement): boolean {
  return hasWrapper(
    element,
    wrapper =>
      STRUCK_OUT_ELEMENTS.has(wrapper.name) ||
      wrapper.attributes['data-a-strike'] === 'true' ||
      (wrapper.attributes.style ?? '').includes('line-through') ||
      STRUCK_OUT_WORDS.test(getLabel(wrapper)),
  );
}

export function isMarkedAsPrice(element: PageElement): boolean {
  return hasWrapperLabel(element, PRICE_WORDS);
}

export function isMarkedAsFormerPrice(element: PageElement): boolean {
  return hasWrapperLabel(element, FORMER_PRICE_WORDS);
}

export function isMarkedAsSalePrice(element: PageElement): boolean {
  return hasWrapperLabel(element, SALE_PRICE_WORDS);
}

export function isMarkedAsCharge(element: PageElement): boolean {
  return hasWrapperLabel(element, CHARGE_WORDS);
}

export function isMarkedAsCartButton(element: PageElement): boolean {
  return hasWrapperLabel(element, CART_BUTTON_WORDS);
}

export function isInLink(element: PageElement): boolean {
  return (
    findClosest(element, ({ attributes }) => /^(?:https?:|\/)/.test(attributes.href ?? '')) !== null
  );
}

/** Returns whether `element` is hidden or in a section, apart from `anchor`, about other things. */
export function isOutsideMainContent(element: PageElement, anchor: PageElement): boolean {
  const section = findClosest(
    element,
    ancestor =>
      containsElement(ancestor, anchor) ||
      NON_CONTENT_ELEMENTS.has(ancestor.name) ||
      isHidden(ancestor) ||
      UNRELATED_WORDS.test(getLabel(ancestor)),
  );
  return section !== null && !containsElement(section, anchor);
}
