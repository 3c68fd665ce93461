import { Linking as NativeLinking } from 'react-native';
import type { Linking } from '../linking.service';
import { createEmitter } from '../../libs/utils/emitter';

const DEEP_LINK_PREFIX = 'wantwait://';

export function createLinking(): Linking {
  const deepLinks = createEmitter<string>({ isBuffered: true });

  function handleUrl(url: string | null): void {
    if (url?.startsWith(DEEP_LINK_PREFIX)) {
      deepLinks.emit(url);
    }
  }

  NativeLinking.addEventListener('url', ({ url }) => handleUrl(url));
  NativeLinking.getInitialURL().then(handleUrl);

  return {
    onDeepLink: deepLinks.subscribe,
    openInSystemBrowser: url => NativeLinking.openURL(url),
    openAppSettings: () => NativeLinking.openSettings(),
  };
}
