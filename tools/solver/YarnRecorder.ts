import {MathUtils} from 'three';

import type {Track} from '@engine/clip/types';
import {POINT_STRIDE} from '@engine/types';

import {buildPoseBlocks} from './keyPoses';
import {resamplePolyline} from './polyline';
import type {Section} from './Section';

/** For a pose that playback must match exactly. */
export const FINE_POINT_SPACING = 0.9;
/** A new track starts when the spacing of the control points has changed by more than this. */
const MAX_SPACING_DECREASE = 0.45;
const MAX_SPACING_INCREASE = 0.35;

interface OpenTrack {
  startSample: number;
  spacing: number;
  pointCount: number;
  poses: Float32Array[];
}

function capturePose(section: Section, pointCount: number): Float32Array {
  const startDistance = section.particles[0].yarnDistance;
  const endDistance = section.particles[section.particles.length - 1].yarnDistance;
  const pose = new Float32Array(pointCount * POINT_STRIDE);
  resamplePolyline(section.getPoints(), pointCount).forEach((point, pointIndex) => {
    pose.set(point, pointIndex * POINT_STRIDE);
    pose[pointIndex * POINT_STRIDE + 3] = MathUtils.lerp(
      startDistance,
      endDistance,
      pointIndex / (pointCount - 1),
    );
  });
  return pose;
}

/** Collects each section's pose at every sample and turns them into tracks. */
export class YarnRecorder {
  private readonly openTracks = new Map<Section, OpenTrack>();
  private readonly closedTracks = new Map<Section, Track[]>();

  /** Starts a track at `sampleIndex` for each section that has none. */
  openMissingTracks(sections: readonly Section[], sampleIndex: number, spacing: number): void {
    for (const section of sections) {
      if (this.openTracks.has(section)) continue;
      const pointCount = Math.max(1, Math.round(section.getLength() / spacing)) + 1;
      this.openTracks.set(section, {
        startSample: sampleIndex,
        spacing,
        pointCount,
        poses: [capturePose(section, pointCount)],
      });
    }
  }

  recordSample(sections: readonly Section[]): void {
    for (const section of sections) {
      const {spacing, pointCount, poses} = this.openTracks.get(section)!;
      if (section.isFrozen) {
        poses.push(poses[poses.length - 1]);
        continue;
      }
      const length = section.getLength();
      poses.push(capturePose(section, pointCount));
      const spanCount = pointCount - 1;
      const isTooDense = length < spanCount * (spacing - MAX_SPACING_DECREASE) - 1;
      if (isTooDense || length > spanCount * (spacing + MAX_SPACING_INCREASE) + 1) this.closeTrack(section);
    }
  }

  closeTrack(section: Section): void {
    const openTrack = this.openTracks.get(section);
    if (!openTrack) return;
    this.openTracks.delete(section);
    const {startSample, poses} = openTrack;
    const track: Track = {
      startSample,
      endSample: startSample + poses.length - 1,
      roleChanges: [...section.roleChanges],
      blocks: buildPoseBlocks(poses, startSample),
    };
    this.closedTracks.set(section, [...(this.closedTracks.get(section) ?? []), track]);
  }

  buildTracks(sections: readonly Section[]): Track[] {
    sections.forEach(section => this.closeTrack(section));
    return sections.flatMap(section => this.closedTracks.get(section) ?? []);
  }
}
