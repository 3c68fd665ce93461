import type { Category } from '../hold/hold';

/** The Capture form as typed, before validation. */
export interface DraftValues {
  title: string;
  priceText: string;
  currency: string;
  urlText: string;
  note: string;
  category: Category | null;
  imagePath: string | null;
  goalId: string | null;
  cooldownHours: number;
}

export const DRAFT_FIELDS = [
  'title',
  'priceText',
  'currency',
  'urlText',
  'note',
  'category',
  'imagePath',
  'goalId',
  'cooldownHours',
] as const satisfies (keyof DraftValues)[];
export type DraftField = (typeof DRAFT_FIELDS)[number];

export const PRICE_SOURCES = ['user', 'share', 'page', 'uncertain'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

export interface HoldDraft extends DraftValues {
  /** The id of the hold that the draft creates or edits. */
  id: string;
  mode: 'create' | 'edit';
  /** Fields that the user has set, which autofill never overwrites. */
  touchedFields: DraftField[];
  priceSource: PriceSource;
  /** The link whose page filled the form. */
  autofillUrl: string | null;
  /** True when the user kept the draft for later, so Capture does not reopen it at launch. */
  isDeferred: boolean;
}
