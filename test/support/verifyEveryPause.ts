type Scenario<Context, Result> = {
  prepare(): Promise<Context>;
  task(context: Context): Promise<Result>;
  /** Runs during one pause of `task`. If it waits for a lock that `task` holds, it ends later. */
  interrupt(context: Context): Promise<unknown>;
  verify(context: Context, outcome: Outcome<Result>): Promise<void>;
};

type Outcome<Result> = {
  result: PromiseSettledResult<Result>;
  /** `interrupt` could not finish while the task was paused. */
  wasBlocked: boolean;
};

/** Longer than a time slice, so that every step ends in a pause. */
const CLOCK_STEP_MS = 100;
let nowMs = performance.now();

/** Resolves to `null` if `task` ends before the pause at `pauseIndex`. */
async function interruptTask<Result>(
  task: () => Promise<Result>,
  pauseIndex: number,
  interrupt: () => Promise<unknown>
): Promise<Outcome<Result> | null> {
  let pauseCount = 0;
  let interruption: Promise<unknown> | undefined;
  let isInterrupting = false;
  let wasBlocked = false;

  function handlePause(resume: () => void) {
    if (pauseCount++ !== pauseIndex) return queueMicrotask(resume);
    isInterrupting = true;
    interruption = interrupt().finally(() => (isInterrupting = false));
    // The test database answers in microtasks, so all work that is not blocked precedes the timer.
    setTimeout(() => {
      wasBlocked = isInterrupting;
      resume();
    });
  }

  const originalNow = performance.now;
  const originalRequestIdleCallback = requestIdleCallback;
  performance.now = () => (nowMs = Math.max(nowMs, originalNow()) + CLOCK_STEP_MS);
  Object.assign(globalThis, { requestIdleCallback: handlePause });
  try {
    const [result] = await Promise.allSettled([task()]);
    await interruption;
    return interruption ? { result, wasBlocked } : null;
  } finally {
    performance.now = originalNow;
    Object.assign(globalThis, { requestIdleCallback: originalRequestIdleCallback });
  }
}

/** Runs the scenario once for every step after which its task can pause. */
export async function verifyEveryPause<Context, Result>(scenario: Scenario<Context, Result>) {
  for (let pauseIndex = 0; ; pauseIndex++) {
    const context = await scenario.prepare();
    const outcome = await interruptTask(
      () => scenario.task(context),
      pauseIndex,
      () => scenario.interrupt(context)
    );
    if (!outcome) return expect(pauseIndex).toBeGreaterThan(0);
    await scenario.verify(context, outcome);
  }
}
