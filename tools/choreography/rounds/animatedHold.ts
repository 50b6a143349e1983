import {sampleCurve} from '@engine/curve';
import type {Vec3} from '@engine/vec3';

import {resamplePolyline} from '../../solver/polyline';
import type {Section} from '../../solver/Section';
import {REST_FORCE} from '../castOn/restShape';

const POINTS_PER_LENGTH = 1.5;

/** Holds `section` on the spline through `getPath()`, a path in scene coordinates that may change during moves. */
export function holdOnPath(section: Section, getPath: () => Vec3[]): void {
  const pointCount = Math.ceil(POINTS_PER_LENGTH * section.getLength()) + 1;
  section.setHold(() => resamplePolyline(sampleCurve(getPath(), 1), pointCount), REST_FORCE);
}
