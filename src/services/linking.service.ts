import type { Unsubscribe } from './unsubscribe';

/** The widgets open this URL. */
export const HOME_DEEP_LINK = 'wantwait://home';
/** The share receivers open this URL after they have queued a payload. */
export const SHARE_DEEP_LINK = 'wantwait://share';

export interface Linking {
  /** Reports `wantwait://` URLs. The URL that launched the app is reported once. */
  onDeepLink(listener: (url: string) => void): Unsubscribe;
  openInSystemBrowser(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
