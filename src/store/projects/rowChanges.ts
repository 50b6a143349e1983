import {MAX_COUNT} from '@constants/projects';
import type {RowChangeKind} from '@storage/historyText';
import type {ProjectPosition} from './position';

export interface RowChange {
  kind: RowChangeKind;
  /** The value of `currentRow` after the change. */
  row: number;
}

export type RowCommand = 'increment' | 'decrement' | 'reset' | {row: number};

export function getMaxRow({chartRow, totalRowCount}: ProjectPosition): number {
  return chartRow && totalRowCount ? totalRowCount : MAX_COUNT;
}

/** Returns null when `command` has no effect at `position`. */
export function getRowChange(position: ProjectPosition, command: RowCommand): RowChange | null {
  const {currentRow, chartRow, isComplete} = position;
  const maxRow = getMaxRow(position);
  const isOnLastPatternRow = chartRow !== null && currentRow === maxRow;
  switch (command) {
    case 'increment':
      if (isOnLastPatternRow && !isComplete) return {kind: 'finish', row: currentRow};
      return currentRow < maxRow ? {kind: 'up', row: currentRow + 1} : null;
    case 'decrement':
      if (isOnLastPatternRow && isComplete) return {kind: 'down', row: currentRow};
      return currentRow > 0 ? {kind: 'down', row: currentRow - 1} : null;
    case 'reset':
      return currentRow > 0 ? {kind: 'reset', row: 0} : null;
    default:
      if (!Number.isInteger(command.row) || command.row < 0 || command.row > maxRow) {
        throw new RangeError(`row=${command.row} is not an integer in [0, ${maxRow}]`);
      }
      return command.row === currentRow ? null : {kind: 'set', row: command.row};
  }
}
