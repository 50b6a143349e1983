import fc from 'fast-check';
import {Frustum, Matrix4, Vector3} from 'three';
import {loadMotion} from '@engine/loadMotion';
import {getControlPoints} from '@engine/strand';
import {DEFAULT_ORBIT} from '@renderer/orbit';
import {OrbitCamera} from '@renderer/OrbitCamera';
import {getChunkIndex} from '@renderer/yarn/chunkGeometry';
import {ChunkTree} from '@renderer/yarn/ChunkTree';
import {selectDetailLevels, TUBE_LEVELS} from '@renderer/yarn/detailLevels';
import {createRandomChart} from '../support/randomCharts';

const motion = loadMotion({grid: createRandomChart({seed: 3, width: 40, height: 40, codes: ['K', 'P']})});
const strand = motion
  .computeFrame(motion.stepCount)
  .strands.reduce((longest, other) => (other.pointCount > longest.pointCount ? other : longest));
const chunkIndices = new Uint16Array(getChunkIndex(strand.pointCount - 1) + 1);
const tree = new ChunkTree(strand, chunkIndices);

function cullFrame(position, orbit) {
  const camera = new OrbitCamera();
  camera.setViewportSize(390, 420);
  camera.setPose(motion.computeFrame(position).view, orbit, false);
  const projection = new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
  const count = tree.selectChunks(projection, 0, chunkIndices.length - 1);
  return {
    frustum: new Frustum().setFromProjectionMatrix(projection),
    keptChunks: new Set(chunkIndices.subarray(0, count)),
  };
}

function findCulledPointsInView(position, orbit) {
  const {frustum, keptChunks} = cullFrame(position, orbit);
  return getControlPoints(strand).filter(
    (point, index) => !keptChunks.has(getChunkIndex(index)) && frustum.containsPoint(new Vector3(...point)),
  );
}

test('no control point in view is culled after a seek to any position and angle', () => {
  const getRange = (min, max) => fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);
  const orbits = fc.record({yaw: getRange(-3, 3), pitch: getRange(-2, 2), distance: getRange(0.5, 3)});
  fc.assert(
    fc.property(getRange(0, motion.stepCount), orbits, (position, orbit) => {
      expect(findCulledPointsInView(position, orbit)).toEqual([]);
    }),
    {seed: 1, numRuns: 40},
  );
});

test('no control point in view is culled while playing through a turn', () => {
  const turnIndex = motion.rowStartIndices.at(-1);
  for (let position = turnIndex - 1; position < turnIndex + 1; position += 0.008) {
    expect(findCulledPointsInView(position, DEFAULT_ORBIT)).toEqual([]);
  }
});

test('between stitches, the default view of a large fabric has tubes at the needles', () => {
  const {keptChunks} = cullFrame(motion.stepCount - 20, DEFAULT_ORBIT);
  const chunkCounts = motion
    .computeFrame(motion.stepCount - 20)
    .strands.map(other => (other === strand ? keptChunks.size : getChunkIndex(other.pointCount) + 1));
  expect(TUBE_LEVELS).toContain(selectDetailLevels(chunkCounts, 25, 1).near);
});
