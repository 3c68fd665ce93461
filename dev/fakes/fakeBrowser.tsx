import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ScreenBody } from '../../src/components/Screen';
import { CARD_RADIUS } from '../../src/libs/theme';
import type { Browser, BrowserViewProps } from '../../src/services/browser.service';
import { resolveSampleImageUrl } from '../samples/sampleImages';
import type { FakeDevice } from './fakeDevice';
import { simulateRequest } from './fakeNetwork';

/** Shows one generic shop page for every URL, with a web link and a link to another app. */
export function createFakeBrowser(device: FakeDevice): Browser {
  function BrowserView({
    ref,
    url,
    shouldLoadUrl,
    onNavigate,
    onProgress,
    onError,
  }: BrowserViewProps): ReactElement {
    const [history, setHistory] = useState([url]);
    const currentUrl = history.at(-1) ?? url;
    useImperativeHandle(ref, () => ({ goBack: () => setHistory(history.slice(0, -1)) }));

    const loadPage = useEffectEvent(async () => {
      device.setState({ hasBrowserData: true });
      onNavigate({ url: currentUrl, canGoBack: history.length > 1 });
      onProgress(0.4);
      return (await simulateRequest(device, currentUrl)) ? onProgress(1) : onError();
    });
    useEffect(() => {
      loadPage();
    }, [history]);

    function followLink(linkUrl: string): void {
      if (shouldLoadUrl(linkUrl)) {
        setHistory([...history, linkUrl]);
      }
    }

    return (
      <ScreenBody contentContainerStyle={styles.page}>
        <Image source={{ uri: resolveSampleImageUrl(currentUrl) }} style={styles.image} />
        <AppText variant="heading">Sample shop page</AppText>
        <AppText color="textMuted">{currentUrl}</AppText>
        <Button
          label="Check out"
          variant="secondary"
          onPress={() => followLink('https://pay.example/checkout')}
        />
        <Button
          label="Open the shop’s app"
          variant="text"
          onPress={() => followLink('shop://home')}
        />
      </ScreenBody>
    );
  }

  return { View: BrowserView, clearData: async () => device.setState({ hasBrowserData: false }) };
}

const styles = StyleSheet.create({
  page: { paddingTop: 20, gap: 12 },
  image: { aspectRatio: 1, borderRadius: CARD_RADIUS },
});
