import type { Widget } from '../widget.service';
import type { Spec } from './specs/NativeWantwaitWidget';

export function createWidget(nativeModule: Spec): Widget {
  return {
    writeSnapshot: snapshot => nativeModule.writeSnapshot(JSON.stringify(snapshot)),
    clearSnapshot: () => nativeModule.clearSnapshot(),
  };
}
