import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';

/** Limits `text` to `maxLength` UTF-16 code units, ellipsis included, at a grapheme boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length + ELLIPSIS.length > maxLength) {
      break;
    }
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
