import {MathUtils} from 'three';

import {BONES_PER_DIGIT, getBoneMatrices} from '@engine/tools/handRig';
import type {Tool} from '@engine/types';
import {transformVector, type Vec3} from '@engine/vec3';

import {findNearestIndex} from '../../solver/polyline';
import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import type {YarnEditor} from '../../solver/YarnEditor';

/** An arc about a needle or a digit, in yarn order. `distance` is its position along the axis. */
export type Arc = {distance: number; radius: number; startAngle: number; endAngle: number};

/** Maps cylindrical coordinates to the scene. */
type ArcTransform = (distance: number, radius: number, angle: number) => Vec3;

const PIN_COUNT = 5;

/** The distance runs from the tip. The angle runs from local +y toward local +z. */
export function getNeedleTransform(needle: Tool): ArcTransform {
  return (distance, radius, angle) =>
    transformVector(needle.matrix, [distance, radius * Math.cos(angle), radius * Math.sin(angle)]);
}

/** The distance runs from the digit's last joint toward its tip. The angle runs from its nail toward its +x. */
export function getDigitTransform(hand: Tool, digitIndex: number): ArcTransform {
  return (distance, radius, angle) => {
    const matrix = getBoneMatrices(digitIndex, hand.joints)[BONES_PER_DIGIT - 1].premultiply(hand.matrix);
    return transformVector(matrix, [radius * Math.sin(angle), distance, -radius * Math.cos(angle)]);
  };
}

/** Keeps a stretch of taut yarn on an arc, as friction would, without dividing its section. */
export class PinnedArc {
  private readonly yarn: YarnEditor;
  private readonly arc: Arc;
  private readonly transform: ArcTransform;
  private pins: Pin[] = [];

  /** `arc` is read at every substep, so it can be a group of controls. */
  constructor(yarn: YarnEditor, arc: Arc, transform: ArcTransform) {
    this.yarn = yarn;
    this.arc = arc;
    this.transform = transform;
  }

  /** Pins the particles of `section` that are nearest to `point`. */
  attachYarn(section: Section, point: Vec3 = this.getPoint(0.5)): void {
    const points = section.getPoints();
    const firstIndex = findNearestIndex(points, point) - (PIN_COUNT - 1) / 2;
    this.pins = Array.from({length: PIN_COUNT}, (_, pinIndex) =>
      this.yarn.addPin(section, points[firstIndex + pinIndex], () =>
        this.getPoint(pinIndex / (PIN_COUNT - 1)),
      ),
    );
  }

  releaseYarn(): void {
    this.pins.forEach(pin => this.yarn.removePin(pin));
  }

  private getPoint(fraction: number): Vec3 {
    const {distance, radius, startAngle, endAngle} = this.arc;
    return this.transform(distance, radius, MathUtils.lerp(startAngle, endAngle, fraction));
  }
}
