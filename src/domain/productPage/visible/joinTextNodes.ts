import { getCurrenciesForSymbol } from '../../money/currencySymbols';
import { normalizePriceText } from '../../priceText/normalizePriceText';
import type { PageElement, TextNode } from '../document/pageDocument';
import { decodeText } from '../document/queryDocument';

export interface TextSegment {
  text: string;
  separator: string;
  element: PageElement;
}

/** An amount in longer text is part of a description or a review. */
const MAX_SEGMENT_LENGTH = 100;
const MAX_SYMBOL_LENGTH = 4;

const INTEGER_END = /(?:^|[^\d.,])\d+(?:[.,]\d{3})* ?[.,€]?$/;
const FRACTION = /^(?:[.,]|[.,€]? ?\d{2}(?: ?[^\d\s%]{1,3})?)$/;
const FRACTION_CLASS = /cents|decimal|fraction|penn(?:y|ies)/i;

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

/** Converts text nodes to normalized segments, rejoining amounts that are split across elements. */
export function joinTextNodes(textNodes: TextNode[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const node of textNodes) {
    const fullText = decodeText(node.rawText);
    const text = fullText.length > MAX_SEGMENT_LENGTH ? '…' : fullText;
    const previous = segments.at(-1);
    if (previous !== undefined && isFractionOf(previous.text, text, node)) {
      previous.text = appendFraction(previous.text, text);
    } else {
      const separator = getSeparator(previous?.text ?? '', text, node);
      segments.push({ text, separator, element: node.parent });
    }
  }
  return segments.map(segment => ({ ...segment, text: normalizePriceText(segment.text) }));
}
