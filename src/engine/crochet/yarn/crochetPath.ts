// Traces the yarn in working order. A stitch's V is the loop that the stitch before it left on the hook, so each node
// adds: the previous stitch's rise, its own head, the previous stitch's exit, and its own body.
import type {SlicedTask} from '../../piece/types';
import {placeArcs, type PlacedPath} from '../../yarn/arcPlacement';
import {YarnPath} from '../../yarn/YarnPath';
import type {CrochetNode} from '../graph/types';
import type {CrochetLayout} from '../layout/layout';
import {FootTracer, holdsBackLeg} from './FootTracer';
import {FrameTable} from './FrameTable';
import {addStageFrames, writeCrownFrames} from './stitchFrames';
import {CROWN, getStitchPlan, TURNING_LEGS, type PlanStep} from './stitchPlans';
import {getCrochetTemplateId} from './templateIds';

const NODES_PER_SLICE = 400;
/** A V whose crown is this far below the previous one bends over that head, and one this far above it climbs. */
const MIN_BEND_DROP = 2.2;
const MIN_CLIMB = 2;
/** A shorter V has no room for points along its legs. */
const MIN_FULL_HEAD_LENGTH = 5.6;

const HEAD = getCrochetTemplateId('head');
const ARCHED_HEAD = getCrochetTemplateId('archedHead');
const FREE_HEAD = getCrochetTemplateId('freeHead');
const CHAIN_HEAD = getCrochetTemplateId('chainHead');
const SHORT_HEAD = getCrochetTemplateId('shortHead');
const FRONT_RIDGE_HEAD = getCrochetTemplateId('frontRidgeHead');
const BACK_RIDGE_HEAD = getCrochetTemplateId('backRidgeHead');
const NO_STAGES: readonly number[] = [];

export function* placeCrochetPath(layout: CrochetLayout): SlicedTask<PlacedPath> {
  const {nodes, courseCount, courseStarts} = layout.graph;
  const frames = new FrameTable(nodes.length);
  for (let courseIndex = 0, sliceStart = 0; courseIndex < courseCount; courseIndex++) {
    writeCrownFrames(layout, courseIndex, frames);
    if (courseStarts[courseIndex] - sliceStart < NODES_PER_SLICE) continue;
    sliceStart = courseStarts[courseIndex];
    yield;
  }
  const tracer = new PathTracer(layout, frames);
  for (let startIndex = 0; startIndex < nodes.length; startIndex += NODES_PER_SLICE) {
    yield;
    nodes.slice(startIndex, startIndex + NODES_PER_SLICE).forEach(node => tracer.addNode(node));
  }
  tracer.addEnding();
  return yield* placeArcs(tracer.path, frames.values, new Float32Array(0));
}

class PathTracer {
  readonly path: YarnPath;
  private readonly feet: FootTracer;
  private ownerIndex = 0;

  constructor(
    private readonly layout: CrochetLayout,
    private readonly frames: FrameTable,
  ) {
    this.path = new YarnPath(layout.graph.nodeCount);
    this.feet = new FootTracer(layout, frames, this.path);
  }

  addNode(node: CrochetNode): void {
    const {index, role} = node;
    const before = this.layout.graph.nodes[index - 1];
    if (index === 0) return this.addStart(node);
    if (role === 'ring') return;
    const isAttached = node.previousIndex === index && before.role !== 'ring';
    if (isAttached) this.fastenOff(before);
    // A new color is drawn through in the last yarn over of the stitch before it.
    const changesYarn = node.yarnIndex !== before.yarnIndex && !isAttached;
    if (changesYarn) this.addNamedArc('endTail', before);
    if (isAttached) this.path.cutYarn();
    if (isAttached || changesYarn || node.courseIndex !== before.courseIndex)
      this.path.setSection(node.yarnIndex, node.courseIndex - 1);
    if (changesYarn) this.addNamedArc('startTail', before);
    this.ownerIndex = index;
    if (isAttached) return this.addNamedArc('startTail', node);
    this.addTopLoop(node, before);
    const plan = getStitchPlan(node.stitchId);
    const stageFrames =
      plan.stages.length > 0 ? addStageFrames(this.layout, node, plan, this.frames) : NO_STAGES;
    this.addSteps(plan.body, node, stageFrames);
  }

  addEnding(): void {
    const {nodes, courses, isGathered} = this.layout.graph;
    const last = nodes[nodes.length - 1];
    if (!isGathered) return this.fastenOff(last);
    const stitches = courses[courses.length - 1].nodes.filter(({role}) => role === 'body');
    this.addSteps(getStitchPlan(last.stitchId).rise, last, NO_STAGES);
    for (const node of stitches) this.feet.addGatherPass(node);
    this.addNamedArc('gatherTail', stitches[stitches.length - 1]);
  }

  private addStart(node: CrochetNode): void {
    this.path.setSection(node.yarnIndex, -1);
    if (node.role === 'slipKnot') return this.addNamedArc('slipKnot', node);
    const {nodes} = this.layout.graph.courses[0];
    this.addNamedArc('ringTail', nodes[nodes.length - 1]);
    for (const name of ['ringBack', 'ringFront']) {
      for (const ringNode of nodes) {
        this.ownerIndex = ringNode.index;
        this.addNamedArc(name, ringNode);
      }
    }
  }

  /** The last loop is pulled through whole, so only its first leg remains. */
  private fastenOff(node: CrochetNode): void {
    this.addSteps(getStitchPlan(node.stitchId).rise, node, NO_STAGES);
    this.addNamedArc('fastenOff', node.role === 'join' ? this.layout.graph.nodes[node.previousIndex] : node);
  }

  private addTopLoop(node: CrochetNode, before: CrochetNode): void {
    const {path} = this;
    const {index} = node;
    const startsOnRing = before.role === 'ring';
    const {rise, exit} =
      before.role === 'turningChain' && !before.opening ? TURNING_LEGS : getStitchPlan(before.stitchId);
    const climb = startsOnRing ? 0 : this.frames.projectOrigin(before.index, index, 2);
    // A turning chain twists, which also carries one leg of its next V below its head.
    const isTwisted = before.role === 'turningChain' && node.role === 'turningChain';
    const isBent = climb < (isTwisted ? MIN_CLIMB : -MIN_BEND_DROP);
    if (startsOnRing) this.addNamedArc('ringRise', node);
    else this.addSteps(rise, before, NO_STAGES);
    path.loopArcs[3 * index] = path.arcCount - 1;
    if (isBent) this.addNamedArc('backBend', before);
    path.loopArcs[3 * index + 1] = path.arcCount;
    path.addArc(this.selectHead(node), index, 0, index);
    if (isBent) this.addNamedArc('frontBend', before);
    path.loopArcs[3 * index + 2] = path.arcCount;
    if (startsOnRing) this.addNamedArc('ringExit', node);
    else this.addSteps(exit, before, NO_STAGES);
    if (climb > MIN_CLIMB && node.posts.length === 0)
      this.addNamedArc(before.posts.length > 0 ? 'stitchBypass' : 'chainBypass', before);
  }

  private selectHead({index, previousIndex, courseIndex, opening, underside, posts}: CrochetNode): number {
    if (underside) return ARCHED_HEAD;
    if (opening) {
      const post = opening.posts[opening.posts.length - 1];
      if (post.loop !== 'both') return holdsBackLeg(post) ? FRONT_RIDGE_HEAD : BACK_RIDGE_HEAD;
      return opening.posts.length > 1 ? ARCHED_HEAD : HEAD;
    }
    const {isGathered, rowCount} = this.layout.graph;
    if (isGathered && courseIndex === rowCount && posts.length > 0) return BACK_RIDGE_HEAD;
    if (this.frames.projectOrigin(index, previousIndex, 1) < MIN_FULL_HEAD_LENGTH) return SHORT_HEAD;
    return posts.length > 0 ? FREE_HEAD : CHAIN_HEAD;
  }

  private addSteps(steps: readonly PlanStep[], node: CrochetNode, stageFrames: readonly number[]): void {
    const {path, ownerIndex} = this;
    for (let index = 0; index < steps.length; index++) {
      const step = steps[index];
      if (step.kind === 'foot') this.feet.addFoot(node.posts[step.targetIndex], step.isReturning, ownerIndex);
      else
        path.addArc(
          step.templateId,
          step.stageIndex === CROWN ? node.index : stageFrames[step.stageIndex],
          0,
          ownerIndex,
        );
    }
  }

  private addNamedArc(name: string, {index}: CrochetNode): void {
    this.path.addArc(getCrochetTemplateId(name), index, 0, this.ownerIndex);
  }
}
