// Relaxes the crowns by gradient descent with momentum. A link keeps its length, and more weakly its direction in the
// axes of its ends, which are fitted to the links in turn. Each axis is written out, since Hermes does not inline.
import {clamp} from '../../scalars';
import type {ChainNeighborhood, CourseLink, Links, PostLink} from './links';
import type {Pose} from './pose';

/** The stiffness of shear and bending, relative to that of stretch. */
const DIRECTION_STIFFNESS = 0.25;
const LENGTH_STIFFNESS = 1 - DIRECTION_STIFFNESS;
/** Momentum builds up over the first sweeps, which settle single stitches, to this share. */
const MAX_INERTIA = 0.88;
const STEP_SIZE = 1;
/** In the fit of a normal, a post weighs its squared height. These are the weights of its last value and a chain's neighbor. */
const NORMAL_INERTIA = 20;
const NEIGHBOR_WEIGHT = 8;
/** Relaxation ends once the root mean square move of a sweep is below this, or after this many node visits. */
const SETTLED_MOVE = 0.03;
/** A larger piece is seen from farther away, so above this node count that move grows in proportion, up to a limit. */
const SETTLED_NODE_COUNT = 450;
const MAX_SETTLED_SCALE = 4;
const VISIT_BUDGET = 100_000;
const MIN_SWEEP_COUNT = 4;
const MAX_SWEEP_COUNT = 200;

export function relaxPoses(poses: Pose[], {courseLinks, postLinks, chains}: Links): void {
  const sweepCount = clamp(VISIT_BUDGET / poses.length, MIN_SWEEP_COUNT, MAX_SWEEP_COUNT);
  const settledMove = SETTLED_MOVE * clamp(poses.length / SETTLED_NODE_COUNT, 1, MAX_SETTLED_SCALE);
  for (let sweep = 1; sweep <= sweepCount; sweep++) {
    pullCourseLinks(courseLinks);
    pullPostLinks(postLinks);
    blendChainNormals(chains);
    fitAxes(poses);
    const move = movePoses(poses, Math.min(sweep / (sweep + 3), MAX_INERTIA));
    if (sweep >= MIN_SWEEP_COUNT && move < settledMove) return;
  }
}

function pullCourseLinks(links: CourseLink[]): void {
  const {sqrt} = Math;
  const endStiffness = DIRECTION_STIFFNESS / 2;
  for (let index = 0, count = links.length; index < count; index++) {
    const {start, end, length, run, isHinged} = links[index];
    const x = end.x - start.x;
    const y = end.y - start.y;
    const z = end.z - start.z;
    const guide = isHinged ? end : start;
    const pull = (LENGTH_STIFFNESS * length) / (sqrt(x * x + y * y + z * z) || 1) - 1;
    const turn = endStiffness * run;
    const forceX = pull * x + turn * (end.tangentX + guide.tangentX);
    const forceY = pull * y + turn * (end.tangentY + guide.tangentY);
    const forceZ = pull * z + turn * (end.tangentZ + guide.tangentZ);
    end.momentumX += forceX;
    end.momentumY += forceY;
    end.momentumZ += forceZ;
    start.momentumX -= forceX;
    start.momentumY -= forceY;
    start.momentumZ -= forceZ;
    const courseX = (x * run) / 2;
    const courseY = (y * run) / 2;
    const courseZ = (z * run) / 2;
    end.courseX += courseX;
    end.courseY += courseY;
    end.courseZ += courseZ;
    guide.courseX += courseX;
    guide.courseY += courseY;
    guide.courseZ += courseZ;
  }
}

function pullPostLinks(links: PostLink[]): void {
  const {sqrt} = Math;
  const stiffness = DIRECTION_STIFFNESS;
  for (let index = 0, count = links.length; index < count; index++) {
    const {target, previous, share, end, length, run, rise, isHinged} = links[index];
    const {tangentX, tangentY, tangentZ, normalX, normalY, normalZ} = end;
    const rest = 1 - share;
    const x = end.x - target.x * rest - previous.x * share;
    const y = end.y - target.y * rest - previous.y * share;
    const z = end.z - target.z * rest - previous.z * share;
    let restX = run * tangentX + rise * (normalY * tangentZ - normalZ * tangentY);
    let restY = run * tangentY + rise * (normalZ * tangentX - normalX * tangentZ);
    let restZ = run * tangentZ + rise * (normalX * tangentY - normalY * tangentX);
    if (!isHinged) {
      // The post lies halfway between the planes of its two ends.
      const {normalX: lowerX, normalY: lowerY, normalZ: lowerZ} = target;
      const depth = (restX * lowerX + restY * lowerY + restZ * lowerZ) / 2;
      restX -= depth * lowerX;
      restY -= depth * lowerY;
      restZ -= depth * lowerZ;
      target.waleX += rise * x;
      target.waleY += rise * y;
      target.waleZ += rise * z;
    }
    const pull = (LENGTH_STIFFNESS * length) / (sqrt(x * x + y * y + z * z) || 1) - 1;
    const forceX = pull * x + stiffness * restX;
    const forceY = pull * y + stiffness * restY;
    const forceZ = pull * z + stiffness * restZ;
    end.momentumX += forceX;
    end.momentumY += forceY;
    end.momentumZ += forceZ;
    target.momentumX -= forceX * rest;
    target.momentumY -= forceY * rest;
    target.momentumZ -= forceZ * rest;
    previous.momentumX -= forceX * share;
    previous.momentumY -= forceY * share;
    previous.momentumZ -= forceZ * share;
    end.courseX += run * x + rise * (y * normalZ - z * normalY);
    end.courseY += run * y + rise * (z * normalX - x * normalZ);
    end.courseZ += run * z + rise * (x * normalY - y * normalX);
    end.waleX += rise * x;
    end.waleY += rise * y;
    end.waleZ += rise * z;
  }
}

/** Gives each chain the wale that is perpendicular to its neighbors' mean normal. */
function blendChainNormals(chains: ChainNeighborhood[]): void {
  for (let index = 0; index < chains.length; index++) {
    const {pose, neighbors} = chains[index];
    const {tangentX, tangentY, tangentZ} = pose;
    pose.waleX = pose.waleY = pose.waleZ = 0;
    for (let rank = 0; rank < neighbors.length; rank++) {
      const {normalX, normalY, normalZ} = neighbors[rank];
      pose.waleX += NEIGHBOR_WEIGHT * (normalY * tangentZ - normalZ * tangentY);
      pose.waleY += NEIGHBOR_WEIGHT * (normalZ * tangentX - normalX * tangentZ);
      pose.waleZ += NEIGHBOR_WEIGHT * (normalX * tangentY - normalY * tangentX);
    }
  }
}

/** A normal never reverses, so a stitch that is folded over unfolds. */
function fitAxes(poses: Pose[]): void {
  const {sqrt} = Math;
  const inertia = NORMAL_INERTIA;
  for (let index = 0, count = poses.length; index < count; index++) {
    const pose = poses[index];
    const {courseX, courseY, courseZ, waleX, waleY, waleZ, normalX, normalY, normalZ} = pose;
    const courseLength = sqrt(courseX * courseX + courseY * courseY + courseZ * courseZ);
    if (courseLength === 0) continue;
    const tangentX = (pose.tangentX = courseX / courseLength);
    const tangentY = (pose.tangentY = courseY / courseLength);
    const tangentZ = (pose.tangentZ = courseZ / courseLength);
    let x = tangentY * waleZ - tangentZ * waleY;
    let y = tangentZ * waleX - tangentX * waleZ;
    let z = tangentX * waleY - tangentY * waleX;
    if (x * normalX + y * normalY + z * normalZ < 0) x = y = z = 0;
    const overlap = normalX * tangentX + normalY * tangentY + normalZ * tangentZ;
    x += inertia * (normalX - overlap * tangentX);
    y += inertia * (normalY - overlap * tangentY);
    z += inertia * (normalZ - overlap * tangentZ);
    const length = sqrt(x * x + y * y + z * z) || 1;
    pose.normalX = x / length;
    pose.normalY = y / length;
    pose.normalZ = z / length;
    pose.courseX = pose.courseY = pose.courseZ = pose.waleX = pose.waleY = pose.waleZ = 0;
  }
}

/** Returns the root mean square move. */
function movePoses(poses: Pose[], inertia: number): number {
  const stepSize = STEP_SIZE;
  let sum = 0;
  for (let index = 0, count = poses.length; index < count; index++) {
    const pose = poses[index];
    const {momentumX, momentumY, momentumZ} = pose;
    const step = stepSize / (pose.mass || 1);
    pose.x += step * momentumX;
    pose.y += step * momentumY;
    pose.z += step * momentumZ;
    pose.momentumX = inertia * momentumX;
    pose.momentumY = inertia * momentumY;
    pose.momentumZ = inertia * momentumZ;
    sum += step * step * (momentumX * momentumX + momentumY * momentumY + momentumZ * momentumZ);
  }
  return Math.sqrt(sum / poses.length);
}
