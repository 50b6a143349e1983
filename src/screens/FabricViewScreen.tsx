import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@components/common/Screen';
import {FabricPanel} from '@components/player/FabricPanel';
import {SceneLayout} from '@components/player/SceneLayout';
import {SceneView} from '@components/player/SceneView';
import {UnavailablePattern} from '@components/player/UnavailablePattern';
import {useFabricView} from '@hooks/useFabricView';
import {useSceneContent, type SceneContent} from '@hooks/useSceneContent';
import {getSwatchColorName} from '@lessons/swatchColor';
import type {RootScreenProps} from '@navigation/types';
import {SceneStatus} from './player/SceneStatus';

export function FabricViewScreen({route: {params}}: RootScreenProps<'FabricView'>): ReactElement {
  const content = useSceneContent(params.source);
  return content?.grid ? (
    <AvailableFabric content={content} projectId={params.projectId} />
  ) : (
    <UnavailablePattern />
  );
}

interface AvailableFabricProps {
  content: SceneContent & {techniqueId: null};
  projectId: string | undefined;
}

function AvailableFabric({content, projectId}: AvailableFabricProps): ReactElement {
  const {t} = useTranslation('player');
  const {title, lessonId, grid} = content;
  const {loader, appearance, panel, handleOrbitChange} = useFabricView(
    grid,
    lessonId ? getSwatchColorName(lessonId) : 'cream',
    projectId,
  );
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
