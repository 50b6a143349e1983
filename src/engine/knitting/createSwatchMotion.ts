import {createClipMotion} from '../clip/createClipMotion';
import type {Clip} from '../clip/types';
import {blendTransform, deformPoint} from '../deformation';
import {POINT_STRIDE, type Motion} from '../types';
import {SwatchPose} from './swatch';
import {createSwatchStrand} from './swatchStrand';
import {JOINT_POINT_COUNT} from './WorkingRow';
import {appendLead} from './workingYarn';

/** Plays a clip whose yarn continues a swatch. */
export function createSwatchMotion(
  clip: Clip,
  {stitchCount, isYarnCut}: NonNullable<Clip['swatch']>,
): Motion {
  const pose = new SwatchPose();
  const swatch = {...createSwatchStrand(stitchCount), matrix: pose.matrix, deformation: pose.deformation};
  const jointEnd = (swatch.endIndex + 1) * POINT_STRIDE;
  const joint = swatch.points.subarray(jointEnd - JOINT_POINT_COUNT * POINT_STRIDE, jointEnd);
  return createClipMotion(clip, {
    strands: [swatch],
    extraPointCount: JOINT_POINT_COUNT + 1,
    beginStrand(strand, controls) {
      pose.applyControls(controls);
      strand.points.set(joint);
      for (let offset = 0; offset < joint.length; offset += POINT_STRIDE) {
        blendTransform(pose.matrix, 1, strand.points, offset);
        deformPoint(pose.deformation, strand.points, offset);
      }
      strand.pointCount = JOINT_POINT_COUNT;
      strand.startIndex = JOINT_POINT_COUNT - 1;
    },
    endStrand(strand, {feed}) {
      if (!isYarnCut) appendLead(strand, feed);
    },
  });
}
