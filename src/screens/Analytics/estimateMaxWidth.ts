/** The mean width of a character of Inter in amounts and dates, in em. */
const CHARACTER_WIDTH_EM = 0.56;

/** East Asian characters and symbols, which are counted twice. */
const FULL_WIDTH_CHARACTER = /[\u3001-\ud7af\uff01-\uffe6]/g;

/** Estimates the width of the longest of `texts`, so that layout needs no measuring pass. */
export function estimateMaxWidth(texts: string[], fontSize: number): number {
  const lengths = texts.map(text => text.length + (text.match(FULL_WIDTH_CHARACTER)?.length ?? 0));
  return Math.max(...lengths) * fontSize * CHARACTER_WIDTH_EM;
}
