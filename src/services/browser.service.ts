import type { ComponentType, Ref } from 'react';

export interface BrowserViewHandle {
  goBack(): void;
}

export interface BrowserViewProps {
  ref: Ref<BrowserViewHandle>;
  url: string;
  /** Decides each navigation. A refused URL is neither loaded nor handed to another app. */
  shouldLoadUrl: (url: string) => boolean;
  onNavigate: (location: { url: string; canGoBack: boolean }) => void;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
}

export interface Browser {
  /** A private web view that fills its parent. */
  View: ComponentType<BrowserViewProps>;
  /** Deletes the cookies, caches and storage of web views and page requests. */
  clearData(): Promise<void>;
}
