import type {Row} from '../../model';
import type {Term} from '../../terms';
import type {RowState} from '../grammar';
import type {SizedText} from '../text/SizedText';
import type {RowDefinition, RowLibrary} from './RowLibrary';
import type {StepList} from './StepList';

const MAX_PASS_LENGTH = 96;
const ROW_REFERENCE = /\b(?:(row|round|rnd) ?\d+|(?:\d+(?:st|nd|rd|th)|first|second) (row|round|rnd))\b/gi;

interface PanelPosition {
  rows: readonly RowDefinition[];
  index: number;
}

/** The panels of one row, each under the first row of its stitch pattern. */
export type PanelPositions = Map<RowDefinition, PanelPosition>;

export interface PanelRequest {
  name: string;
  /** Without it, the panel advances by one row. */
  number: number | undefined;
  state: RowState;
  /** Receives the panel's position. */
  positions: PanelPositions;
}

/** Tracks the stitch patterns that are worked within rows, as in "k3, work Lace to last 3 sts, k3". */
export class Panels {
  /** The copies of a row share its terms. */
  private readonly positionsByTerms = new Map<Row['terms'], PanelPositions>();
  private readonly startedPanels = new Set<RowDefinition>();

  constructor(
    private readonly patterns: RowLibrary | null,
    private readonly steps: StepList,
    private readonly sizedText: SizedText,
  ) {}

  isPatternRow(definition: RowDefinition): boolean {
    return this.patterns?.includes(definition) ?? false;
  }

  /** Implements `RowState.findPanelTerms`. */
  findTerms({name, number, state, positions}: PanelRequest): Term[] | null | undefined {
    const rows = this.findRows(name, state.isCircular);
    if (!rows) return undefined;
    const index =
      number === undefined ? this.findNextIndex(rows) : rows.findIndex(row => row.number === number);
    const row = rows[index];
    if (!row?.reading || (row.side && row.side !== state.side)) return null;
    const candidates = row.reading
      .listCandidates({...state, textOffset: -1, findPanelTerms: () => null})
      ?.filter(({isFallback}) => !isFallback);
    positions.set(rows[0], {rows, index});
    return candidates?.length === 1 && row.yarnIndex === undefined ? candidates[0].terms : null;
  }

  /** Records the panels of `row`, and adds their words to it. With `isAdvanced`, its own row numbers are outdated. */
  addRow(row: Row, positions: PanelPositions, isAdvanced: boolean): Row {
    if (positions.size === 0 || !row.terms) return row;
    this.positionsByTerms.set(row.terms, positions);
    for (const firstRow of positions.keys()) this.startedPanels.add(firstRow);
    const panelTexts = Array.from(positions.values(), ({rows, index}) =>
      this.sizedText.getWords(rows[index].tokens),
    );
    return {
      ...row,
      text: isAdvanced && row.text ? row.text.replace(ROW_REFERENCE, 'next $1$2') : row.text,
      remarks: [...(row.remarks ?? []), ...panelTexts],
    };
  }

  /** Repeats `definitions` until each of their panels is back at its first row. Returns null beyond MAX_PASS_LENGTH. */
  expandPass(definitions: readonly RowDefinition[], isCircular: boolean): readonly RowDefinition[] | null {
    const panelLengths = definitions
      .flatMap(({reading}) => reading?.panelNames ?? [])
      .map(name => this.findRows(name, isCircular)?.length ?? 1);
    let pass = definitions;
    while (panelLengths.some(length => pass.length % length !== 0)) {
      pass = pass.concat(definitions);
      if (pass.length > MAX_PASS_LENGTH) return null;
    }
    return pass;
  }

  /** Returns the number of rows before row `number` of the last row's panel of `passLength` rows, or -1. */
  findRowOffset(number: number, passLength: number): number {
    const positions = Array.from(this.getLastPositions()?.values() ?? []);
    const {rows = [], index = 0} = positions.find(position => position.rows.length === passLength) ?? {};
    return [...rows.slice(index + 1), ...rows].findIndex(row => row.number === number);
  }

  private findRows(name: string, isCircular: boolean): RowDefinition[] | null | undefined {
    return name ? this.patterns?.findNamed(name, false, isCircular) : this.patterns?.findOnly();
  }

  /** Returns -1 if the panel was interrupted, since the rows in between may or may not count. */
  private findNextIndex(rows: readonly RowDefinition[]): number {
    const position = this.getLastPositions()?.get(rows[0]);
    if (position) return (position.index + 1) % rows.length;
    return this.startedPanels.has(rows[0]) ? -1 : 0;
  }

  private getLastPositions(): PanelPositions | undefined {
    return this.positionsByTerms.get(this.steps.workedRows.at(-1)?.row.terms ?? null);
  }
}
