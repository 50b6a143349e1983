import type {Controls} from '@engine/clip/types';

import type {ClipBuilder} from '../solver/ClipBuilder';
import type {Section} from '../solver/Section';

/** Reports, by its name or index, each of the held `sections` that is over maxResidual from its shape. */
export function reportResiduals<T extends Controls>(
  builder: ClipBuilder<T>,
  sections: Record<string, Section> | readonly Section[],
  maxResidual: number,
): void {
  for (const [key, section] of Object.entries(sections)) {
    const residual = section.getResidual();
    if (!(residual <= maxResidual)) builder.reportProblem(`section=${key} residual=${residual.toFixed(2)}`);
  }
}
