import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@components/common/Screen';
import {FabricPanel} from '@components/player/FabricPanel';
import {SceneLayout} from '@components/player/SceneLayout';
import {SceneView} from '@components/player/SceneView';
import {UnavailablePattern} from '@components/player/UnavailablePattern';
import {useFabricView} from '@hooks/useFabricView';
import {useSceneContent, type SceneContent} from '@hooks/useSceneContent';
import type {RootScreenProps, RootStackParamList} from '@navigation/types';
import {SceneStatus} from './player/SceneStatus';

export function FabricViewScreen({route: {params}}: RootScreenProps<'FabricView'>): ReactElement {
  const content = useSceneContent(params.source);
  return content?.grid ? <AvailableFabric content={content} params={params} /> : <UnavailablePattern />;
}

interface AvailableFabricProps {
  content: SceneContent & {techniqueId: null};
  params: RootStackParamList['FabricView'];
}

function AvailableFabric({content, params}: AvailableFabricProps): ReactElement {
  const {t} = useTranslation('player');
  const {title, lessonId, grid} = content;
  const {loader, appearance, panel, handleOrbitChange} = useFabricView(grid, params);
  return (
    <Screen
      title={title}
      subtitle={t('fabric.title')}
      isUserTitle={!lessonId}
      isEdgeToEdge={!loader.hasFailed}>
      {loader.scene ? (
        <SceneLayout
          scene={
            <SceneView
              viewport={loader.scene}
              appearance={appearance}
              onError={loader.reportError}
              onOrbitChange={handleOrbitChange}
            />
          }
          panel={<FabricPanel {...panel} />}
        />
      ) : (
        <SceneStatus loader={loader} content={content} />
      )}
    </Screen>
  );
}
