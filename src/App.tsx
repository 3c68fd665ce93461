import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionFailureProvider } from './components/ActionFailureProvider';
import { FormatterProvider } from './components/FormatterProvider';
import { ThemeProvider } from './components/ThemeProvider';
import { AppStoreContext, useAppState, useAppStore } from './libs/hooks/useAppStore';
import { i18n } from './libs/i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen } from './screens/Recovery/RenderErrorScreen';
import { UnreadableDataScreen } from './screens/Recovery/UnreadableDataScreen';
import type { AppStore } from './store/appStore';
import { startForegroundUpdates } from './store/foregroundUpdates';

interface AppProps {
  /** Also carries the services. */
  store: AppStore;
}

export function App({ store }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AppStoreContext value={store}>
          <ThemeProvider>
            <FormatterProvider>
              <ActionFailureProvider>
                <AppContent />
              </ActionFailureProvider>
            </FormatterProvider>
          </ThemeProvider>
        </AppStoreContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const store = useAppStore();
  const loadStatus = useAppState(state => state.loadStatus);

  useEffect(() => {
    store.loadData().then(() => store.services.splashScreen.hide());
  }, [store]);
  useEffect(
    () => (loadStatus === 'loaded' ? startForegroundUpdates(store) : undefined),
    [store, loadStatus],
  );

  if (loadStatus === 'loading') {
    // The native splash screen is still showing.
    return null;
  }
  if (loadStatus !== 'loaded') {
    return <UnreadableDataScreen error={loadStatus} />;
  }
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      <RootNavigator />
    </ErrorBoundary>
  );
}
