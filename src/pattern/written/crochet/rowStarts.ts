// Gives a row's first stitch the target that its opening implies.
import {BASIC_STITCHES, CROCHET_STITCHES} from '../../crochet/registry';
import {flattenTerms, isStitchTerm, isTargetedTerm} from '../../crochet/termQueries';
import type {Term} from '../../terms';
import type {Decisions} from '../row/Decisions';
import type {Token} from '../text/tokens';
import {startOnChain} from './rowEnds';
import type {Opening} from './rowOpening';
import {listTargets, mapTargets, setTarget} from './termBuilders';

/** `tokens` are the words of `terms`. */
export function applyOpening(
  terms: Term[],
  opening: Opening,
  tokens: readonly Token[],
  decisions: Decisions,
): Term[] {
  if (opening.isEdging) return mapTargets(terms, () => ({kind: 'fabricEdge'}));
  const ordinal = opening.startOrdinal ?? (opening.isOnChain ? chooseFirstChain(terms, decisions) : null);
  if (ordinal) return startOnChain(terms, ordinal);
  return startsInReachedSpace(terms, opening, tokens) ? setTarget(terms, {kind: 'sameSpace'}) : terms;
}

/** A first row that names no chain starts as far from the hook as its first stitch is tall. */
function chooseFirstChain(terms: readonly Term[], decisions: Decisions): number | null {
  const first = flattenTerms(terms).find(isTargetedTerm)!;
  if (!isStitchTerm(first) || !/^(?:stitch|chain|next|first)$/.test(first.target.kind)) return null;
  const isTube =
    terms.some(({kind}) => kind === 'join') && !listTargets(terms).some(({kind}) => kind === 'same');
  if (isTube) return null;
  const {chainHeight} = BASIC_STITCHES[CROCHET_STITCHES[first.stitchId].baseId ?? 'sc'];
  const likelyOrdinals = chainHeight === 1 ? [2] : [chainHeight + 1, chainHeight];
  return decisions.choose('first chain', [...new Set([...likelyOrdinals, 1, 2, 3])], likelyOrdinals.length);
}

/** After "sl st to the corner sp, ch 3", "2 dc in the corner sp" is that space and not the next one. */
function startsInReachedSpace([first]: readonly Term[], opening: Opening, tokens: readonly Token[]): boolean {
  const move = opening.terms.at(-1);
  if (!move || !('target' in move) || move.target.kind !== 'space') return false;
  const word = tokens.find(token => /^(?:next|each|following|\*+|sp|corner)$/.test(token.word))?.word;
  return isStitchTerm(first) && first.target.kind === 'space' && (word === 'sp' || word === 'corner');
}

/** In a round between stitches, "the same sp" at its start is the first gap. */
export function listImpliedMoves(terms: readonly Term[], opening: Opening): Term[] {
  const kinds = listTargets(terms).map(({kind}) => kind);
  const startsInGap =
    kinds[0] === 'sameSpace' && kinds.includes('gap') && !opening.terms.some(term => 'target' in term);
  return startsInGap ? [{kind: 'attachYarn', target: {kind: 'gap'}}] : [];
}

/** Splits "(sl st, ch 3, dc) in next sp" into a move to that space and the rest. Returns null for any other start. */
export function splitLeadingSlip([first, ...rest]: readonly Term[]): {move: Term; terms: Term[]} | null {
  const [chain, stitch] = rest;
  const isMove =
    isStitchTerm(first) && first.stitchId === 'sl st' && first.count === 1 && first.target.kind === 'space';
  const isContinued =
    chain?.kind === 'chain' && stitch?.kind === 'crochetStitch' && stitch.target.kind === 'same';
  return isMove && isContinued ? {move: {kind: 'slipTo', target: first.target}, terms: rest} : null;
}
