// The ambiguities that concern a whole row. Each function returns other meanings of a row's terms.
import {flattenTerms, isStitchTerm, isTargetedTerm} from '../../crochet/termQueries';
import type {Target} from '../../crochet/terms';
import type {GroupTerm, Term} from '../../terms';
import type {Candidate} from '../grammar';
import {isFill} from '../row/termBuilders';
import {mapTerms, NEXT_STITCH} from './termBuilders';

export interface VariantContext {
  /** An earlier row has chain spaces. */
  followsSpaces: boolean;
  hasPrintedCount: boolean;
}

type Variation = (terms: Term[], context: VariantContext) => Candidate | null;

/** "Each st" passes over a chain space for some authors, and includes its chains for others. */
const includeChains: Variation = (terms, {followsSpaces}) => {
  const isPlain = (target: Target): boolean => target.kind === 'stitch' && !target.type;
  const targets = listTargets(terms);
  if (!followsSpaces || !targets.some(isPlain)) return null;
  return {
    terms: mapTargets(terms, target => (isPlain(target) ? {kind: 'next'} : target)),
    isFallback: targets.some(({kind}) => /space|chain$|group/i.test(kind) && kind !== 'turningChain'),
  };
};

/** "Each sc" may stand for every stitch, whatever its type. */
const ignoreTypes: Variation = terms => {
  const isTyped = (target: Target): boolean => target.kind === 'stitch' && target.type !== undefined;
  if (!listTargets(terms).some(isTyped)) return null;
  const isEachOfType = terms.some(term => isFill(term) && term.terms.length === 1 && listTargets(term.terms).some(isTyped));
  return {terms: mapTargets(terms, target => (isTyped(target) ? NEXT_STITCH : target)), isFallback: !isEachOfType};
};

/** After a chain that counts, "first st" may be the first free one, and "skip 2" may include the chain's own. */
const shiftStart: Variation = terms => {
  const first = flattenTerms(terms).find(isTargetedTerm)!;
  const {kind} = first.target;
  if (kind !== 'first' && (first.kind !== 'skip' || kind !== 'stitch')) return null;
  const target: Target = kind === 'first' ? NEXT_STITCH : {kind: 'first'};
  return terms.includes(first) ? {terms: terms.map(term => (term === first ? {...first, target} : term)), isFallback: true} : null;
};

/** A row that turns early is a short row if its printed count says so. */
const leaveRest: Variation = (terms, {hasPrintedCount}) =>
  hasPrintedCount && !terms.some(isFill) && terms.some(({kind}) => kind === 'turn') && !terms.some(({kind}) => kind === 'join')
    ? {terms: [...terms, {kind: 'leaveRest'}], isFallback: true}
    : null;

const VARIATIONS = [includeChains, ignoreTypes, shiftStart, leaveRest];

/** Returns `candidate` and the candidates that differ from it by one variation. */
export function listVariants(candidate: Candidate, context: VariantContext): Candidate[] {
  const variants = VARIATIONS.flatMap(vary => vary(candidate.terms, context) ?? []);
  return [candidate, ...variants.map(({terms, isFallback}) => ({terms, isFallback: isFallback || candidate.isFallback}))];
}

function listTargets(terms: readonly Term[]): Target[] {
  return flattenTerms(terms).filter(isTargetedTerm).map(({target}) => target);
}

function mapTargets(terms: readonly Term[], replace: (target: Target) => Target): Term[] {
  return mapTerms(terms, term => (isTargetedTerm(term) ? {...term, target: replace(term.target)} : term));
}

/** In "dc in each dc across, shell in corner sp" the fill ends at that space. A repeat's last fill leads to its first term. */
export function boundFills(writtenTerms: readonly Term[], isRepeated = false): Term[] {
  const terms = interleaveFills(writtenTerms);
  return terms.map((term, index) => {
    if (term.kind !== 'group') return term;
    const group = {...term, terms: boundFills(term.terms, true)};
    if (term.extent.kind !== 'toEnd') return group;
    const later = flattenTerms([...terms.slice(index + 1), ...(isRepeated ? terms.slice(0, index) : [])]);
    const next = later.find(isStitchTerm)?.target;
    if (next?.kind !== 'space') return group;
    const ownSpaces = listTargets(term.terms).filter(({kind}) => kind !== 'stitch' && kind !== 'same');
    if (next.isCorner && !ownSpaces.some(target => target.kind === 'space' && target.isCorner)) return {...group, extent: {...term.extent, kind: 'toCorner'}};
    return ownSpaces.length === 0 && term.terms.length === 1 ? {...group, extent: {...term.extent, kind: 'toSpace'}} : group;
  });
}

/** "Sc in each dc and 2 sc in each sp around" alternates between its two fills as their targets come. */
function interleaveFills(terms: readonly Term[]): readonly Term[] {
  const getFillTarget = (term?: Term): Target | undefined => (term && isFill(term) && term.extent.kind === 'toEnd' ? listTargets(term.terms)[0] : undefined);
  const index = terms.findIndex((term, offset) => /^(?:stitch|next)/.test(getFillTarget(term)?.kind ?? '') && getFillTarget(terms[offset + 1])?.kind === 'space');
  if (index < 0) return terms;
  const [stitches, spaces] = terms.slice(index) as GroupTerm[];
  const space = getFillTarget(spaces);
  const run: Term = {...stitches, extent: {kind: space?.kind === 'space' && space.isCorner ? 'toCorner' : 'toSpace', reservedCount: 0}};
  return [...terms.slice(0, index), {...spaces, terms: [run, ...spaces.terms]}, stitches, ...terms.slice(index + 2)];
}
