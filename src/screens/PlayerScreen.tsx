import Images from 'lucide-react-native/icons/images';
import Shirt from 'lucide-react-native/icons/shirt';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/common/IconButton';
import {Screen} from '@components/common/Screen';
import {HandsFreeControl} from '@components/handsFree/HandsFreeControl';
import {UnavailablePattern} from '@components/player/UnavailablePattern';
import {usePlayerLoader} from '@hooks/usePlayerLoader';
import {useSceneContent, type SceneContent} from '@hooks/useSceneContent';
import {getTermsSubtitle} from '@lessons/abbreviations';
import type {RootScreenProps} from '@navigation/types';
import type {HandsFreeCommand} from '@services/handsFree/commands';
import {useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {selectSettings} from '@store/settingsSlice';
import {FallbackCompletion} from './player/FallbackCompletion';
import {LoadedPlayer, type PlayerSheet} from './player/LoadedPlayer';
import {SceneStatus} from './player/SceneStatus';

const COMMAND_HANDLERS: Record<HandsFreeCommand, (playback: PlaybackController) => void> = {
  next: playback => playback.playNextSegment(),
  back: playback => playback.stepBack(),
  again: playback => playback.replaySegment(),
};

export function PlayerScreen(props: RootScreenProps<'Player'>): ReactElement {
  const content = useSceneContent(props.route.params.source, props.route.params.partIndex);
  return content ? <AvailablePlayer {...props} content={content} /> : <UnavailablePattern />;
}

function AvailablePlayer({
  route: {params},
  navigation,
  content,
}: RootScreenProps<'Player'> & {content: SceneContent}): ReactElement {
  const {t} = useTranslation('player');
  const {language, stepByStepEnabled} = useAppSelector(selectSettings);
  const [visibleSheet, setVisibleSheet] = useState<PlayerSheet | null>(null);
  const loader = usePlayerLoader(content, params);
  const {scene} = loader;
  const {source, partIndex, projectId} = params;
  const {title, lessonId, part} = content;
  return (
    <Screen
      title={title}
      subtitle={lessonId ? getTermsSubtitle(lessonId, language) : undefined}
      isUserTitle={!lessonId}
      isEdgeToEdge={!loader.hasFailed}
      actions={
        <>
          {scene && stepByStepEnabled && (
            <HandsFreeControl
              isEnabled={!visibleSheet}
              onCommand={command => COMMAND_HANDLERS[command](scene.playback)}
            />
          )}
          {part && !loader.hasFailed && (
            <IconButton
              icon={Shirt}
              label={t('fabric.title')}
              onPress={() => navigation.navigate('FabricView', {source, partIndex, projectId})}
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
      {scene ? (
        <LoadedPlayer
          {...scene}
          visibleSheet={visibleSheet}
          onSheetChange={setVisibleSheet}
          content={content}
          params={params}
          onError={loader.reportError}
        />
      ) : (
        <SceneStatus loader={loader} content={content}>
          {lessonId && <FallbackCompletion lessonId={lessonId} />}
        </SceneStatus>
      )}
    </Screen>
  );
}
