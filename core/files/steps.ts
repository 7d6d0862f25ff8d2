/** A long job. It yields the share that is done, so that its caller can let the screen draw. */
export type Steps<Result> = Generator<number, Result>;

/** Runs a job as the part of a larger one that lies between two shares. */
export function* part<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Runs a job in one go. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
