import type { Unsubscribe } from '../../services/unsubscribe';

interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

/** With `isBuffered`, events that had no listener go to the next one, as after a cold start. */
export function createEmitter<Event = void>({ isBuffered = false } = {}): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
    emit(event) {
      if (isBuffered && listeners.size === 0) {
        bufferedEvents.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
  };
}
