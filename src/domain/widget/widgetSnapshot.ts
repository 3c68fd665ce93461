/** Swift and Kotlin decode these two types from JSON. Times are epoch milliseconds. */
export interface WidgetHold {
  title: string;
  startsAt: number;
  endsAt: number;
}

export interface WidgetSnapshot {
  savedTotalMinor: number;
  /** The formatted total, such as `$1,323.50`: prefix, integer and suffix concatenated. */
  savedTotalText: string;
  savedTotalPrefix: string;
  savedTotalInteger: string;
  savedTotalSuffix: string;
  isPlus: boolean;
  /** Holds that were ready at `updatedAt`. The widget adds upcoming holds as they end. */
  readyCount: number;
  nextTitle: string | null;
  nextEndsAt: number | null;
  /** At most ten holds that were waiting at `updatedAt`, earliest end first. */
  upcomingHolds: WidgetHold[];
  updatedAt: number;
}
