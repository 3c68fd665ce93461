export interface AppInfo {
  version: string;
  /** BCP 47 tag for formatting amounts and dates, such as `de-DE`. */
  locale: string;
  /** ISO 4217 code of the device's region, or null when the region has none. */
  localeCurrency: string | null;
  uses24HourClock: boolean;
}
