import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { getNavigationKind } from '../../domain/link/getNavigationKind';
import { getDisplayHost, isWebUrl, upgradeToHttps } from '../../domain/link/parseLink';
import { useAction } from '../../libs/hooks/useAction';
import { useServices } from '../../libs/hooks/useAppStore';
import { useBackButton } from '../../libs/hooks/useBackButton';
import { useColors } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import type { BrowserViewHandle } from '../../services/browser.service';

export function BrowserScreen({ route }: StackScreenProps<'Browser'>): ReactElement {
  const { t } = useTranslation(['browser', 'common']);
  const colors = useColors();
  const { browser, linking } = useServices();
  const viewRef = useRef<BrowserViewHandle>(null);
  const [startUrl, setStartUrl] = useState(route.params.url);
  const [location, setLocation] = useState({ url: startUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [isAppNoticeVisible, setIsAppNoticeVisible] = useState(false);
  const openExternally = useAction(
    () => linking.openInSystemBrowser(location.url),
    t('openFailed'),
  );
  const canGoBack = location.canGoBack && !hasFailed;

  useBackButton(canGoBack, () => viewRef.current?.goBack());

  function shouldLoadUrl(url: string): boolean {
    const kind = getNavigationKind(url);
    if (kind === 'otherApp') {
      setIsAppNoticeVisible(true);
    }
    return kind === 'page';
  }

  function updateLocation(newLocation: typeof location): void {
    if (!isWebUrl(newLocation.url)) {
      return;
    }
    if (newLocation.url !== location.url) {
      setIsAppNoticeVisible(false);
    }
    setLocation(newLocation);
  }

  function reloadPage(): void {
    setStartUrl(location.url);
    setProgress(0);
    setHasFailed(false);
  }

  return (
    <Screen>
      <ScreenHeader dismissal="close" title={getDisplayHost(location.url)} />
      <View style={[styles.page, { borderColor: colors.border }]}>
        {hasFailed ? (
          <ScreenBody>
            <EmptyState
              icon="cloud-offline-outline"
              title={t('error.title')}
              message={t('error.message')}
            >
              <Button label={t('common:actions.retry')} onPress={reloadPage} />
            </EmptyState>
          </ScreenBody>
        ) : (
          <browser.View
            ref={viewRef}
            url={upgradeToHttps(startUrl)}
            shouldLoadUrl={shouldLoadUrl}
            onNavigate={updateLocation}
            onProgress={setProgress}
            onError={() => setHasFailed(true)}
          />
        )}
        {!hasFailed && progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label={t('progress')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
            style={[
              styles.progress,
              { width: `${progress * 100}%`, backgroundColor: colors.accent },
            ]}
          />
        )}
        {isAppNoticeVisible && (
          <Notice
            icon="open-outline"
            tone="accent"
            message={t('otherApp')}
            action={{
              label: t('common:actions.dismiss'),
              onPress: () => setIsAppNoticeVisible(false),
            }}
            style={styles.notice}
          />
        )}
      </View>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label={t('previousPage')}
          isDisabled={!canGoBack}
          onPress={() => viewRef.current?.goBack()}
        />
        <TextButton label={t('openExternally')} onPress={openExternally} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  progress: { position: 'absolute', minWidth: 24, height: 3 },
  notice: { position: 'absolute', left: 12, right: 12, bottom: 12 },
  toolbar: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
