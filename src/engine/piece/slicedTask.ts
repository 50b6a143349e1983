import type {SlicedTask} from './types';

/** Runs every slice of `task` at once. */
export function finishTask<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
