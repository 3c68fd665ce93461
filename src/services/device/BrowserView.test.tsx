import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, NativeModules } from 'react-native';
import type { BrowserViewHandle } from '../browser.service';
import { BrowserView } from './BrowserView';

// Only the native module is mocked, so the library's own URL filter and error view are tested too.
jest.mock('react-native-webview', () => {
  jest.requireActual('react-native').NativeModules.RNCWebViewModule = {
    shouldStartLoadWithLockIdentifier: jest.fn(),
  };
  // The prebuilt Android module, which Metro does not use, logs a deprecation warning on import.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const library = jest.requireActual('react-native-webview');
  warnSpy.mockRestore();
  return library;
});

const PAGE_URL = 'https://shop.example/lamp';

function renderBrowserView() {
  const listeners = { onNavigate: jest.fn(), onProgress: jest.fn(), onError: jest.fn() };
  render(
    <BrowserView
      ref={createRef<BrowserViewHandle>()}
      url={PAGE_URL}
      shouldLoadUrl={url => url.startsWith('https:')}
      {...listeners}
    />,
  );
  return listeners;
}

function getNativeView() {
  return screen.UNSAFE_getByType('RNCWebView' as never);
}

function emitNativeEvent(eventName: string, nativeEvent: object) {
  const preventDefault = jest.fn();
  const isDefaultPrevented = () => preventDefault.mock.calls.length > 0;
  const event = { nativeEvent, persist: jest.fn(), preventDefault, isDefaultPrevented };
  fireEvent(getNativeView(), eventName, event);
}

test('loads the page without persistent or third-party cookies', () => {
  renderBrowserView();

  expect(getNativeView().props).toMatchObject({
    newSource: { uri: PAGE_URL },
    incognito: true,
    thirdPartyCookiesEnabled: false,
  });
});

test.each([
  ['https://shop.example/cart', true, true],
  ['intent://open#Intent;end', true, false],
  ['itms-apps://store.example/app', false, false],
])('decides %s with isTopFrame %s as %s, and opens no other app', (url, isTopFrame, shouldLoad) => {
  renderBrowserView();

  emitNativeEvent('shouldStartLoadWithRequest', { url, isTopFrame, lockIdentifier: 7 });

  expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    shouldLoad,
    7,
  );
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('reports the location', () => {
  const { onNavigate } = renderBrowserView();

  emitNativeEvent('loadingFinish', { url: PAGE_URL, canGoBack: true, title: 'Lamp' });

  expect(onNavigate).toHaveBeenCalledWith({ url: PAGE_URL, canGoBack: true });
});

test('reports the progress', () => {
  const { onProgress } = renderBrowserView();

  emitNativeEvent('loadingProgress', { progress: 0.4 });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test("reports a load error instead of showing the library's error view", () => {
  const { onError } = renderBrowserView();

  emitNativeEvent('loadingError', { code: -1009, description: 'Offline' });

  expect(onError).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Error loading page')).toBeNull();
});
