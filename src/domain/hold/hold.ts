export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;

export const CATEGORIES = [
  'clothes',
  'tech',
  'home',
  'beauty',
  'hobbies',
  'food',
  'travel',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const HOLD_STATUSES = ['waiting', 'ready', 'skipped', 'bought'] as const;
export type HoldStatus = (typeof HOLD_STATUSES)[number];
export type Decision = Extract<HoldStatus, 'skipped' | 'bought'>;

/** The fields that the user enters in Capture. */
export interface HoldInput {
  title: string;
  /** Minor units of `currency`. */
  price: number;
  currency: string;
  url: string | null;
  note: string | null;
  category: Category | null;
  /** A file name in the photo directory. */
  imagePath: string | null;
  goalId: string | null;
  cooldownHours: number;
}

/** Times are epoch milliseconds. */
export interface Hold extends HoldInput {
  id: string;
  createdAt: number;
  /** Changed only by the user's own actions. Import keeps the record with the later value. */
  updatedAt: number;
  cooldownStartedAt: number;
  endsAt: number;
  extensionsUsed: number;
  status: HoldStatus;
  decidedAt: number | null;
  priceAlertOn: boolean;
  lastCheckedPrice: number | null;
  lastCheckedAt: number | null;
  priceCheckFailureCount: number;
  /** The id of the current cooldown's reminder. Null once the hold is decided. */
  notificationId: string | null;
}

export interface DecidedHold extends Hold {
  status: Decision;
  decidedAt: number;
}
