export const FRAME_INTERVAL_MS = 1000 / 60;

/** Display callbacks jitter, and one that is this early still counts as due. */
const TOLERANCE_MS = 2;

/** A longer stall slows the animation down instead of skipping a movement. */
const MAX_ELAPSED_MS = 250;

/** Runs `drawFrame` only on request and while active, at most 60 times a second. */
export class FrameScheduler {
  private requestId: number | null = null;
  private isRequested = false;
  private isActive = false;
  private dueTime = 0;
  /** The time of the last frame, if it requested this one. */
  private previousTime: number | null = null;

  /** `elapsedMs` is the time since the previous frame of a continuous animation, or 0 in its first frame. */
  constructor(private readonly drawFrame: (elapsedMs: number) => void) {}

  requestFrame(): void {
    this.isRequested = true;
    if (this.isActive) this.requestId ??= requestAnimationFrame(this.handleAnimationFrame);
  }

  setActive(isActive: boolean): void {
    if (this.requestId !== null) cancelAnimationFrame(this.requestId);
    this.requestId = null;
    this.previousTime = null;
    this.isActive = isActive;
    this.requestFrame();
  }

  private readonly handleAnimationFrame = (time: number): void => {
    this.requestId = null;
    if (time < this.dueTime - TOLERANCE_MS) return this.requestFrame();
    this.dueTime = Math.max(this.dueTime, time - FRAME_INTERVAL_MS / 2) + FRAME_INTERVAL_MS;
    this.isRequested = false;
    this.drawFrame(Math.min(time - (this.previousTime ?? time), MAX_ELAPSED_MS));
    this.previousTime = this.isRequested ? time : null;
  };
}
