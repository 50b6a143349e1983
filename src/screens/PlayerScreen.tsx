import Images from 'lucide-react-native/icons/images';
import Shirt from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/common/IconButton';
import {Screen} from '@components/common/Screen';
import {UnavailablePattern} from '@components/player/UnavailablePattern';
import {usePlayerLoader} from '@hooks/usePlayerLoader';
import {useSceneContent, type SceneContent} from '@hooks/useSceneContent';
import {getTermsSubtitle} from '@lessons/abbreviations';
import type {RootScreenProps} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';
import {LoadedPlayer} from './player/LoadedPlayer';
import {SceneStatus} from './player/SceneStatus';

export function PlayerScreen(props: RootScreenProps<'Player'>): ReactElement {
  const content = useSceneContent(props.route.params.source);
  return content ? <AvailablePlayer {...props} content={content} /> : <UnavailablePattern />;
}

function AvailablePlayer({
  route: {params},
  navigation,
  content,
}: RootScreenProps<'Player'> & {content: SceneContent}): ReactElement {
  const {t} = useTranslation('player');
  const language = useAppSelector(selectLanguage);
  const loader = usePlayerLoader(content, params.rowIndex);
  const {source, projectId} = params;
  const {title, lessonId, grid} = content;
  return (
    <Screen
      title={title}
      subtitle={lessonId ? getTermsSubtitle(lessonId, language) : undefined}
      isUserTitle={!lessonId}
      isEdgeToEdge={!loader.hasFailed}
      actions={
        <>
          {grid && !loader.hasFailed && (
            <IconButton
              icon={Shirt}
              label={t('fabric.title')}
              onPress={() => navigation.navigate('FabricView', {source, projectId})}
            />
          )}
          {lessonId && (
            <IconButton
              icon={Images}
              label={t('gallery')}
              onPress={() => navigation.navigate('Gallery', {lessonId})}
            />
          )}
        </>
      }>
      {loader.scene ? (
        <LoadedPlayer {...loader.scene} content={content} params={params} onError={loader.reportError} />
      ) : (
        <SceneStatus loader={loader} content={content} />
      )}
    </Screen>
  );
}
