import {MathUtils} from 'three';

import {getChartModel} from '@chart/chartModel';
import {parseChartText} from '@chart/chartText';

import {STEP_END_MARGIN, WORKING_SPEED} from '../playback';
import type {Motion, View} from '../types';
import {createPatternMotion, type PatternMotion} from './createPatternMotion';
import {blendViews} from './lessonViews';
import {sumDurations, type Phase} from './phases';
import {HALF_TURN_END} from './turnPhase';

const VIEW_CHANGE_MS = 900;

export interface ChartLessonStep {
  id: string;
  view: View;
  /** A second view, which the step ends in. */
  endView?: View;
  /** Plays at working pace until this many stitches have been finished. Without it, plays one movement. */
  stitchCount?: number;
  /** The last stitch keeps its colors as it settles. */
  endsInColor?: boolean;
}

/** A technique lesson that is a passage of a chart's playback, divided into captioned steps. */
export interface ChartLesson {
  /** The chart as text, top row first. */
  rows: string[];
  start: {rowIndex: number; stitchIndex: number};
  steps: ChartLessonStep[];
}

/** A range of the chart's playback. */
interface Passage {
  startPosition: number;
  endPosition: number;
  durationMs: number;
}

function getMovementDurations(phase: Phase): number[] {
  if (phase.kind === 'clip') return phase.clip.runner.steps.map(step => step.durationMs);
  if (phase.kind === 'turn') return [HALF_TURN_END, 1 - HALF_TURN_END].map(share => share * phase.durationMs);
  return [phase.durationMs];
}

function listMovements(chart: PatternMotion, stepIndex: number): Passage[] {
  const durations = chart.getPhases(stepIndex).flatMap(getMovementDurations);
  const totalMs = durations.reduce((sum, durationMs) => sum + durationMs);
  let elapsedMs = 0;
  return durations.map(durationMs => {
    const startPosition = stepIndex + elapsedMs / totalMs;
    elapsedMs += durationMs;
    return {startPosition, endPosition: stepIndex + elapsedMs / totalMs, durationMs};
  });
}

function listPassages(chart: PatternMotion, {start, steps}: ChartLesson): Passage[] {
  const firstStepIndex = chart.rowStartIndices[start.rowIndex] + start.stitchIndex;
  const movements = Array.from({length: chart.stepCount - firstStepIndex}, (_, offset) =>
    listMovements(chart, firstStepIndex + offset),
  ).flat();
  return steps.map(({stitchCount, endsInColor}) => {
    if (stitchCount === undefined) return movements.shift()!;
    const {startPosition} = movements[0];
    const settleIndex = movements.findIndex(
      ({endPosition}) => endPosition === Math.floor(startPosition) + stitchCount,
    );
    const played = movements.splice(0, settleIndex + 1);
    const endPosition = played[settleIndex].endPosition - (endsInColor ? STEP_END_MARGIN : 0);
    return {startPosition, endPosition, durationMs: sumDurations(played) / WORKING_SPEED};
  });
}

function getView(
  startView: View,
  {view, endView = view}: ChartLessonStep,
  timeMs: number,
  durationMs: number,
): View {
  const changeMs = Math.min(VIEW_CHANGE_MS, durationMs / 2);
  const arrived = blendViews(startView, view, MathUtils.smoothstep(timeMs, 0, changeMs));
  return blendViews(arrived, endView, MathUtils.smoothstep(timeMs, durationMs - changeMs, durationMs));
}

export function createChartLessonMotion(lesson: ChartLesson): Motion {
  const {steps} = lesson;
  const [part] = getChartModel(parseChartText(lesson.rows.join('\n'))).parts;
  const chart = createPatternMotion(part, {colorsYarnOvers: true});
  const passages = listPassages(chart, lesson);
  return {
    stepCount: steps.length,
    rowStartIndices: [],
    getStep: stepIndex => ({
      id: steps[stepIndex].id,
      durationMs: passages[stepIndex].durationMs,
      stitch: null,
    }),
    computeFrame(position) {
      const stepIndex = Math.min(Math.floor(position), steps.length - 1);
      const t = position - stepIndex;
      const {startPosition, endPosition, durationMs} = passages[stepIndex];
      const chartPosition = MathUtils.lerp(startPosition, endPosition, t);
      const keepsColors =
        steps[stepIndex].endsInColor && Math.floor(chartPosition) === Math.floor(endPosition);
      const frame = chart.computeFrame(chartPosition, keepsColors);
      const previous = steps[stepIndex - 1] ?? {view: steps[0].view};
      Object.assign(
        frame.view,
        getView(previous.endView ?? previous.view, steps[stepIndex], t * durationMs, durationMs),
      );
      return frame;
    },
  };
}
