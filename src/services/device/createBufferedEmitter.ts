import type { Unsubscribe } from '../unsubscribe';

interface BufferedEmitter<Payload> {
  emit(payload: Payload): void;
  subscribe(listener: (payload: Payload) => void): Unsubscribe;
}

/** Buffers payloads that have no listener, as at launch, and passes them to the next subscriber. */
export function createBufferedEmitter<Payload>(): BufferedEmitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  const bufferedPayloads: Payload[] = [];

  return {
    emit(payload) {
      if (listeners.size === 0) {
        bufferedPayloads.push(payload);
      }
      [...listeners].forEach(listener => listener(payload));
    },
    subscribe(listener) {
      listeners.add(listener);
      bufferedPayloads.splice(0).forEach(payload => listener(payload));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
