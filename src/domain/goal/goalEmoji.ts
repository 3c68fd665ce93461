import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_GOAL_EMOJI_LENGTH } from './goal';

const KEYCAP_EMOJI = /^[\d#*]\ufe0f?\u20e3$/;

export function isSingleEmoji(text: string): boolean {
  const codePoint = text.codePointAt(0);
  if (codePoint === undefined || text.length > MAX_GOAL_EMOJI_LENGTH || countGraphemes(text) > 1) {
    return false;
  }
  // Flags have emoji presentation, but are not pictographic.
  return (
    isExtendedPictographic(codePoint) || isEmojiPresentation(codePoint) || KEYCAP_EMOJI.test(text)
  );
}

/** Returns the emoji that ends `text`, or null when it ends with anything else. */
export function findTrailingEmoji(text: string): string | null {
  const lastGrapheme = [...splitGraphemes(text.trimEnd())].at(-1) ?? '';
  return isSingleEmoji(lastGrapheme) ? lastGrapheme : null;
}
