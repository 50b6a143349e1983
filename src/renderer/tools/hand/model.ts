import {Bone, Matrix4, Skeleton, SkinnedMesh, Sphere, Vector3} from 'three';

import {DIGITS, getBoneMatrices} from '@engine/tools/handRig';
import type {Tool} from '@engine/types';

import type {ToolModelFactory} from '../types';
import {BIND_JOINTS} from './cage';
import {buildHandGeometry} from './geometry';

/** Encloses the hand in any pose, measured from the wrist. */
const BOUNDING_RADIUS = 140;

function getSkeletonMatrices(joints: Tool['joints']): Matrix4[] {
  return [new Matrix4(), ...DIGITS.flatMap((_, digitIndex) => getBoneMatrices(digitIndex, joints))];
}

export const createHandModel: ToolModelFactory = (_, material) => {
  const inverses = getSkeletonMatrices(BIND_JOINTS).map(matrix => matrix.invert());
  const bones = inverses.map(() => new Bone());
  for (const bone of bones) bone.matrixAutoUpdate = false;
  const mesh = new SkinnedMesh(buildHandGeometry(), material).add(...bones);
  mesh.bind(new Skeleton(bones, inverses), new Matrix4());
  // Without a sphere, three skins every vertex on the CPU to compute one for depth sorting.
  mesh.boundingSphere = new Sphere(new Vector3(), BOUNDING_RADIUS);
  return {
    object: mesh,
    update({joints}) {
      getSkeletonMatrices(joints).forEach((matrix, index) => bones[index].matrix.copy(matrix));
    },
  };
};
