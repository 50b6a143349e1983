import type {Insertion, Placement} from '@pattern/crochet/placement';
import {BASIC_STITCH_IDS, CROCHET_STITCHES, type CrochetStitchId} from '@pattern/crochet/registry';
import {flattenTerms} from '@pattern/crochet/termQueries';
import type {RowStitches} from '@pattern/interpreter';
import type {Operation} from '@pattern/stitches';
import type {WorkedRow} from '@pattern/workedRows';

import {takeDrawableRows, type DrawableRows} from '../../graph/drawableRows';

/** A crochet stitch has up to five times a knitted one's control points. */
const MAX_STITCH_COUNT = 25_000;
/** The most loops that one yarn over closes, besides the stitch's top V. */
export const MAX_LAYER_COUNT = 6;

const SINGLE_STITCH_IDS = new Set<CrochetStitchId>([...BASIC_STITCH_IDS, 'ch', 'sl st', 'inv dec']);

export interface CrochetRow extends Pick<WorkedRow, 'side' | 'isCircular' | 'sectionIndex'> {
  operations: readonly Operation[];
  placements: readonly Placement[];
  /** The row starts with newly attached yarn. */
  attachesYarn: boolean;
}

/** Takes rows up to the first that the crochet graph cannot hold. */
export function selectCrochetRows(workedRows: Iterable<WorkedRow>): DrawableRows<CrochetRow> {
  // The passes of a repeat share their stitches, so each is scanned once.
  const scannedStitches = new Set<RowStitches>();
  return takeDrawableRows<CrochetRow>(
    workedRows,
    MAX_STITCH_COUNT,
    ({row, side, isCircular, sectionIndex}, stitches) => {
      const {operations, placements} = stitches;
      // After a stated count, the row's targets are not the operations of the row before it.
      if (!placements || row.startCount !== undefined) return 'notUnderstood';
      const isDrawable =
        scannedStitches.has(stitches) ||
        placements.every((placement, index) =>
          canDraw(operations[index].stitchId as CrochetStitchId, placement),
        );
      if (!isDrawable) return 'crochet';
      scannedStitches.add(stitches);
      const attachesYarn = flattenTerms(row.terms ?? []).some(({kind}) => kind === 'attachYarn');
      // A round that turns without a join is open, as a flap's rows are.
      const isOpen = stitches.isTurned && !placements.some(({role}) => role === 'join');
      return {operations, placements, side, isCircular: isCircular && !isOpen, sectionIndex, attachesYarn};
    },
  );
}

function canDraw(stitchId: CrochetStitchId, {role, insertions}: Placement): boolean {
  const {family, primitives} = CROCHET_STITCHES[stitchId];
  const closing = primitives[primitives.length - 1];
  if (family !== 'decrease' && !SINGLE_STITCH_IDS.has(stitchId)) return false;
  if (closing.type === 'drawThrough' && closing.loopCount > MAX_LAYER_COUNT + 1) return false;
  return role !== 'branch' && (role !== 'space' || stitchId === 'ch') && insertions.every(canInsert);
}

function canInsert(insertion: Insertion): boolean {
  if (insertion.kind !== 'stitch') return true;
  return insertion.loop === 'both' || insertion.loop === 'front' || insertion.loop === 'back';
}
