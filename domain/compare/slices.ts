/** Long work that pauses often, so that whoever runs it can let the screen draw. */
export type Steps<Result = void> = Generator<void, Result, void>;

export interface Cancellation {
  readonly aborted: boolean;
}

const SLICE_MILLISECONDS = 12;

/** Runs the work a frame's worth at a time, and rejects once it is cancelled. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  signal?: Cancellation,
): Promise<Result> {
  while (!signal?.aborted) {
    const deadline = Date.now() + SLICE_MILLISECONDS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
    await new Promise<void>(resume => setTimeout(resume, 0));
  }
  throw new Error('The work was cancelled');
}

/** For items so quick that pausing after each would cost more than the work. */
export const MANY_PER_STEP = 64;

export function* mapInSteps<Item, Result>(
  items: Item[],
  change: (item: Item, index: number) => Result,
  perStep = 1,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(change(items[index], index));
    if (index % perStep === 0) yield;
  }
  return results;
}
