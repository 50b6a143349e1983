import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {PartInstructionList} from '@components/chart/InstructionList';
import {EmptyState} from '@components/common/EmptyState';
import {SceneFallback} from '@components/player/SceneFallback';
import {SceneLoading} from '@components/player/SceneLoading';
import type {FabricSource} from '@hooks/fabric/useFabricSource';
import {useFabricView} from '@hooks/fabric/useFabricView';
import {LoadedFabric} from './LoadedFabric';

interface PartFabricProps {
  source: FabricSource;
  partIndex: number;
  projectId: string | undefined;
}

export function PartFabric({source, partIndex, projectId}: PartFabricProps): ReactElement {
  const {t} = useTranslation('fabric');
  const view = useFabricView(source, partIndex, projectId);
  const {result, hasFailed, retryLoad} = view.loader;
  if (!hasFailed && !result) return <SceneLoading />;
  if (!hasFailed && result?.piece) return <LoadedFabric piece={result.piece} view={view} />;
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={{flex: 1}}>
      {hasFailed ? (
        <SceneFallback onRetry={retryLoad}>
          <PartInstructionList part={source.model.parts[partIndex]} />
        </SceneFallback>
      ) : (
        <EmptyState illustration="swatch" title={t('undrawable.title')} message={t('undrawable.message')} />
      )}
    </SafeAreaView>
  );
}
