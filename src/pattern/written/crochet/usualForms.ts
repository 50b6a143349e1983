// What a stitch's name may mean when the pattern does not define it.
import {BASIC_STITCHES, findCompoundId} from '../../crochet/registry';
import type {Term} from '../../terms';
import {createChain, createIncrease, createStitch, SAME_TARGET} from './termBuilders';

interface Form {
  label: string;
  motif: Term[];
}

/** The number of posts, or of a V-stitch's chains. */
const COUNTS_BY_NAME: Record<string, number[]> = {
  shell: [3, 4, 5, 6, 7],
  cluster: [2, 3, 4, 5],
  bobble: [3, 4, 5],
  popcorn: [3, 4, 5],
  puff: [3, 4, 5],
  v: [1, 2, 3],
};

export function listUsualForms(name: string, hasUkTerms: boolean): Form[] {
  const baseId = name === 'puff' ? 'hdc' : 'dc';
  const stitch = hasUkTerms ? BASIC_STITCHES[baseId].ukName : baseId;
  return COUNTS_BY_NAME[name].map(count => {
    if (name === 'v') {
      return {
        label: `(${stitch}, ch ${count}, ${stitch})`,
        motif: [createStitch(baseId), createChain(count), createStitch(baseId, SAME_TARGET)],
      };
    }
    const compoundId = findCompoundId(name === 'popcorn' ? name : 'cluster', baseId, count)!;
    return {
      label: `${count}-${stitch} ${name}`,
      motif: name === 'shell' ? createIncrease(baseId, count) : [createStitch(compoundId)],
    };
  });
}
