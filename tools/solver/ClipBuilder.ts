import {interpolateWaypoints} from '@engine/clip/interpolateWaypoints';
import type {Clip, Controls, Script, ToolDefinition} from '@engine/clip/types';
import {CLIP_POINT_SPACING} from '@engine/dimensions';
import {getLocalCapsules, getToolCapsules} from '@engine/tools/capsules';
import {applyToolPose, createTool} from '@engine/tools/pose';
import type {Capsule, Tool} from '@engine/types';
import {getDistance, transformVector, type Vec3} from '@engine/vec3';

import {Simulation} from './Simulation';
import {YarnEditor, type Clock} from './YarnEditor';
import {FINE_POINT_SPACING, YarnRecorder} from './YarnRecorder';

const SUBSTEPS_PER_SAMPLE = 8;
const TRAVEL_PER_SAMPLE = 0.25;
const MIN_SAMPLE_COUNT = 24;
/** Only this much of a needle or hook counts toward a move's travel. Its handle swings much farther. */
const WORKING_LENGTH = 20;
const TRAVEL_PROBES_PER_SPAN = 4;
const MAX_OVERLAP_DEPTH = 0.45;

export type ControlChanges<T extends Controls> = {[Group in keyof T]?: Partial<T[Group]>};

export interface MoveOptions {
  /** By default, derived from the distance travelled. */
  durationMs?: number;
  /** The least number of samples to simulate, for yarn that has farther to go than the tools. */
  minSampleCount?: number;
  /** Held sections follow their shapes exactly, without forces or collisions, and other yarn rests. */
  isKinematic?: boolean;
}

export interface BuiltClip {
  clip: Clip;
  /** One line for each move that squeezed yarn into itself or into a tool. */
  problems: string[];
}

/** Runs a tool script against the yarn simulation and records both as a clip. */
export class ClipBuilder<T extends Controls> {
  /** The current values. Change them only through `moveControls`. */
  readonly controls: T;
  readonly tools: Record<string, Tool>;
  readonly yarn: YarnEditor;
  /** Multiplies the playback speed of the following moves. */
  speed = 1;
  /** Invisible colliders that keep the yarn out of a region. */
  getObstacles: () => Capsule[] = () => [];
  /** Called whenever `controls` has changed, to update whatever is derived from it. */
  readonly controlListeners: (() => void)[] = [];
  private readonly toolDefinitions: ToolDefinition[];
  private readonly simulation = new Simulation();
  private readonly recorder = new YarnRecorder();
  private readonly clock: Clock = {sampleIndex: 0, nextMove: {progress: 0}};
  private readonly script: Script;
  private readonly problems: string[] = [];

  constructor(toolDefinitions: ToolDefinition[], controls: T) {
    this.toolDefinitions = toolDefinitions;
    this.controls = structuredClone(controls);
    this.tools = Object.fromEntries(
      toolDefinitions.map(({name, kind, length}) => [name, createTool(kind, length)]),
    );
    this.yarn = new YarnEditor(this.simulation, this.recorder, this.clock);
    const channels = Object.entries(controls).flatMap(([group, fields]) =>
      Object.keys(fields).map(field => [group, field]),
    );
    this.script = {channels, initialValues: [], steps: []};
    this.poseTools();
  }

  /** Moves made before the first step are simulated but not recorded, so they can prepare the scene. */
  beginStep(id: string): void {
    if (this.script.steps.length === 0) this.script.initialValues = this.getWaypoints([])[0];
    this.script.steps.push({id, moves: []});
  }

  /** Moves smoothly through one or more equally timed waypoints. Each lists only the values that change. */
  moveControls(changes: ControlChanges<T> | ControlChanges<T>[], options: MoveOptions = {}): void {
    const waypoints = this.getWaypoints(Array.isArray(changes) ? changes : [changes]);
    const travel = this.measureTravel(waypoints);
    const sampleCount = Math.max(
      options.minSampleCount ?? MIN_SAMPLE_COUNT,
      Math.ceil(travel / TRAVEL_PER_SAMPLE),
    );
    const durationMs = Math.round((options.durationMs ?? 250 + 150 * Math.sqrt(travel)) / this.speed);
    const step = this.script.steps.at(-1);
    step?.moves.push({durationMs, sampleCount, waypoints: waypoints.slice(1)});

    const sections = this.yarn.getSections();
    const spacing = options.isKinematic ? FINE_POINT_SPACING : CLIP_POINT_SPACING;
    if (options.isKinematic) sections.forEach(section => this.recorder.closeTrack(section));
    for (let index = 0; index < sampleCount; index++) {
      if (step) this.recorder.openMissingTracks(sections, this.clock.sampleIndex++, spacing);
      this.simulation.prepareSubsteps(this.getCapsules());
      for (let substep = 1; substep <= SUBSTEPS_PER_SAMPLE; substep++) {
        this.setProgress(waypoints, (index + substep / SUBSTEPS_PER_SAMPLE) / sampleCount);
        if (options.isKinematic) sections.forEach(section => section.moveToTargets());
        else this.simulation.runSubstep(this.getCapsules());
      }
      sections.forEach(section => section.updateYarnDistance());
      if (step) this.recorder.recordSample(sections);
    }
    this.clock.nextMove = {progress: 0};
    this.reportOverlap();
  }

  /** Lets the yarn respond to pending changes while the tools rest. */
  settleYarn(options: MoveOptions = {}): void {
    this.moveControls({}, {minSampleCount: 2 * MIN_SAMPLE_COUNT, ...options});
  }

  reportProblem(description: string): void {
    const step = this.script.steps.at(-1);
    this.problems.push(
      `${step ? `step=${step.id} moveIndex=${step.moves.length - 1}` : 'set-up'}: ${description}`,
    );
  }

  buildClip(): BuiltClip {
    const yarns = this.simulation.yarns.map(sections => this.recorder.buildTracks(sections));
    return {clip: {tools: this.toolDefinitions, script: this.script, yarns}, problems: this.problems};
  }

  /** Returns the current channel values, followed by the values after each of `changes`. */
  private getWaypoints(changes: ControlChanges<T>[]): number[][] {
    const {channels} = this.script;
    const waypoints = [channels.map(([group, field]) => this.controls[group][field])];
    for (const change of changes) {
      const previous = waypoints[waypoints.length - 1];
      waypoints.push(channels.map(([group, field], index) => change[group]?.[field] ?? previous[index]));
    }
    return waypoints.map(values => values.map(value => Math.round(value * 1000) / 1000));
  }

  private poseTools(): void {
    for (const {name} of this.toolDefinitions) applyToolPose(this.tools[name], this.controls[name]);
  }

  private setProgress(waypoints: number[][], progress: number): void {
    this.clock.nextMove.progress = progress;
    interpolateWaypoints(this.script.channels, waypoints, progress, this.controls);
    this.poseTools();
    for (const listener of this.controlListeners) listener();
  }

  private getCapsules(): Capsule[] {
    return this.getObstacles().concat(...Object.values(this.tools).map(getToolCapsules));
  }

  /** Returns the points that drive the yarn: tools near their tips, pins and held shapes. */
  private getDrivingPoints(): Vec3[] {
    const toolPoints = Object.values(this.tools).flatMap(tool =>
      getLocalCapsules(tool)
        .flatMap(({start, end}) => [start, end])
        .map(([x, y, z]) =>
          transformVector(tool.matrix, [tool.kind === 'hand' ? x : Math.min(x, WORKING_LENGTH), y, z]),
        ),
    );
    const pinPoints = [...this.simulation.pins].map(pin => pin.getTarget());
    const heldPoints = this.yarn.getSections().flatMap(section => section.hold?.getPolyline() ?? []);
    return [...toolPoints, ...pinPoints, ...heldPoints];
  }

  /** Returns the distance that the fastest driving point would cover at its peak speed. */
  private measureTravel(waypoints: number[][]): number {
    const probeCount = TRAVEL_PROBES_PER_SPAN * (waypoints.length - 1);
    let previousPoints = this.getDrivingPoints();
    let maxDistance = 0;
    for (let probeIndex = 1; probeIndex <= probeCount; probeIndex++) {
      this.setProgress(waypoints, probeIndex / probeCount);
      const points = this.getDrivingPoints();
      maxDistance = Math.max(
        maxDistance,
        ...points.map((point, index) => getDistance(point, previousPoints[index])),
      );
      previousPoints = points;
    }
    this.setProgress(waypoints, 0);
    return maxDistance * probeCount;
  }

  private reportOverlap(): void {
    const overlap = this.simulation.deepestOverlap;
    this.simulation.deepestOverlap = null;
    if (!overlap || overlap.depth <= MAX_OVERLAP_DEPTH) return;
    const position = overlap.position.map(value => value.toFixed(1)).join(', ');
    this.reportProblem(`overlap depth=${overlap.depth.toFixed(2)} near [${position}]`);
  }
}
