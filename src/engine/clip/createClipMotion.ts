import {clearStrand, createStrand} from '../strand';
import {applyToolPose, createTool} from '../tools/pose';
import type {Frame, Motion} from '../types';
import {ScriptRunner} from './ScriptRunner';
import type {Clip} from './types';
import {YarnReader} from './YarnReader';

/** Plays a clip that holds a whole scene: one piece of yarn, its tools and a `view` group of controls. */
export function createClipMotion(clip: Clip): Motion {
  const runner = new ScriptRunner(clip.script);
  const yarnReader = new YarnReader(clip.yarns[0]);
  const strand = createStrand(yarnReader.getMaxPointCount());
  const frame: Frame = {
    strands: [strand],
    tools: clip.tools.map(({kind, length}) => createTool(kind, length)),
    view: {x: 0, y: 0, z: 0, radius: 1, yaw: 0, pitch: 0},
  };
  const {steps, controls} = runner;

  return {
    stepCount: steps.length,
    rowStartIndices: [],
    getStep: stepIndex => ({id: steps[stepIndex].id, durationMs: steps[stepIndex].durationMs, stitch: null}),
    computeFrame(position) {
      const stepIndex = Math.min(Math.floor(position), steps.length - 1);
      const {startMs, durationMs} = steps[stepIndex];
      const sample = runner.seekTime(startMs + (position - stepIndex) * durationMs);
      clearStrand(strand);
      yarnReader.appendPoints(sample, strand);
      strand.endIndex = strand.pointCount - 1;
      clip.tools.forEach(({name}, toolIndex) => applyToolPose(frame.tools[toolIndex], controls[name]));
      Object.assign(frame.view, controls.view);
      return frame;
    },
  };
}
