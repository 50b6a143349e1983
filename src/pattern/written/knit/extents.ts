// How far a run of stitches reaches.
import {readFill, type Fill} from '../row/fills';
import {ROW} from '../text/fragments';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';

const TO_CENTER = phrase`(to|until) (you reach)? (# st before)? the? marked? (center|central|middle|spine) st !(marker)`;
const RUN_LENGTH = phrase`(for|over|across|on)? the? (next|center|first|last)? # !(more|times|x|${ROW}|inch|in|cm|-|:) st?`;

/** Reads "to end", "to marker" or "to the center stitch". */
export function readKnitFill(scanner: Scanner): Fill | null {
  const center = scanner.accept(TO_CENTER);
  return center ? {kind: 'toMarker', reservedCount: Number(center[0]), isCenter: true} : readFill(scanner);
}

/** Reads "over the next 6 sts" as a number, or a fill. */
export function readRunExtent(scanner: Scanner): number | Fill | null {
  const length = scanner.accept(RUN_LENGTH);
  return length ? Number(length[0]) : readKnitFill(scanner);
}
