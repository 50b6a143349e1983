import fc from 'fast-check';
import {Frustum, Matrix4, Vector3} from 'three';
import {loadMotion} from '@engine/loadMotion';
import {getControlPoints} from '@engine/strand';
import {OrbitCamera} from '@renderer/OrbitCamera';
import {getChunkIndex} from '@renderer/yarn/chunkGeometry';
import {ChunkTree} from '@renderer/yarn/ChunkTree';
import {selectDetailLevel} from '@renderer/yarn/detailLevels';
import {createRandomChart} from '../support/randomCharts';

const motion = loadMotion({grid: createRandomChart({seed: 3, width: 40, height: 40, codes: ['K', 'P']})});

function cullLongestStrand(position, orbit) {
  const {strands, view} = motion.computeFrame(position);
  const strand = strands.reduce((longest, other) =>
    other.pointCount > longest.pointCount ? other : longest,
  );
  const camera = new OrbitCamera();
  camera.setViewportSize(390, 420);
  camera.setPose(view, orbit, false);
  const projection = new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
  const chunks = new Uint16Array(getChunkIndex(strand.pointCount - 1) + 1);
  const count = new ChunkTree(strand).collectVisibleChunks(projection, 0, chunks.length - 1, chunks);
  return {strand, projection, keptChunks: new Set(chunks.subarray(0, count))};
}

test('no control point in view is culled, at any position and angle', () => {
  const getRange = (min, max) => fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);
  const orbits = fc.record({yaw: getRange(-3, 3), pitch: getRange(-2, 2), distance: getRange(0.5, 3)});
  fc.assert(
    fc.property(getRange(0, motion.stepCount), orbits, (position, orbit) => {
      const {strand, projection, keptChunks} = cullLongestStrand(position, orbit);
      const frustum = new Frustum().setFromProjectionMatrix(projection);
      const culledPoints = getControlPoints(strand).filter(
        (_, index) => !keptChunks.has(getChunkIndex(index)),
      );
      expect(culledPoints.filter(point => frustum.containsPoint(new Vector3(...point)))).toEqual([]);
    }),
    {seed: 1, numRuns: 40},
  );
});

test('the default view of a large fabric keeps few enough chunks for the finest detail', () => {
  const {keptChunks} = cullLongestStrand(motion.stepCount - 20.5, {
    yaw: 0,
    pitch: 0,
    distance: 1,
  });
  expect(selectDetailLevel(keptChunks.size, 25)).toBe(selectDetailLevel(1, Infinity));
});
