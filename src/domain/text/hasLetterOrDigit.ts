/** Every script's letters, without punctuation, symbols and emoji. */
const LETTER_OR_DIGIT = /[\w\u00c0-\u1fff\u3040-\ud7ff\uff10-\uff9d]/;

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}
