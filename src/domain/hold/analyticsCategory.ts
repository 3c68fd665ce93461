import { CATEGORIES, type Category, type Hold } from './hold';

/** A category, or a lowercase note tag with its `#`. */
export type AnalyticsCategory = Category | `#${string}`;

/** Starts a word and is not a number, so neither `page#top` nor `order #12` is a tag. */
const NOTE_TAG = /(?:^|[\s(、。])[#＃](?!\d+(?:[\s.,;:!?)]|$))([^\s#＃.,;:!?()[\]"、。]+)/;

export function isCategory(value: string): value is Category {
  return (CATEGORIES as readonly string[]).includes(value);
}

/** A hold counts under its category, else under the first tag of its note, else under `other`. */
export function getAnalyticsCategory({ category, note }: Hold): AnalyticsCategory {
  if (category !== null) {
    return category;
  }
  const tag = note?.match(NOTE_TAG)?.[1]?.toLowerCase() ?? 'other';
  return isCategory(tag) ? tag : `#${tag}`;
}
