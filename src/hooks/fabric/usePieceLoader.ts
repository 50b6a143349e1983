import {useCallback, useState} from 'react';
import {createPiece, type PieceOptions, type PieceResult} from '@engine/piece/createPiece';
import type {Part} from '@pattern/model';
import {useSceneLoader, type SceneLoader} from '../useSceneLoader';

export interface PieceLoader extends Omit<SceneLoader<PieceResult>, 'scene'> {
  /** The latest result, which stays while the next is computed. null before the first. */
  result: PieceResult | null;
  isLoading: boolean;
}

/** `minRowCounts` holds the least number of rows of each open repeat, by sectionIndex. */
export function usePieceLoader(
  part: Part,
  minRowCounts: number[],
  {isBlocked, isStuffed}: Pick<PieceOptions, 'isBlocked' | 'isStuffed'>,
): PieceLoader {
  // Compared by value, because a change of gauge often leaves the counts equal.
  const rowCountsJson = JSON.stringify(minRowCounts);
  const loadPiece = useCallback(() => {
    const rowCounts: number[] = JSON.parse(rowCountsJson);
    return createPiece(part, {
      isBlocked,
      isStuffed,
      getMinRowCount: (_, sectionIndex) => rowCounts[sectionIndex],
    });
  }, [isBlocked, isStuffed, part, rowCountsJson]);
  const {scene, ...loader} = useSceneLoader(loadPiece);
  const [result, setResult] = useState(scene);
  if (scene && scene !== result) setResult(scene);
  return {...loader, result, isLoading: scene === null};
}
