import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompletionCardProps} from '@components/player/CompletionCard';
import type {MotionStep} from '@engine/types';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import {getNextLessonId} from '@lessons/catalog';
import {getStepText, type StepText} from '@lessons/stepText';
import type {RootNavigation, RootStackParamList} from '@navigation/types';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import type {Appearance, Orbit} from '@renderer/types';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {cameraCommitted, sceneLoaded, selectPlayer} from '@store/playerSlice';
import {selectSettings, settingsChanged} from '@store/settingsSlice';
import {usePlaybackEffects} from './usePlaybackEffects';
import type {SceneContent} from './useSceneContent';
import {useSceneLooks} from './useSceneLooks';

type PlayerParams = RootStackParamList['Player'];

interface Player extends StepText {
  stepIndex: number;
  stitch: MotionStep['stitch'];
  appearance: Appearance;
  /** Null until playback has ended. */
  completion: CompletionCardProps | null;
  isHintVisible: boolean;
  dismissHint: () => void;
  handleReady: () => void;
  handleOrbitChange: (orbit: Orbit) => void;
}

export function usePlayer(playback: PlaybackController, content: SceneContent, params: PlayerParams): Player {
  const dispatch = useAppDispatch();
  const {status, stepIndex} = useAppSelector(selectPlayer);
  const {language, handedness, gestureHintSeen} = useAppSelector(selectSettings);
  const {yarnLook, needleLook} = useSceneLooks(params.projectId);
  const completion = useCompletion(content, params);
  const {motion} = playback;
  const {lessonId, techniqueId} = content;
  const text = getStepText({motion, stepIndex, techniqueId, language, handedness});
  // A mirrored chart would be a different fabric: its decreases would lean the other way.
  const isMirrored = handedness === 'left' && techniqueId !== null;

  usePlaybackEffects(playback, lessonId, text.caption);

  const dismissHint = useCallback(() => void dispatch(settingsChanged({gestureHintSeen: true})), [dispatch]);

  return {
    ...text,
    stepIndex,
    stitch: motion.getStep(stepIndex).stitch,
    appearance: useMemo(
      () => ({...DEFAULT_APPEARANCE, yarnLook, needleLook, isMirrored}),
      [yarnLook, needleLook, isMirrored],
    ),
    completion: status === 'ended' ? completion : null,
    isHintVisible: !gestureHintSeen && status === 'paused',
    dismissHint,
    handleReady: useCallback(() => void dispatch(sceneLoaded()), [dispatch]),
    handleOrbitChange: useCallback(
      (orbit: Orbit) => {
        dispatch(cameraCommitted(orbit));
        dismissHint();
      },
      [dispatch, dismissHint],
    ),
  };
}

function useCompletion({techniqueId}: SceneContent, {source, projectId}: PlayerParams): CompletionCardProps {
  const {t} = useTranslation('player');
  const getTitle = useLessonTitle();
  const navigation = useNavigation<RootNavigation>();
  if (!techniqueId) {
    return {
      message: t('completion.pattern'),
      actionLabel: t('completion.seeFabric'),
      onPress: () => navigation.navigate('FabricView', {source, projectId}),
    };
  }
  const message = t('completion.lesson');
  const nextLessonId = getNextLessonId(techniqueId);
  if (!nextLessonId) {
    return {
      message,
      actionLabel: t('completion.allLessons'),
      onPress: () => navigation.popTo('Tabs', {screen: 'Learn'}),
    };
  }
  return {
    message,
    actionLabel: t('completion.nextLesson', {title: getTitle(nextLessonId)}),
    onPress: () => navigation.replace('Player', {source: {lessonId: nextLessonId}}),
  };
}
