import {createPiece} from '@engine/piece/createPiece';
import type {Piece} from '@engine/piece/types';
import {createKnitPart, repeatRows, type Construction} from '../../../tools/templates/knitParts';

function knitPiece(rowTexts: string[], rowCount?: number, construction?: Construction): Piece {
  return createPiece(createKnitPart(repeatRows(rowTexts, rowCount), construction)).piece!;
}

/** `width` is a multiple of 10. */
export function createLacePiece(width: number, rowCount: number): Piece {
  return knitPiece([`[p2, k3, yo, k2tog, k3] ${width / 10} times`, `[p8, k2] ${width / 10} times`], rowCount);
}

/** A stranded tube with a ribbed edge. */
export function createTubePiece(stitchCount: number, rowCount: number): Piece {
  const rowTexts = Array.from(
    {length: rowCount},
    (_, rowIndex) => `[${rowIndex < 6 ? 'k2, p2' : 'k2, k2 B'}] ${stitchCount / 4} times`,
  );
  return knitPiece(rowTexts, rowCount, {isCircular: true});
}

export const PIECE_FACTORIES = {
  stockinette: () => knitPiece(['k30', 'p30'], 36),
  garter: () => knitPiece(['k30'], 48),
  rib: () => knitPiece(['[k2, p2] 10 times'], 36),
  lace: () => createLacePiece(30, 36),
  tube: () => createTubePiece(48, 30),
};
