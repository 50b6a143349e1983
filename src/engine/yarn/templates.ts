// A template is a short run of control points in a node's frame. Each coordinate is a linear function of the
// directions to the yarn before and after it, so one template serves upright, leaning and stretched stitches.
import {CROCHET_SEEDS} from '../crochet/yarn/crochetSeeds';
import {FLOAT_SEEDS} from './floatSeeds';
import {KNIT_SEEDS, type TemplateSeed} from './knitSeeds';

/** Per coordinate: a constant, then the responses to xyz of the previous direction and xyz of the next. */
export const TERM_COUNT = 7;
export const COEFFICIENT_STRIDE = 3 * TERM_COUNT;

export interface Template extends TemplateSeed {
  name: string;
  /** The template's position in a coefficient table. */
  coefficientOffset: number;
}

export const TEMPLATES: readonly Template[] = listTemplates({
  ...KNIT_SEEDS,
  ...FLOAT_SEEDS,
  ...CROCHET_SEEDS,
});
export const KNIT_TEMPLATES = TEMPLATES.filter(({name}) => !(name in CROCHET_SEEDS));
export const CROCHET_TEMPLATES = TEMPLATES.slice(KNIT_TEMPLATES.length);

function listTemplates(seeds: Record<string, TemplateSeed>): Template[] {
  let endOffset = 0;
  return Object.entries(seeds).map(([name, seed]) => {
    const coefficientOffset = endOffset;
    endOffset += seed.points.length * COEFFICIENT_STRIDE;
    return {isSymmetric: false, isFixed: false, ...seed, name, coefficientOffset};
  });
}

export function getTemplateId(name: string): number {
  const templateId = TEMPLATES.findIndex(template => template.name === name);
  if (templateId < 0) throw new RangeError(`no template has name=${name}`);
  return templateId;
}

/** The coefficients of a template that keeps its seed's points whatever is around it. */
export function getSeedCoefficients({points}: TemplateSeed): number[] {
  return points.flat().flatMap(coordinate => [coordinate, ...new Array<number>(TERM_COUNT - 1).fill(0)]);
}

/** `optimized` holds the coefficients of every template that is not fixed, by name. */
export function createCoefficientTable(optimized: Record<string, number[]>): Float32Array {
  return new Float32Array(
    TEMPLATES.flatMap(template =>
      template.isFixed ? getSeedCoefficients(template) : optimized[template.name],
    ),
  );
}
