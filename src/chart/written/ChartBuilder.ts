import {MAX_CHART_HEIGHT, MIN_CHART_WIDTH} from '../limits';
import {isRightSideRow, OPERATIONS_BY_CODE} from '../operations';
import type {ChartGrid, Operation, StitchCode} from '../types';
import {expandRow} from './expandRow';
import {WrittenPatternError, type Location} from './problems';
import type {AsTheyAppearTerm, Term} from './syntax';

const [RIGHT_SIDE_CODES, WRONG_SIDE_CODES] = [0, 1].map(
  sideIndex =>
    new Map<Operation, StitchCode>(
      Object.entries(OPERATIONS_BY_CODE).map(([code, operations]) => [
        operations[sideIndex],
        code as StitchCode,
      ]),
    ),
);

export interface WrittenRow extends Location {
  terms: Term[];
}

/** Works written rows in order, tracking the stitch count and the side. */
export class ChartBuilder {
  readonly writtenRows: WrittenRow[] = [];
  hasStatedSide = false;
  stitchCount: number;
  private readonly codeRows: StitchCode[][] = [];

  constructor(castOnCount: number) {
    this.stitchCount = castOnCount;
  }

  getNextSide(): 'right' | 'wrong' {
    return isRightSideRow(this.codeRows.length) ? 'right' : 'wrong';
  }

  /** The first stated side fixes the side of row 1; every later one must agree with it. */
  checkNextSide(statedSide: 'right' | 'wrong', location: Location): void {
    if (statedSide !== this.getNextSide()) {
      const kind = this.hasStatedSide ? 'sideConflict' : 'wrongSideStart';
      throw new WrittenPatternError({...location, kind, canAddSetUpRow: !this.hasStatedSide});
    }
    this.hasStatedSide = true;
  }

  checkStitchCount(statedCount: number | undefined, location: Location): void {
    if (statedCount === undefined || statedCount === this.stitchCount) return;
    throw new WrittenPatternError({
      ...location,
      kind: 'statedCountMismatch',
      actual: this.stitchCount,
      expected: statedCount,
    });
  }

  appendRow(row: WrittenRow): void {
    const {terms, ...location} = row;
    if (this.codeRows.length === MAX_CHART_HEIGHT) {
      throw new WrittenPatternError({...location, kind: 'tooTall', expected: MAX_CHART_HEIGHT});
    }
    const codes =
      terms[0]?.kind === 'asTheyAppear'
        ? this.getMatchingCodes(terms[0], location)
        : this.getCodes(terms, location);
    this.codeRows.push(codes);
    this.writtenRows.push(row);
    this.stitchCount = codes.length;
  }

  /** Continues each column as it looks from the right side; decreases, and by default yarn overs, look knit. */
  private getMatchingCodes({yarnOverOperation}: AsTheyAppearTerm, location: Location): StitchCode[] {
    if (this.codeRows.length === 0) throw new WrittenPatternError({...location, kind: 'unreadableText'});
    const isPurlAboveYarnOver = yarnOverOperation === (this.getNextSide() === 'right' ? 'p' : 'k');
    return this.codeRows[this.codeRows.length - 1].map(code =>
      code === 'P' || code === 'P2TOG' || (code === 'YO' && isPurlAboveYarnOver) ? 'P' : 'K',
    );
  }

  /** Returns the row's cells from left to right. */
  private getCodes(terms: Term[], location: Location): StitchCode[] {
    const isRightSide = this.getNextSide() === 'right';
    const codes = expandRow(terms, this.stitchCount, location).map(({operation, range}) => {
      const code = (isRightSide ? RIGHT_SIDE_CODES : WRONG_SIDE_CODES).get(operation);
      if (code) return code;
      const kind = isRightSide ? 'unsupportedOnRightSide' : 'unsupportedOnWrongSide';
      throw new WrittenPatternError({...location, range, kind, canAddSetUpRow: !this.hasStatedSide});
    });
    return isRightSide ? codes.reverse() : codes;
  }

  /** Centres shorter rows between no-stitch cells. */
  buildGrid(): ChartGrid {
    const width = Math.max(MIN_CHART_WIDTH, ...this.codeRows.map(codes => codes.length));
    const height = this.codeRows.length;
    const cells = new Array<StitchCode>(width * height).fill('NONE');
    this.codeRows.forEach((codes, rowIndex) => {
      const startIndex = rowIndex * width + Math.floor((width - codes.length) / 2);
      for (let offset = 0; offset < codes.length; offset++) cells[startIndex + offset] = codes[offset];
    });
    return {width, height, cells};
  }
}
