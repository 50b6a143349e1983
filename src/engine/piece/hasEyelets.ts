import {CELL_KINDS, CELL_OFFSETS, CELL_STRIDE, type Piece} from './types';

export function hasEyelets({cells}: Piece): boolean {
  for (let index = CELL_OFFSETS.kind; index < cells.length; index += CELL_STRIDE) {
    if (cells[index] === CELL_KINDS.eyelet) return true;
  }
  return false;
}
