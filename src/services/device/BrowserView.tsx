import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { BrowserViewProps } from '../browser.service';

// WebView passes a URL outside this list to Linking.openURL without calling shouldLoadUrl.
const ORIGIN_WHITELIST = ['*'];

export function BrowserView({
  ref,
  url,
  shouldLoadUrl,
  onNavigate,
  onProgress,
  onError,
}: BrowserViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      thirdPartyCookiesEnabled={false}
      // iOS only. On Android, PermissionDenyingWebViewManager.kt denies the request.
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      originWhitelist={ORIGIN_WHITELIST}
      // On Android a second window has no navigation filter and hands its URL to another app.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onNavigationStateChange={state => onNavigate({ url: state.url, canGoBack: state.canGoBack })}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={event => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        onError();
      }}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
