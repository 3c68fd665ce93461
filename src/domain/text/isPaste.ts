/** Longer than a keyboard's ".com" key, and shorter than any product link. */
const MIN_PASTE_LENGTH = 8;

/** TextInput has no paste event, so a paste is recognized by the length of the inserted text. */
export function isPaste(previousText: string, text: string): boolean {
  const maxCommonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - prefixLength - suffixLength >= MIN_PASTE_LENGTH;
}
