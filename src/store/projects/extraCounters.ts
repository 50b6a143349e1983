import type {ExtraCounter} from '@storage/projectPartSchema';

/** Both values are 0 before `startRow`. From there `value` runs from 1 to `period`, and `cycleNumber` starts at 1. */
export function getExtraCount(
  {startRow, period}: ExtraCounter,
  currentRow: number,
): {value: number; cycleNumber: number} {
  const offset = currentRow - startRow;
  return offset < 0
    ? {value: 0, cycleNumber: 0}
    : {value: (offset % period) + 1, cycleNumber: Math.floor(offset / period) + 1};
}
