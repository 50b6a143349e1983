import {CylinderGeometry, Group, Mesh, SphereGeometry, Vector3} from 'three';

import {getLocalCapsules} from '@engine/tools/capsules';

import type {ToolModelFactory} from './types';

const CYLINDER_AXIS = new Vector3(0, 1, 0);
const direction = new Vector3();

/** Draws a tool as its collision capsules. */
export const createCapsuleModel: ToolModelFactory = (initialTool, material) => {
  const parts = getLocalCapsules(initialTool).map(({startRadius, endRadius}) => [
    new Mesh(new SphereGeometry(startRadius, 14, 10), material),
    new Mesh(new SphereGeometry(endRadius, 14, 10), material),
    new Mesh(new CylinderGeometry(endRadius, startRadius, 1, 14, 1, true), material),
  ]);
  return {
    object: new Group().add(...parts.flat()),
    update(tool) {
      getLocalCapsules(tool).forEach(({start, end}, index) => {
        const [startSphere, endSphere, cylinder] = parts[index];
        direction.subVectors(endSphere.position.set(...end), startSphere.position.set(...start));
        cylinder.position.lerpVectors(startSphere.position, endSphere.position, 0.5);
        cylinder.scale.y = direction.length();
        cylinder.quaternion.setFromUnitVectors(CYLINDER_AXIS, direction.normalize());
      });
    },
  };
};
