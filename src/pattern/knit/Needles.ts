import type {LiveEdge} from '../interpreter';
import type {Side} from '../model';
import {countLoops, listNewLoops, MARKER, orientEdge, TURNING_POINT, UNKNOWN_LOOP} from './edge';
import {KNIT_STITCH_IDS, KNIT_STITCHES, type KnitStitchId} from './registry';

function mapNewLoops(side: Side): Record<string, string> {
  return Object.fromEntries(
    KNIT_STITCH_IDS.map(id => [id, listNewLoops(KNIT_STITCHES[id].primitives, side)]),
  );
}

const NEW_LOOPS = {right: mapNewLoops('right'), wrong: mapNewLoops('wrong')};

/** The loops and markers on both needles during one row. */
export class Needles {
  /** The number of loops that are on the right needle before the row. */
  readonly startOffset: number;
  /** Exceeds `availableCount` when the row works more loops than there are. */
  consumedCount = 0;
  /** The left needle's loops before the row, from its tip, without markers. */
  private readonly leftLoops: string;
  /** For each marker still on the left needle, the `consumedCount` at which it reaches the tip. */
  private readonly markerOffsets: number[] = [];
  private rightLoops: string;

  constructor(
    edge: LiveEdge,
    private readonly side: Side,
  ) {
    const loops = orientEdge(edge, side);
    const turnIndex = loops.indexOf(TURNING_POINT);
    const segments = loops.slice(turnIndex + 1).split(MARKER);
    this.rightLoops = loops.slice(0, Math.max(turnIndex, 0));
    this.startOffset = countLoops(this.rightLoops);
    this.leftLoops = segments.join('');
    for (let index = 0, offset = 0; index < segments.length - 1; index++) {
      offset += segments[index].length;
      this.markerOffsets.push(offset);
    }
  }

  get availableCount(): number {
    return this.leftLoops.length;
  }

  get hasMarkers(): boolean {
    return this.markerOffsets.length > 0;
  }

  getNextLoop(): string {
    return this.leftLoops[this.consumedCount] ?? UNKNOWN_LOOP;
  }

  /** Skips a marker at the tip, since patterns often omit "slip marker". */
  findMarkerOffset(isLast = false): number | undefined {
    const offsets = this.markerOffsets.filter(offset => offset > this.consumedCount);
    return offsets[isLast ? offsets.length - 1 : 0];
  }

  /** An even count has no middle stitch. */
  findCenterOffset(): number | undefined {
    return this.availableCount % 2 === 1 ? (this.availableCount - 1) / 2 : undefined;
  }

  workStitches(stitchId: KnitStitchId, count: number): void {
    const {consumedCount, group} = KNIT_STITCHES[stitchId];
    const newLoops = NEW_LOOPS[this.side][stitchId];
    // Most runs meet no marker, and are worked at once.
    const runLength = group === 'slipped' || this.markerOffsets.length > 0 ? 1 : count;
    for (let index = 0; index < count; index += runLength) {
      while (this.markerOffsets.length > 0 && this.markerOffsets[0] < this.consumedCount + consumedCount)
        this.transferMarker();
      this.rightLoops +=
        group === 'slipped' ? this.getNextLoop() : runLength === 1 ? newLoops : newLoops.repeat(runLength);
      this.consumedCount += runLength * consumedCount;
    }
  }

  /** Runs `work` once, and applies its effect on both needles `count` times in total. It must meet no marker. */
  repeatWork(count: number, work: () => void): void {
    const {consumedCount, rightLoops} = this;
    this.rightLoops = '';
    work();
    this.rightLoops = rightLoops + this.rightLoops.repeat(count);
    this.consumedCount = consumedCount + count * (this.consumedCount - consumedCount);
  }

  placeMarker(): void {
    this.rightLoops += MARKER;
  }

  slipMarker(): void {
    if (this.markerOffsets[0] === this.consumedCount) this.transferMarker();
  }

  removeMarker(): void {
    if (this.markerOffsets[0] === this.consumedCount) this.markerOffsets.shift();
  }

  /** Ends the row. Only a short row keeps the loops that it did not work. */
  finishRow(isTurned: boolean): {edge: LiveEdge; stitchCount: number} {
    const isShortRow = isTurned && this.consumedCount < this.availableCount;
    if (isShortRow) this.rightLoops += TURNING_POINT;
    if (isShortRow) this.workStitches('sl1 wyib', this.availableCount - this.consumedCount);
    while (this.markerOffsets.length > 0) this.transferMarker();
    const stitchCount = countLoops(this.rightLoops.replace(TURNING_POINT, ''));
    return {edge: orientEdge(this.rightLoops, this.side), stitchCount};
  }

  private transferMarker(): void {
    this.markerOffsets.shift();
    this.placeMarker();
  }
}
