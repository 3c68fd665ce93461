import type { Unsubscribe } from './unsubscribe';

export interface Linking {
  /** Reports `wantwait://` URLs. The URL that launched the app is reported once. */
  onDeepLink(listener: (url: string) => void): Unsubscribe;
  openInSystemBrowser(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
