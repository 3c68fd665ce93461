declare const requestIdleCallback: ((callback: () => void) => unknown) | undefined;

/**
 * Lets pending input and rendering run. React Native queues an idle callback on its own scheduler,
 * whereas its `setTimeout` waits for a frame and pauses in the background on Android, and its
 * `setImmediate` is a microtask. Node has no idle callback, and its `setImmediate` does yield.
 */
export function yieldToEventLoop(): Promise<void> {
  const schedule = typeof requestIdleCallback === 'function' ? requestIdleCallback : setImmediate;
  return new Promise(resolve => schedule(() => resolve()));
}
