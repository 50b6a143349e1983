import {FRAME_INTERVAL_MS} from './FrameScheduler';

/** A shorter wait is only the round trip to the GL thread. */
const MIN_GPU_WAIT_MS = 3;
const LATE_INTERVAL_MS = 1.25 * FRAME_INTERVAL_MS;

/** How many more late frames than punctual ones halve the detail. One stall, such as a compile, does not. */
const MAX_LATE_COUNT = 8;

/** Ten seconds of consecutive punctual frames double it again. */
const RECOVERY_FRAME_COUNT = 600;

const MIN_DETAIL = 1 / 8;

/** Lowers the level of detail while the GPU misses the frame rate. */
export class DetailGovernor {
  /** In [MIN_DETAIL, 1]. */
  detail = 1;
  private previousEndTime = -Infinity;
  private lateCount = 0;
  private punctualCount = 0;

  /** Records the interval, in milliseconds, during which a frame waited for the GPU to take the previous one. */
  recordWait(startTime: number, endTime: number): void {
    // A wait at the full frame rate is for vertical sync, and a long interval without a wait is idle time.
    const isLate = endTime - startTime > MIN_GPU_WAIT_MS && endTime - this.previousEndTime > LATE_INTERVAL_MS;
    this.previousEndTime = endTime;
    this.lateCount = Math.max(this.lateCount + (isLate ? 1 : -1), 0);
    this.punctualCount = isLate ? 0 : this.punctualCount + 1;
    if (this.lateCount === MAX_LATE_COUNT) this.setDetail(Math.max(this.detail / 2, MIN_DETAIL));
    if (this.punctualCount === RECOVERY_FRAME_COUNT) this.setDetail(Math.min(this.detail * 2, 1));
  }

  private setDetail(detail: number): void {
    this.detail = detail;
    this.lateCount = 0;
    this.punctualCount = 0;
  }
}
