// The frames of crowns and of the stages of tall posts. They narrow and shorten where stitches are crowded, so that
// adjacent stitches stay on their own sides of each other.
import {clamp} from '../../scalars';
import {
  addVectors,
  getCrossProduct,
  getDistance,
  lerpVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '../../vec3';
import {FRAME_STRIDE} from '../../yarn/nodeFrames';
import type {CrochetNode} from '../graph/types';
import type {CrochetLayout} from '../layout/layout';
import {getNormal, getPosition, sampleAnchor, type Pose} from '../layout/pose';
import {CHAIN_CAPACITY, LAYER_HEIGHT, STITCH_HEIGHTS, STITCH_WIDTH} from '../layout/stitchSizes';
import type {FrameTable} from './FrameTable';
import type {Stage, StitchPlan} from './stitchPlans';

/** A crown takes up this share of a change in the length of its Vs, and their legs the rest. */
const WIDTH_SHARE = 0.75;
const MIN_WIDTH_SCALE = 0.7;
const MAX_WIDTH_SCALE = 1.25;
const MIN_HEIGHT_SCALE = 0.75;
const MAX_HEIGHT_SCALE = 1.08;
/** Posts flatten the chains that they are worked around. */
const WRAPPED_CHAIN_SCALE = 0.75;
/** The distances down a post from the crown to its first stage, and between stages. */
const FIRST_STAGE_DEPTH = 4.5;
const STAGE_PITCH = 5.8;
/** The distance from a stage's origin down to its widest point. */
const STAGE_CENTER_DEPTH = 3.5;
const MIN_STAGE_WIDTH_SCALE = 0.5;
/** The distance between the tops of a decrease's posts. */
const JOINED_POST_SPACING = 2.6;
/** A slip stitch's legs come up in front of the V that it holds, and draw its crown that way. */
const MIN_SLIP_HEIGHT = 4.9;
const SLIP_DEPTH = 1.1;

export function writeCrownFrames(layout: CrochetLayout, courseIndex: number, frames: FrameTable): void {
  const {nodes} = layout.graph.courses[courseIndex];
  for (let offset = 0; offset < nodes.length; offset++) {
    const node = nodes[offset];
    if (node.stitchId === 'sl st') frames.setFrame(node.index, getSlipFrame(layout, node));
    else if (node.posts.length > 0) writeStitchFrame(layout, node, frames.values);
    else frames.setFrame(node.index, getChainFrame(layout, node));
  }
}

function measureGap(first: Pose, second: Pose): number {
  const x = first.x - second.x;
  const y = first.y - second.y;
  const z = first.z - second.z;
  return Math.sqrt(x * x + y * y + z * z) || STITCH_WIDTH;
}

function getWidthScale(width: number): number {
  return clamp(1 + WIDTH_SHARE * (width / STITCH_WIDTH - 1), MIN_WIDTH_SCALE, MAX_WIDTH_SCALE);
}

/** Returns the node itself at the end of its yarn. */
function getNextIndex({graph: {nodes}}: CrochetLayout, index: number): number {
  if (nodes[index + 1]?.previousIndex === index) return index + 1;
  return nodes[0].previousIndex === index ? 0 : index;
}

function writeStitchFrame(layout: CrochetLayout, node: CrochetNode, values: Float32Array): void {
  const {poses, shape} = layout;
  const {index, side} = node;
  const pose = poses[index];
  const {x, y, z, tangentX, tangentY, tangentZ, normalX, normalY, normalZ} = pose;
  const width =
    (measureGap(pose, poses[node.previousIndex]) + measureGap(pose, poses[getNextIndex(layout, index)])) / 2;
  const upX = normalY * tangentZ - normalZ * tangentY;
  const upY = normalZ * tangentX - normalX * tangentZ;
  const upZ = normalX * tangentY - normalY * tangentX;
  const {target, share} = shape[index].posts[0];
  const first = poses[target.index];
  const second = poses[target.previousIndex];
  const height =
    (x - first.x - (second.x - first.x) * share) * upX +
    (y - first.y - (second.y - first.y) * share) * upY +
    (z - first.z - (second.z - first.z) * share) * upZ;
  const xScale = side * getWidthScale(width);
  const yScale = clamp(height / STITCH_HEIGHTS[node.stitchId], MIN_HEIGHT_SCALE, MAX_HEIGHT_SCALE);
  const offset = index * FRAME_STRIDE;
  values[offset] = x;
  values[offset + 1] = y;
  values[offset + 2] = z;
  values[offset + 3] = tangentX * xScale;
  values[offset + 4] = tangentY * xScale;
  values[offset + 5] = tangentZ * xScale;
  values[offset + 6] = upX * yScale;
  values[offset + 7] = upY * yScale;
  values[offset + 8] = upZ * yScale;
  values[offset + 9] = normalX * side;
  values[offset + 10] = normalY * side;
  values[offset + 11] = normalZ * side;
}

/**
 * A slip stitch is too short to lean along its course, so it stands square on its foot. One that ends the yarn lies
 * down toward the front.
 */
function getSlipFrame(layout: CrochetLayout, {index, side}: CrochetNode): Vec3[] {
  const {poses, shape} = layout;
  const [anchor] = shape[index].posts;
  const crown = getPosition(poses[index]);
  const foot = sampleAnchor(poses, anchor, getPosition);
  const front = scaleVector(sampleAnchor(poses, anchor, getNormal), side);
  const up = normalizeVector(subtractVectors(crown, foot));
  const isLast = getNextIndex(layout, index) === index;
  const yAxis = isLast ? normalizeVector(addVectors(up, front)) : up;
  const xAxis = normalizeVector(getCrossProduct(yAxis, front));
  const zAxis = getCrossProduct(xAxis, yAxis);
  const height = isLast ? MIN_SLIP_HEIGHT : Math.max(getDistance(crown, foot), MIN_SLIP_HEIGHT);
  const origin = addVectors(foot, scaleVector(yAxis, height), scaleVector(zAxis, isLast ? 0 : SLIP_DEPTH));
  return [origin, xAxis, yAxis, zAxis];
}

/**
 * A chain follows its own V more than the next. The first chain after a turn has made half of that turn, or a quarter
 * if it is the only one, so that it still faces the stitch whose V leaves it.
 */
function getChainFrame(
  layout: CrochetLayout,
  {index, previousIndex, side, opening, space}: CrochetNode,
): Vec3[] {
  const {poses, graph} = layout;
  const origin = getPosition(poses[index]);
  const incoming = normalizeVector(subtractVectors(getPosition(poses[previousIndex]), origin));
  const outgoing = normalizeVector(subtractVectors(origin, getPosition(poses[getNextIndex(layout, index)])));
  const xAxis = normalizeVector(lerpVectors(incoming, outgoing, 1 / 3));
  const front = scaleVector(getNormal(poses[index]), side);
  const up = normalizeVector(getCrossProduct(front, xAxis));
  const isTurning = graph.nodes[previousIndex].side !== side && !opening && !space;
  const inwardShare = graph.nodes[index + 1]?.posts.length ? 1 : 0;
  const yAxis = isTurning
    ? normalizeVector(subtractVectors(getCrossProduct(xAxis, up), scaleVector(up, inwardShare)))
    : up;
  const loadScale = Math.sqrt((opening?.posts.length ?? 0) / CHAIN_CAPACITY);
  const xScale = Math.max(getWidthScale(measureGap(poses[index], poses[previousIndex])), loadScale);
  const yScale = space ? WRAPPED_CHAIN_SCALE : Math.max(loadScale, 1);
  return [origin, scaleVector(xAxis, xScale), scaleVector(yAxis, yScale), getCrossProduct(xAxis, yAxis)];
}

/** Adds the frames of a stitch's stages, along the lines from its crown to its feet. Returns their indices. */
export function addStageFrames(
  layout: CrochetLayout,
  node: CrochetNode,
  plan: StitchPlan,
  frames: FrameTable,
): number[] {
  const restHeight = STITCH_HEIGHTS[node.stitchId];
  const getPostPoint = ({index, posts}: CrochetNode, targetIndex: number, depth: number): Vec3 => {
    const shift = JOINED_POST_SPACING * ((posts.length - 1) / 2 - targetIndex);
    const top = addVectors(frames.getVector(index, 0), scaleVector(frames.getVector(index, 1), shift));
    const foot = sampleAnchor(layout.poses, layout.shape[index].posts[targetIndex], getPosition);
    return lerpVectors(top, foot, depth / restHeight);
  };
  const measureSpacing = (targetIndex: number, step: number, depth: number): number => {
    const neighbor = node.posts[targetIndex + step] ? node : layout.graph.nodes[node.index + step];
    if (neighbor?.role !== 'body' || neighbor.posts.length === 0) return STITCH_WIDTH;
    const otherIndex = neighbor === node ? targetIndex + step : step > 0 ? 0 : neighbor.posts.length - 1;
    const distance = getDistance(
      getPostPoint(node, targetIndex, depth),
      getPostPoint(neighbor, otherIndex, depth),
    );
    return Math.min(distance, STITCH_WIDTH);
  };
  return plan.stages.map(({targetIndex, depth: stageCount}: Stage) => {
    const depth = FIRST_STAGE_DEPTH + LAYER_HEIGHT * (plan.layerCount - 1) + STAGE_PITCH * stageCount;
    const origin = getPostPoint(node, targetIndex, depth);
    const unitAbove = getPostPoint(node, targetIndex, depth - 1);
    const stretch = getDistance(unitAbove, origin);
    const yAxis = scaleVector(subtractVectors(unitAbove, origin), Math.min(MAX_HEIGHT_SCALE / stretch, 1));
    const centerDepth = depth + STAGE_CENTER_DEPTH;
    const spacing = Math.min(
      measureSpacing(targetIndex, -1, centerDepth),
      measureSpacing(targetIndex, 1, centerDepth),
    );
    const xScale = Math.max(spacing / STITCH_WIDTH, MIN_STAGE_WIDTH_SCALE);
    return frames.addUprightFrame(origin, yAxis, frames.getVector(node.index, 3), xScale);
  });
}
