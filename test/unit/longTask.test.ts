import { mapInSteps, type Steps } from '@/aviation/steps';
import { getStageOptions, limitToWholePercents, runSteps } from '@/services/longTask';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

let nowMs = performance.now();

/** Each step advances the mocked clock by `stepMs`. */
function* createSteps(stepCount: number, stepMs = 0): Steps<string> {
  for (let index = 1; index <= stepCount; index++) {
    nowMs += stepMs;
    yield index / stepCount;
  }
  return 'result';
}

async function countYields(work: () => Promise<unknown>) {
  // A step that uses up its slice starts the next slice now.
  await runSteps(createSteps(1, 1000));
  const idleCallback = jest.spyOn(globalThis, 'requestIdleCallback');
  await work();
  return idleCallback.mock.calls.length;
}

beforeEach(() => void jest.spyOn(performance, 'now').mockImplementation(() => nowMs));
afterEach(() => jest.restoreAllMocks());

test('a task resolves to the result of its steps', async () => {
  const items = Array.from({ length: 1234 }, (_, index) => index);
  expect(await runSteps(mapInSteps(items, String))).toEqual(items.map(String));
});

test('a task yields once per time slice, not once per step', async () => {
  expect(await countYields(() => runSteps(createSteps(80, 1)))).toBe(10);
});

test('short tasks in a row share a time slice', async () => {
  const yieldCount = await countYields(async () => {
    for (let index = 0; index < 8; index++) await runSteps(createSteps(1, 2));
  });
  expect(yieldCount).toBe(2);
});

test('an aborted task runs no further step', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(runSteps(createSteps(5), { onProgress, signal: controller.signal })).rejects.toThrow(
    'aborted'
  );
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test("a stage's progress covers its part of the task", async () => {
  const onProgress = jest.fn();
  await runSteps(createSteps(2), getStageOptions({ onProgress }, 0.5, 1));
  expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

test('progress within one percent is reported once', () => {
  const onProgress = jest.fn();
  [0, 0.004, 0.011, 0.019, 1].forEach(limitToWholePercents(onProgress));
  expect(onProgress.mock.calls).toEqual([[0], [0.011], [1]]);
});

test('yielding starts no timer, since Android stops timers in the background', async () => {
  const timer = jest.spyOn(globalThis, 'setTimeout');
  await yieldToEventLoop();
  expect(timer).not.toHaveBeenCalled();
});
