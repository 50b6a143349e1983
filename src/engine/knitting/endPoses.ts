import type {Operation} from '@chart/types';

import {COURSE_HEIGHT, LOOP_SPACING} from '../dimensions';
import {DRAW_DIRECTIONS, PARENT_LAYERS} from './operationLayers';
import {addVectors, subtractVectors, type Vec3} from '../vec3';
import {getClosedHead, getLiveLoop} from './restShapes';
import {getRestYarn, RIGHT_REST_NODE, YARN_SIDES} from './stage';

/** The z distance between the ports of adjacent layers, which lets a decrease's legs cross. */
const PORT_LAYER_DEPTH = 2.8;

/** The yarn at the end of an operation's clip. The solver pulls it here, and playback continues from here. */
export interface EndPose {
  /** The new loop's node, a little above its row. */
  node: Vec3;
  newLoop: Vec3[];
  /** Counted from the left needle's tip. */
  parents: {head: Vec3[]; portZ: number}[];
  anchor: Vec3;
  feed: Vec3;
}

function computeEndPose(operation: Operation): EndPose {
  const layers = PARENT_LAYERS[operation];
  const parentCount = layers.length;
  const face = DRAW_DIRECTIONS[operation];
  const side = YARN_SIDES[operation][1];
  const raisedNode: Vec3 = [
    1 - ((parentCount - 1) * LOOP_SPACING) / 2,
    COURSE_HEIGHT - 0.3 + 2 * parentCount,
    0,
  ];
  const node = parentCount === 0 ? RIGHT_REST_NODE : raisedNode;
  const newLoop = getLiveLoop(node, parentCount, face);
  return {
    node,
    newLoop,
    parents: layers.map(layer => ({
      head: getClosedHead(node, parentCount, layer, face),
      portZ: face * ((parentCount - 1) / 2 - layer) * PORT_LAYER_DEPTH,
    })),
    anchor: addVectors(newLoop[newLoop.length - 1], [-1, 0, 2 * side]),
    feed: addVectors(getRestYarn(side)[1], subtractVectors(node, RIGHT_REST_NODE)),
  };
}

const endPoses: Partial<Record<Operation, EndPose>> = {};

export function getEndPose(operation: Operation): EndPose {
  return (endPoses[operation] ??= computeEndPose(operation));
}
