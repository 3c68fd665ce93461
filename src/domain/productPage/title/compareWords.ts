/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD = /[\u3040-\u9fff]|[a-z\d\u00c0-\u1fff\uac00-\ud7af]+/g;
const MAX_COMPARED_LENGTH = 250;

export type WordSet = ReadonlySet<string>;

export function splitWords(text: string): WordSet {
  return new Set(text.slice(0, MAX_COMPARED_LENGTH).toLowerCase().match(WORD));
}

function countSharedWords(first: WordSet, second: WordSet): number {
  return Array.from(first).filter(word => second.has(word)).length;
}

/** Returns the share of `words` that `title` contains, from 0 to 1. */
export function getCoverage(words: WordSet, title: WordSet): number {
  return words.size === 0 ? 0 : countSharedWords(words, title) / words.size;
}

/** Returns the highest Dice coefficient of `words` and any of `titles`, from 0 to 1. */
export function getSimilarity(words: WordSet, titles: WordSet[]): number {
  const getCoefficient = (title: WordSet): number =>
    (2 * countSharedWords(words, title)) / (words.size + title.size);
  return words.size === 0 ? 0 : Math.max(0, ...titles.map(getCoefficient));
}
