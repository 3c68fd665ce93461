const NON_ASCII_CHARACTER = /[^\s!-~]/;
const DIACRITIC = /[\u0300-\u036f]/g;

/** Matches text that contains every word of `query`, ignoring case, accents and curly quotes. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/);
  return text => {
    const foldedText = foldText(text);
    return words.every(word => foldedText.includes(word));
  };
}

function foldText(text: string): string {
  // Normalization crosses into native code on Hermes, so ASCII text skips it.
  const plainText = NON_ASCII_CHARACTER.test(text)
    ? text.normalize('NFKD').replace(DIACRITIC, '').replace(/[‘’]/g, "'").replace(/[“”]/g, '"')
    : text;
  return plainText.toLowerCase();
}
