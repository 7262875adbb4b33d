/**
 * One frame. React Native 0.86 ignores it, and runs the callback as soon as its task queue is
 * otherwise empty, also in the background. A browser needs it on a busy or hidden page.
 */
const IDLE_TIMEOUT_MS = 16;

/**
 * Lets pending renders and touches run between the steps of a long task. A timer would wait for
 * the next frame, and Android stops timers in the background. Node has only timers.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve, 0);
    else requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
  });
}
