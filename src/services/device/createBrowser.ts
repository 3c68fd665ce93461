import type { Browser } from '../browser.service';
import { BrowserView } from './BrowserView';
import type { Spec } from './specs/NativeWantwaitBrowserData';

export function createBrowser(nativeModule: Spec): Browser {
  return { View: BrowserView, clearData: () => nativeModule.clearBrowserData() };
}
