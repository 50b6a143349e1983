// A model is stored as JSON in which a plain stitch term is the string "<count> <stitchId>". Such terms are most of a
// model, and launch scans every stored character.
import {patternModelSchema, type PatternModel} from '@pattern/model';
import type {Term} from '@pattern/terms';

/** `kind`, `stitchId` and `count`. */
const PLAIN_TERM_FIELD_COUNT = 3;

export function formatModelText(model: PatternModel): string {
  return JSON.stringify(model, (key, value) => (key === 'terms' && value ? value.map(encodeTerm) : value));
}

/** Returns null when `modelText` does not hold a valid model. */
export function parseModelText(modelText: string): PatternModel | null {
  try {
    // Walking the rows is faster on Hermes than a reviver, which visits every value.
    const model = JSON.parse(modelText);
    for (const {sections} of model.parts) {
      for (const {rows} of sections) rows.forEach(decodeTerms);
    }
    return patternModelSchema.parse(model);
  } catch {
    return null;
  }
}

function encodeTerm(term: Term): Term | string {
  const fieldCount = Object.values(term).filter(value => value !== undefined).length;
  return term.kind === 'stitch' && fieldCount === PLAIN_TERM_FIELD_COUNT
    ? `${term.count} ${term.stitchId}`
    : term;
}

/** Decodes a row's or a group's terms in place. */
function decodeTerms({terms}: {terms?: (object | string)[] | null}): void {
  terms?.forEach((term, index) => {
    if (typeof term !== 'string') return decodeTerms(term);
    const spaceIndex = term.indexOf(' ');
    terms[index] = {
      kind: 'stitch',
      stitchId: term.slice(spaceIndex + 1),
      count: Number(term.slice(0, spaceIndex)),
    };
  });
}
