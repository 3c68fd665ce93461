import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Runs the headless task that is registered as `taskKey`, with the data `{ taskId }`. */
  startTask(taskKey: string, taskId: string, timeoutMs: number): void;
}

/** Null on iOS: codegen generates a module whose name ends with `Android` for Android only. */
export default TurboModuleRegistry.get<Spec>('WantwaitHeadlessTaskAndroid');
