import {advancePosition, splitPosition, type StepPosition} from '@engine/playback';
import type {Frame, Motion} from '@engine/types';
import {playbackEnded, playbackPaused, playbackStarted, playerOpened, positionCommitted} from './playerSlice';
import type {AppStore} from './store';

/** Holds the playback position between commits to the store, so that a frame causes no React render. */
export class PlaybackController {
  private readonly listeners = new Set<() => void>();
  private position: StepPosition;
  private isScrubbing = false;

  constructor(
    private readonly store: AppStore,
    readonly motion: Motion,
    initialStepIndex: number,
  ) {
    this.position = splitPosition(initialStepIndex, motion.stepCount);
    store.dispatch(playerOpened(this.position));
  }

  /** Calls `listener` whenever a new frame is due, which is after every frame while playing. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns stepIndex + t. */
  getPosition(): number {
    return this.position.stepIndex + this.position.t;
  }

  /** Advances the clock by `elapsedMs` of real time, if playing, and returns the frame at the new position. */
  computeFrame(elapsedMs: number): Frame {
    const {status, speed, isLooping} = this.store.getState().player;
    if (status === 'playing' && !this.isScrubbing) {
      this.setPosition(advancePosition(this.motion, this.position, elapsedMs * speed, isLooping));
      if (this.position.t === 1) {
        this.commitPosition();
        this.store.dispatch(playbackEnded());
      }
    }
    return this.motion.computeFrame(this.getPosition());
  }

  play(): void {
    const {stepIndex, t} = this.position;
    const restartIndex = this.store.getState().player.isLooping ? stepIndex : 0;
    this.seekPosition(t === 1 ? restartIndex : stepIndex + t);
    this.store.dispatch(playbackStarted());
  }

  pause(): void {
    this.commitPosition();
    this.store.dispatch(playbackPaused());
  }

  /** Moves to `position` and holds the clock there until the next seekPosition. */
  scrubPosition(position: number): void {
    this.isScrubbing = true;
    this.setPosition(splitPosition(position, this.motion.stepCount));
  }

  seekPosition(position: number): void {
    this.isScrubbing = false;
    this.setPosition(splitPosition(position, this.motion.stepCount));
    this.commitPosition();
  }

  private setPosition(position: StepPosition): void {
    const hasStepChanged = position.stepIndex !== this.position.stepIndex;
    this.position = position;
    if (hasStepChanged) this.commitPosition();
    this.listeners.forEach(listener => listener());
  }

  private commitPosition(): void {
    this.store.dispatch(positionCommitted(this.position));
  }
}
