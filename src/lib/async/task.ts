import { yieldToEventLoop } from './yieldToEventLoop';

/** A long computation. It yields at least every few milliseconds, and composes with `yield*`. */
export type Task<Result> = Generator<void, Result, void>;

const TIME_SLICE_MS = 25;

export class TaskAbortedError extends Error {
  constructor() {
    super('The task was aborted through its signal');
    this.name = 'TaskAbortedError';
  }
}

/** Runs `task` in time slices, between which rendering and input run. */
export async function runTask<Result>(
  task: Task<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = performance.now();

  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;

    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
  throw new TaskAbortedError();
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

const ITEMS_PER_STEP = 200;

export function* visitEach<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Task<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items
      .slice(start, start + ITEMS_PER_STEP)
      .forEach((item, offset) => visitItem(item, start + offset));
    yield;
  }
}
