import type {LoopGraph} from '../loopGraph';
import {createSpringField, type SpringField} from '../springField';
import {measureCourseGauge, type CourseGauge} from './courseGauge';
import {flareCourses} from './flare';
import {computeRelief, type Relief} from './relief';
import {measureWaleGauge, type WaleGauge} from './waleGauge';

/** How stiffly a loop resists leaning, relative to how stiffly a course resists stretching. */
const SHEAR_WEIGHT = 0.8;

/** A piece reduced to one node per loop. Arrays are indexed by loopIndex. */
export interface StitchMesh {
  graph: LoopGraph;
  relief: Relief;
  courseGauge: CourseGauge;
  waleGauge: WaleGauge;
  x: SpringField;
  y: SpringField;
  /** The sine of each node's anticlockwise rotation about z. */
  sines: Float32Array;
}

/** Returns a mesh with its relief and rest lengths, and every node at x=0, y=0. */
export function createStitchMesh(graph: LoopGraph): StitchMesh {
  const relief = computeRelief(graph);
  const courseGauge = measureCourseGauge(graph, relief);
  flareCourses(graph, courseGauge);
  return {
    graph,
    relief,
    courseGauge,
    waleGauge: measureWaleGauge(graph, relief),
    x: createSpringField(graph, SHEAR_WEIGHT),
    y: createSpringField(graph),
    sines: new Float32Array(graph.loopCount),
  };
}
