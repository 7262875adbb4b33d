import { interpolate } from '@/aviation/math';
import type { Steps } from '@/aviation/steps';

import { yieldToEventLoop } from './yieldToEventLoop';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type TaskOptions = {
  onProgress?: ProgressListener;
  /** Once it is aborted, the task rejects at its next step. */
  signal?: AbortSignal;
};

/** All tasks share it, so that many short ones in a row yield as one long one does. */
let sliceStartMs = 0;

/** Marks the end of a step: reports progress, and yields if the time slice is used up. */
export async function finishStep(options: TaskOptions, fraction: number | void): Promise<void> {
  if (typeof fraction === 'number') options.onProgress?.(fraction);
  if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  if (options.signal?.aborted) throw new Error('The task was aborted');
}

/** Never call it inside a transaction: the recorder's writes would wait for every pause. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  options: TaskOptions = {}
): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await finishStep(options, step.value);
  }
}

/** Returns the options for the stage of a task that takes its progress from `from` to `to`. */
export function getStageOptions(options: TaskOptions, from: number, to: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(interpolate(from, to, fraction)),
  };
}

/** Passes on only the changes of a whole percent, since each call costs the screen a render. */
export function limitToWholePercents(onProgress?: ProgressListener): ProgressListener {
  let reportedPercent: number | null = null;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent === reportedPercent) return;
    reportedPercent = percent;
    onProgress?.(fraction);
  };
}
