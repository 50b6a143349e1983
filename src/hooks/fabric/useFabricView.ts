import {useMemo} from 'react';
import type {AdjustableRepeat, FabricOptions} from '@components/fabric/types';
import type {Part} from '@pattern/model';
import {planOpenRepeats} from './openRepeats';
import {useFabricOptions} from './useFabricOptions';
import type {FabricSource} from './useFabricSource';
import {usePieceLoader, type PieceLoader} from './usePieceLoader';
import {useProjectPosition} from './useProjectPosition';

export interface FabricView {
  part: Part;
  loader: PieceLoader;
  options: FabricOptions;
  repeats: AdjustableRepeat[];
  yarnNames: string[];
  /** The number of rows up to the one that the project is on. null unless it is working this part. */
  projectRowCount: number | null;
}

export function useFabricView(
  source: FabricSource,
  partIndex: number,
  projectId: string | undefined,
): FabricView {
  const {parts, yarnNames} = source.model;
  const part = parts[partIndex];
  const options = useFabricOptions(source, partIndex, projectId);
  const position = useProjectPosition(projectId, source.id, partIndex);
  const {minRowCounts, repeats} = useMemo(
    () => planOpenRepeats(part, options.gauge, options.repeatRowCounts, position),
    [options.gauge, options.repeatRowCounts, part, position],
  );
  const loader = usePieceLoader(part, minRowCounts, options);
  const projectRowCount = position?.stage === 'working' ? position.sequenceIndex + 1 : null;
  return {part, loader, options, repeats, yarnNames, projectRowCount};
}
