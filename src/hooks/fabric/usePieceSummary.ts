import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {PieceSummary} from '@components/fabric/types';
import {estimatePiece} from '@engine/piece/estimates';
import type {FinishedPiece} from '@engine/piece/FinishedPiece';
import type {FabricView} from './useFabricView';

export function usePieceSummary(
  piece: FinishedPiece,
  {part, loader, options, repeats, yarnNames}: FabricView,
): PieceSummary {
  const {t} = useTranslation('chart');
  const {widthCm, heightCm, yarnLengthsCm} = useMemo(
    () => estimatePiece(piece, options.gauge),
    [options.gauge, piece],
  );
  const yarns = yarnLengthsCm
    .map((lengthCm, yarnIndex) => ({
      yarnIndex,
      name: yarnNames[yarnIndex] || t('yarnNumber', {number: yarnIndex + 1}),
      color: options.yarnColors[yarnIndex],
      lengthCm: lengthCm * part.copyCount,
    }))
    .filter(yarn => yarn.lengthCm > 0);
  const isPartial = Boolean(loader.result?.firstUndrawable);
  return {isCircular: piece.isCircular, isPartial, widthCm, heightCm, yarns, repeats};
}
