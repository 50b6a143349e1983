import {MeshBasicMaterial, Raycaster, Vector3, type Mesh} from 'three';

import {getHookCapsules, HOOK_THROAT} from '@engine/tools/hook';
import {createTool} from '@engine/tools/pose';
import {createHookModel} from '@renderer/tools/hook';

import {getToolClearance} from '../support/yarn/motionChecks';

const WORKING_LENGTH = 35;

describe('hook mesh', () => {
  const tool = createTool('hook', 105);
  const mesh = createHookModel(tool, new MeshBasicMaterial()).object as Mesh;
  const positions = mesh.geometry.getAttribute('position');
  const vertices = Array.from({length: positions.count}, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );

  it('stays within one yarn radius of the collision shape wherever yarn touches it', () => {
    const clearances = vertices
      .filter(({x}) => x < WORKING_LENGTH)
      .map(vertex => Math.abs(getToolClearance([vertex.toArray()], getHookCapsules(tool))));
    expect(Math.max(...clearances)).toBeLessThan(1);
  });

  it.each([
    ['lip', [0, 1, 0.01]],
    ['neck', [0, -1, 0.01]],
    ['head', [-1, 0, 0.01]],
  ])('has a face of the %s against a strand in the throat', (_, direction) => {
    const ray = new Raycaster(new Vector3(...HOOK_THROAT), new Vector3(...direction).normalize());
    expect(Math.abs(ray.intersectObject(mesh)[0].distance - 1)).toBeLessThan(0.2);
  });
});
