// What the renderer draws of a crochet piece from afar, and the boxes that hold its yarn.
import type {PieceSurface} from '../piece/FinishedPiece';
import {createTiling} from '../piece/tiles';
import {CELL_KINDS, CELL_OFFSETS, CELL_STRIDE, type Bounds} from '../piece/types';
import {getCrossProduct, type Vec3} from '../vec3';
import type {CrochetNode} from './graph/types';
import type {CrochetLayout} from './layout/layout';
import {getNormal, getTangent, type Pose} from './layout/pose';
import {STITCH_HEIGHTS} from './layout/stitchSizes';

/** A crochet stitch has several times a knitted one's yarn, so a tile has fewer of them. */
const TILE_SIZE = 10;
/** How far yarn reaches beyond the crowns that hold it. */
const YARN_REACH = 8;
const CHAIN_THICKNESS = 4;
/** The spans of yarn in a chain, and those that a post adds per unit of its height. */
const CHAIN_SPAN_COUNT = 13;
const SPANS_PER_HEIGHT = 3;
const {kind: KIND, width: WIDTH, yarnIndex: YARN_INDEX, height: HEIGHT, rowIndex: ROW_INDEX} = CELL_OFFSETS;

export function createCrochetSurface(layout: CrochetLayout): PieceSurface {
  const {graph, poses} = layout;
  const cells = new Float32Array(graph.nodeCount * CELL_STRIDE);
  const normals = new Float32Array(3 * graph.nodeCount);
  let heightSum = 0;
  for (let index = 0; index < poses.length; index++) {
    heightSum += layout.shape[index].posts[0]?.height ?? 0;
    const pose = poses[index];
    writeCell(layout, graph.nodes[index], cells);
    normals[3 * index] = pose.normalX;
    normals[3 * index + 1] = pose.normalY;
    normals[3 * index + 2] = pose.normalZ;
  }
  const tiling = createTiling(graph, TILE_SIZE, nodeIndices => measureBounds(layout, nodeIndices));
  const getAxes = (nodeIndex: number): [Vec3, Vec3] => {
    const tangent = getTangent(poses[nodeIndex]);
    return [tangent, getCrossProduct(getNormal(poses[nodeIndex]), tangent)];
  };
  return {
    tiling,
    cells,
    normals,
    spansPerStitch: (SPANS_PER_HEIGHT * heightSum) / graph.nodeCount + CHAIN_SPAN_COUNT,
    depths: new Float32Array(graph.nodeCount),
    getAxes,
  };
}

/** A stitch's cell reaches from its feet to its crown. A chain's lies along its V, so that it shows as one. */
function writeCell({poses, shape}: CrochetLayout, node: CrochetNode, cells: Float32Array): void {
  const {posts, width} = shape[node.index];
  const {x, y, z, tangentX, tangentY, tangentZ, normalX, normalY, normalZ} = poses[node.index];
  const isChain = posts.length === 0;
  const share = isChain ? 0 : posts[0].share;
  // A node that starts the yarn has no V, so its cell lies along the next one.
  const neighborIndex = node.previousIndex === node.index ? node.index + 1 : node.previousIndex;
  const first = poses[isChain ? neighborIndex : posts[0].target.index];
  const second = isChain ? first : poses[posts[posts.length - 1].target.previousIndex];
  const cell = node.index * CELL_STRIDE;
  const heightX = (cells[cell + HEIGHT] = x - first.x - (second.x - first.x) * share);
  const heightY = (cells[cell + HEIGHT + 1] = y - first.y - (second.y - first.y) * share);
  const heightZ = (cells[cell + HEIGHT + 2] = z - first.z - (second.z - first.z) * share);
  cells[cell] = x - heightX / 2;
  cells[cell + 1] = y - heightY / 2;
  cells[cell + 2] = z - heightZ / 2;
  const thickness = node.side * CHAIN_THICKNESS;
  cells[cell + WIDTH] = isChain ? (normalY * tangentZ - normalZ * tangentY) * thickness : tangentX * width;
  cells[cell + WIDTH + 1] = isChain
    ? (normalZ * tangentX - normalX * tangentZ) * thickness
    : tangentY * width;
  cells[cell + WIDTH + 2] = isChain
    ? (normalX * tangentY - normalY * tangentX) * thickness
    : tangentZ * width;
  // A single crochet shows a V on the side that faced the crocheter, and a bar on the other.
  const isTall = STITCH_HEIGHTS[node.stitchId] >= STITCH_HEIGHTS.hdc;
  cells[cell + KIND] = isChain
    ? CELL_KINDS.chain
    : isTall
      ? CELL_KINDS.post
      : node.side > 0
        ? CELL_KINDS.knit
        : CELL_KINDS.purl;
  cells[cell + YARN_INDEX] = node.yarnIndex;
  cells[cell + ROW_INDEX] = node.courseIndex - 1;
}

/** A node's yarn reaches the previous crown, and the Vs that it and the previous node are worked into. */
function measureBounds({graph: {nodes}, poses, shape}: CrochetLayout, nodeIndices: Int32Array): Bounds {
  let [minX, minY, minZ, maxX, maxY, maxZ] = [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
  const addCrown = ({x, y, z}: Pose): void => {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  };
  const addNode = (nodeIndex: number): void => {
    const {posts} = shape[nodeIndex];
    addCrown(poses[nodeIndex]);
    for (let rank = 0; rank < posts.length; rank++) {
      addCrown(poses[posts[rank].target.index]);
      addCrown(poses[posts[rank].target.previousIndex]);
    }
  };
  for (let offset = 0, lastIndex = -1; offset < nodeIndices.length; offset++) {
    const {index, previousIndex} = nodes[nodeIndices[offset]];
    if (previousIndex !== lastIndex) addNode(previousIndex);
    addNode((lastIndex = index));
  }
  const reach = YARN_REACH;
  return {min: [minX - reach, minY - reach, minZ - reach], max: [maxX + reach, maxY + reach, maxZ + reach]};
}
