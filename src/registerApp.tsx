import type { ComponentType, ReactElement, ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services/services';
import { createAppStore } from './store/appStore';
import { registerBackgroundHandlers } from './store/backgroundHandlers';

/** Each entry point calls this once, at module level, with its own services. */
export function registerApp(
  services: Services,
  InsetsProvider: ComponentType<{ children: ReactNode }> = SafeAreaProvider,
): void {
  const store = createAppStore(services);
  registerBackgroundHandlers(store);

  function Root(): ReactElement {
    return (
      <InsetsProvider>
        <App store={store} />
      </InsetsProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
