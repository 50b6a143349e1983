import type {Controls} from '@engine/clip/types';

import type {ClipBuilder} from '../../solver/ClipBuilder';
import type {Section} from '../../solver/Section';
import {reportResiduals} from '../reportResiduals';

/** A strand caught on the wrong side of another stays at least a yarn diameter from its target. */
const MAX_RESIDUAL = 1.5;

/** Holds finished stitches against the pull of taut yarn. */
export const REST_FORCE = 0.08;

/** Reports each of the named, held `sections` that has not reached its shape. */
export function checkRestShapes<T extends Controls>(
  builder: ClipBuilder<T>,
  sections: Record<string, Section>,
): void {
  reportResiduals(builder, sections, MAX_RESIDUAL);
}
