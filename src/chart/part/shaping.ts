import {KNIT_STITCHES, type KnitStitchId} from '@pattern/knit/registry';
import type {Side} from '@pattern/model';
import {getSymbolWidth} from '../cellStitches';

/** A wale that starts before, or ends at, the loop that a row meets at `loopOffset`. */
export interface WaleChange {
  loopOffset: number;
  isIncrease: boolean;
}

/**
 * Returns a row's net shaping, in working order. An increase and a decrease cancel, nearest pairs first, so that
 * lace keeps the rectangular chart that knitters expect.
 */
export function listWaleChanges(stitchIds: readonly KnitStitchId[], side: Side): WaleChange[] {
  let changes: WaleChange[] = [];
  let loopOffset = 0;
  let netCount = 0;
  for (let index = 0; index < stitchIds.length; index++) {
    const {consumedCount, producedCount} = KNIT_STITCHES[stitchIds[index]];
    if (consumedCount !== producedCount) {
      const addedCount = getSymbolWidth(stitchIds[index]) - consumedCount;
      for (let count = 0; count < addedCount; count++) {
        changes.push({loopOffset: loopOffset + consumedCount, isIncrease: true});
      }
      for (let offset = 0; addedCount < 0 && offset < consumedCount; offset++) {
        if (offset !== getKeptOffset(stitchIds[index], side))
          changes.push({loopOffset: loopOffset + offset, isIncrease: false});
      }
      netCount += addedCount;
    }
    loopOffset += consumedCount;
  }
  if (netCount === 0) return [];
  for (let maxDistance = 1; changes.length > Math.abs(netCount); maxDistance *= 2) {
    changes = cancelPairs(changes, maxDistance);
  }
  return changes;
}

/** A decrease continues the wale toward which it leans: the one opposite the parent that shows on the right side. */
function getKeptOffset(stitchId: KnitStitchId, side: Side): number {
  const [primitive] = KNIT_STITCHES[stitchId].primitives;
  if (primitive.type !== 'drawLoop') return 0;
  const lastOffset = primitive.parentOrder.length - 1;
  return lastOffset - primitive.parentOrder[side === 'right' ? 0 : lastOffset];
}

function cancelPairs(changes: WaleChange[], maxDistance: number): WaleChange[] {
  const remaining: WaleChange[] = [];
  for (const change of changes) {
    const previous = remaining.at(-1);
    const isPair =
      previous?.isIncrease === !change.isIncrease && change.loopOffset - previous.loopOffset <= maxDistance;
    if (isPair) remaining.pop();
    else remaining.push(change);
  }
  return remaining;
}
