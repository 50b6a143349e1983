// What a stitch's name may mean when the pattern does not define it.
import {BASIC_STITCHES, CROCHET_STITCHES, findCompoundId, type BasicStitchId} from '../../crochet/registry';
import {isStitchTerm} from '../../crochet/termQueries';
import type {Term} from '../../terms';
import {createChain, createIncrease, createStitch, SAME_TARGET} from './termBuilders';

export interface Form {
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

/** `postCount` is the number that the name itself gives, as "3-dc cluster" does. */
export function listUsualForms(
  name: string,
  baseId: BasicStitchId,
  hasUkTerms: boolean,
  postCount?: number,
): Form[] {
  const stitch = hasUkTerms ? BASIC_STITCHES[baseId].ukName : baseId;
  const forms = (postCount ? [postCount] : COUNTS_BY_NAME[name]).map(count => {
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
  // A granny square's "cluster" is separate stitches.
  const separateCount = postCount ?? 3;
  const separateForm = {label: `${separateCount} ${stitch}`, motif: createIncrease(baseId, separateCount)};
  return name === 'cluster' ? [...forms, separateForm] : forms;
}

/** Returns the form of `motif` that starts a row, in which a chain replaces the first post. */
export function createBeginningForm([first, ...rest]: readonly Term[]): Term[] | null {
  if (!isStitchTerm(first)) return null;
  const {family, baseId, postCount} = CROCHET_STITCHES[first.stitchId];
  if (!baseId || baseId === 'sc') return null;
  const {chainHeight} = BASIC_STITCHES[baseId];
  if (family === 'single') {
    const [second, ...later] = rest;
    if (!second) return null;
    return second.kind === 'chain'
      ? [createChain(chainHeight + second.count), ...later]
      : [createChain(chainHeight), ...rest];
  }
  const chain = createChain(family === 'popcorn' ? chainHeight : Math.max(chainHeight - 1, 2));
  const stitchId = findCompoundId(family, baseId, postCount - 1);
  if (family !== 'decrease') return [chain, createStitch(stitchId ?? baseId, SAME_TARGET), ...rest];
  return [
    chain,
    {kind: 'skip', count: 1, target: {kind: 'first'}},
    createStitch(stitchId ?? baseId),
    ...rest,
  ];
}
