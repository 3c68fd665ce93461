import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Both methods also redraw the widgets. */
export interface Spec extends TurboModule {
  /** `snapshotJson` is a serialized `WidgetSnapshot`. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WantwaitWidget');
