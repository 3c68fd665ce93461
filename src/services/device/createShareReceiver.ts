import type { ShareReceiver } from '../shareReceiver.service';
import type { Spec } from './specs/NativeWantwaitShareQueue';

export function createShareReceiver(nativeModule: Spec): ShareReceiver {
  return {
    async listPayloads() {
      const payloads = await nativeModule.listPayloads();
      return payloads.sort((first, second) => first.receivedAt - second.receivedAt);
    },
    // On iOS, a promise that is resolved with nil yields undefined.
    readPageHtml: async payloadId => (await nativeModule.readPageHtml(payloadId)) ?? null,
    removePayload: payloadId => nativeModule.removePayload(payloadId),
    clearQueue: () => nativeModule.clearQueue(),
  };
}
