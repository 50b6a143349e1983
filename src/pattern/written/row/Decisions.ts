import type {Term} from '../../terms';
import type {Candidate, RowReading, RowState} from '../grammar';
import type {Scanner} from '../text/Scanner';

/** Bounds the combinations that are tried. A row with more is not understood. */
const MAX_CANDIDATE_COUNT = 32;

interface Decision {
  key: string;
  optionCount: number;
  likelyCount: number;
}

/** Selects one meaning at each ambiguity of a row. Parsing once per combination lists the row's candidates. */
export class Decisions {
  readonly made: Decision[] = [];
  hasReadState = false;

  constructor(
    private readonly optionIndices: readonly number[] = [],
    private readonly state: RowState | null = null,
  ) {}

  /** Ambiguities with the same `key` are decided alike. Options from `likelyCount` on are fallbacks. */
  choose<Option>(key: string, options: readonly Option[], likelyCount = options.length): Option {
    if (options.length === 1) return options[0];
    let index = this.made.findIndex(decision => decision.key === key);
    if (index < 0) index = this.made.push({key, optionCount: options.length, likelyCount}) - 1;
    return options[this.optionIndices[index] ?? 0];
  }

  /** Returns null in the first parse, which only finds where the row's words end. */
  getState(): RowState | null {
    this.hasReadState = true;
    return this.state;
  }
}

export type RowParser = (decisions: Decisions) => Term[] | null;

/** Runs `parse` at the cursor. If it meets an ambiguity or reads the state, the reading runs it again when needed. */
export function readCandidates(scanner: Scanner, parse: RowParser): RowReading | null {
  const startIndex = scanner.index;
  const decisions = new Decisions();
  const terms = scanner.attempt(() => parse(decisions));
  if (!terms) return null;
  if (decisions.made.length === 0 && !decisions.hasReadState) return {listCandidates: () => [{terms}]};
  const endIndex = scanner.index;
  const parseAgain: RowParser = nextDecisions => {
    const savedIndex = scanner.index;
    scanner.index = startIndex;
    const nextTerms = parse(nextDecisions);
    const isComplete = scanner.index === endIndex;
    scanner.index = savedIndex;
    return isComplete ? nextTerms : null;
  };
  return {listCandidates: state => enumerateCandidates(parseAgain, state)};
}

/** Visits the likely combinations first, so that MAX_CANDIDATE_COUNT drops only fallbacks. */
function enumerateCandidates(parse: RowParser, state: RowState): Candidate[] {
  const candidates: Candidate[] = [];
  const likelyQueue: number[][] = [[]];
  const fallbackQueue: number[][] = [];
  for (let count = 0; count < MAX_CANDIDATE_COUNT; count++) {
    const isFallback = likelyQueue.length === 0;
    const optionIndices = likelyQueue.shift() ?? fallbackQueue.shift();
    if (!optionIndices) break;
    const decisions = new Decisions(optionIndices, state);
    const terms = parse(decisions);
    if (terms) candidates.push({terms, isFallback});
    const prefix = [...optionIndices];
    for (const {optionCount, likelyCount} of decisions.made.slice(optionIndices.length)) {
      for (let optionIndex = 1; optionIndex < optionCount; optionIndex++) {
        (isFallback || optionIndex >= likelyCount ? fallbackQueue : likelyQueue).push([
          ...prefix,
          optionIndex,
        ]);
      }
      prefix.push(0);
    }
  }
  return likelyQueue.length > 0 ? [] : candidates;
}
