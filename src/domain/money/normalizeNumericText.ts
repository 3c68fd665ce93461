import { removeInvisibleCharacters } from '../text/removeInvisibleCharacters';

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai, Tibetan and Myanmar digits. */
const NON_ASCII_DIGIT = /[٠-٩۰-۹०-९০-৯๐-๙༠-༩၀-၉]/g;
const ZERO_CODE_POINTS_DESCENDING = [0x1040, 0x0f20, 0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e￠￡￥￦]/g;

/** Replaces the digits of other scripts with ASCII digits. The length does not change. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGIT, digit => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS_DESCENDING.find(zero => zero <= codePoint) ?? codePoint;
    return String(codePoint - zeroCodePoint);
  });
}

/** Rewrites digits, separators, symbols and spaces in their ASCII or half-width forms. */
export function normalizeNumericText(text: string): string {
  return convertDigitsToAscii(removeInvisibleCharacters(text))
    .replace(FULL_WIDTH_CHARACTER, character => character.normalize('NFKC'))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019\u02bc]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
