import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Deletes web view cookies, caches and DOM storage, and the HTTP cache of page requests. */
  clearBrowserData(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WantwaitBrowserData');
