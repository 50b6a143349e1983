import {MathUtils} from 'three';

import {findFloorIndex} from '../search';
import {interpolateWaypoints} from './interpolateWaypoints';
import type {Controls, Move, Script} from './types';

export interface TimedStep {
  id: string;
  startMs: number;
  durationMs: number;
}

/** Evaluates a tool script at any time. */
export class ScriptRunner {
  readonly controls: Controls = {};
  readonly steps: TimedStep[] = [];
  readonly durationMs: number;
  /** Here `waypoints` includes the move's start. */
  private readonly moves: (Move & {startSample: number})[] = [];
  private readonly moveStartTimes: number[] = [];
  private readonly channels: Script['channels'];

  constructor({channels, initialValues, steps}: Script) {
    this.channels = channels;
    for (const [group] of channels) this.controls[group] = {};
    let timeMs = 0;
    let startSample = 0;
    let startValues = initialValues;
    for (const {id, moves} of steps) {
      const startMs = timeMs;
      for (const move of moves) {
        this.moves.push({...move, startSample, waypoints: [startValues, ...move.waypoints]});
        this.moveStartTimes.push(timeMs);
        timeMs += move.durationMs;
        startSample += move.sampleCount;
        startValues = move.waypoints[move.waypoints.length - 1];
      }
      this.steps.push({id, startMs, durationMs: timeMs - startMs});
    }
    this.durationMs = timeMs;
  }

  /** Sets `controls` for `timeMs` and returns the fractional sample index at which to read the yarn. */
  seekTime(timeMs: number): number {
    const moveIndex = findFloorIndex(this.moveStartTimes, timeMs);
    const move = this.moves[moveIndex];
    const progress = MathUtils.smoothstep(timeMs - this.moveStartTimes[moveIndex], 0, move.durationMs);
    interpolateWaypoints(this.channels, move.waypoints, progress, this.controls);
    return move.startSample + progress * move.sampleCount;
  }
}
