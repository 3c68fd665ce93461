import { getCurrenciesForSymbol } from '../../money/currencySymbols';
import { normalizePriceText } from '../../priceText/normalizePriceText';
import type { PageElement, TextNode } from '../document/pageDocument';
import { decodeText } from '../document/queryDocument';

export interface JoinedText {
  /** Normalized text with one line for each block. */
  text: string;
  /** The range of `text` that each element supplied. */
  segments: { element: PageElement; startIndex: number; endIndex: number }[];
}

interface TextFragment {
  text: string;
  separator: string;
  element: PageElement;
}

/** An amount in longer text is part of a description or a review. */
const MAX_SEGMENT_LENGTH = 100;
const MAX_RAW_SEGMENT_LENGTH = 400;
const MAX_SYMBOL_LENGTH = 4;

const INTEGER_END = /(?:^|[^\d.,])\d+(?:[.,]\d{3})* ?[.,€]?$/;
const FRACTION = /^(?:[.,]|[.,€]? ?\d{2}(?: ?[^\d\s%]{1,3})?)$/;
const FRACTION_CLASS = /cents|decimal|fraction|penn(?:y|ies)/i;

function getShortText({ rawText }: TextNode): string {
  const text = rawText.trim().length <= MAX_RAW_SEGMENT_LENGTH ? decodeText(rawText) : null;
  return text !== null && text.length <= MAX_SEGMENT_LENGTH ? text : '…';
}

function isSymbol(text: string): boolean {
  return text.length <= MAX_SYMBOL_LENGTH && getCurrenciesForSymbol(text).length > 0;
}

function isFractionOf(integerText: string, text: string, node: TextNode): boolean {
  return (
    FRACTION.test(text) &&
    INTEGER_END.test(integerText) &&
    !(integerText.endsWith('€') && text.endsWith('€')) &&
    !(integerText.startsWith('€') && text.startsWith('€')) &&
    (node.separator === '' ||
      node.parent.name === 'sup' ||
      /[.,]/.test(integerText.slice(-1) + text.charAt(0)) ||
      FRACTION_CLASS.test(node.parent.attributes.class ?? ''))
  );
}

/** Supplies the decimal separator that `49<sup>99</sup>` leaves out. */
function appendFraction(integerText: string, fractionText: string): string {
  const lacksSeparator = /\d$/.test(integerText) && /^\d/.test(fractionText);
  const separator = /\d\.\d/.test(integerText) ? ',' : '.';
  return integerText + (lacksSeparator ? separator : '') + fractionText;
}

/** A symbol stays on its amount's line, and two numbers never join into one. */
function getSeparator(previousText: string, text: string, node: TextNode): string {
  const followsDigit = /\d$/.test(previousText);
  const startsWithDigit = /^\d/.test(text);
  if ((followsDigit && isSymbol(text)) || (startsWithDigit && isSymbol(previousText))) {
    return ' ';
  }
  return node.separator === '\n' || (followsDigit && startsWithDigit) ? '\n' : ' ';
}

function mergeFractions(textNodes: TextNode[]): TextFragment[] {
  const fragments: TextFragment[] = [];
  for (const node of textNodes) {
    const text = getShortText(node);
    const previous = fragments.at(-1);
    if (previous !== undefined && isFractionOf(previous.text, text, node)) {
      previous.text = appendFraction(previous.text, text);
    } else {
      const separator = getSeparator(previous?.text ?? '', text, node);
      fragments.push({ text, separator, element: node.parent });
    }
  }
  return fragments;
}

/** Joins text nodes as they are displayed, rejoining amounts that are split across elements. */
export function joinTextNodes(textNodes: TextNode[]): JoinedText {
  const segments: JoinedText['segments'] = [];
  let text = '';
  for (const fragment of mergeFractions(textNodes)) {
    const startIndex = text.length + fragment.separator.length;
    text += fragment.separator + normalizePriceText(fragment.text);
    segments.push({ element: fragment.element, startIndex, endIndex: text.length });
  }
  return { text, segments };
}
