import type {ChartGrid} from '@chart/types';

import {listLoops} from '../fabric/fabricStrand';
import {buildWorkingGraph} from '../fabric/workingGraph';
import {buildWorkingFabric} from '../fabric/workingFabric';
import {WORKING_SPEED} from '../playback';
import {findFloorIndex} from '../search';
import type {Frame, Motion, MotionStep} from '../types';
import {computeClipFrame} from './clipPhase';
import {KnittingScene} from './KnittingScene';
import {listPhases, sumDurations, type Phase} from './phases';
import {computeSettleFrame} from './settlePhase';
import {computeTurnFrame} from './turnPhase';

export interface ChartMotion extends Motion {
  getPhases(stepIndex: number): Phase[];
  /** With keepsColors, a stitch's colours do not fade as it settles. */
  computeFrame(position: number, keepsColors?: boolean): Frame;
}

function computePhaseFrame(
  scene: KnittingScene,
  stitchIndex: number,
  phase: Phase,
  timeMs: number,
  keepsColors: boolean,
): Frame {
  switch (phase.kind) {
    case 'turn':
      return computeTurnFrame(scene, timeMs / phase.durationMs);
    case 'clip':
      return computeClipFrame(scene, stitchIndex, phase.clip, timeMs);
    case 'settle':
      return computeSettleFrame(scene, stitchIndex, timeMs / phase.durationMs, keepsColors);
  }
}

/** Knits a valid chart, one stitch per step, starting with the cast-on on the left needle. */
export function createChartMotion(grid: ChartGrid, {colorsYarnOvers = false} = {}): ChartMotion {
  const graph = buildWorkingGraph(grid);
  const scene = new KnittingScene(buildWorkingFabric(graph), colorsYarnOvers);
  const castOnCount = graph.courseStarts[1];
  const operations = graph.operations.slice(castOnCount);
  const rowStartIndices = Array.from(
    graph.courseStarts.subarray(1, -1),
    loopIndex => loopIndex - castOnCount,
  );

  function getStitch(stepIndex: number): NonNullable<MotionStep['stitch']> {
    const rowIndex = findFloorIndex(rowStartIndices, stepIndex);
    return {operation: operations[stepIndex], rowIndex, stitchIndex: stepIndex - rowStartIndices[rowIndex]};
  }

  function getPhases(stepIndex: number): Phase[] {
    return listPhases(
      operations[stepIndex],
      operations[stepIndex - 1] ?? null,
      getStitch(stepIndex).stitchIndex === 0,
    );
  }

  return {
    stepCount: operations.length,
    rowStartIndices,
    getPhases,
    getFinalLoops: () => listLoops(graph),
    getStep(stepIndex) {
      const phases = getPhases(stepIndex);
      const totalMs = sumDurations(phases);
      return {
        id: operations[stepIndex],
        durationMs: totalMs / WORKING_SPEED,
        stitch: getStitch(stepIndex),
        turnEnd: phases[0].kind === 'turn' ? phases[0].durationMs / totalMs : undefined,
      };
    },
    computeFrame(position, keepsColors = false) {
      const stepIndex = Math.min(Math.floor(position), operations.length - 1);
      const {rowIndex, stitchIndex} = getStitch(stepIndex);
      scene.row.selectCourse(rowIndex + 1);
      const phases = getPhases(stepIndex);
      let timeMs = (position - stepIndex) * sumDurations(phases);
      let phaseIndex = 0;
      while (phaseIndex < phases.length - 1 && timeMs > phases[phaseIndex].durationMs) {
        timeMs -= phases[phaseIndex++].durationMs;
      }
      return computePhaseFrame(scene, stitchIndex, phases[phaseIndex], timeMs, keepsColors);
    },
  };
}
