import {createCrochetPiece} from '@engine/crochet/createCrochetPiece';
import type {CrochetLayout} from '@engine/crochet/layout/layout';
import {getPosition} from '@engine/crochet/layout/pose';
import type {FinishedPiece} from '@engine/piece/FinishedPiece';
import type {Vec3} from '@engine/vec3';
import {listWorkedRows} from '@pattern/workedRows';

import {readFirstPart} from '../../../tools/templates/crochetTexts';

export type CrochetPiece = FinishedPiece<CrochetLayout>;

/** Throws if a row of `text` is not drawn. */
export function crochetText(text: string, isStuffed = false): CrochetPiece {
  const part = readFirstPart(text);
  const {piece, firstUndrawable} = createCrochetPiece(part, listWorkedRows(part), isStuffed);
  if (!piece || firstUndrawable)
    throw new Error(`reason=${firstUndrawable?.reason} for row "${firstUndrawable?.row.row.text}"`);
  return piece;
}

/** Returns the crowns along a row's top, or along every row's, in working order. */
export function getCrowns({layout: {graph, poses}}: CrochetPiece, rowIndex?: number): Vec3[] {
  const {nodes} = rowIndex === undefined ? graph : graph.courses[rowIndex + 1];
  return nodes.filter(({role}) => role === 'body').map(({index}) => getPosition(poses[index]));
}
