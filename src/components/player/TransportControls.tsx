import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CircleButton} from '@components/common/CircleButton';
import {IconButton} from '@components/common/IconButton';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {loopToggled} from '@store/playerSlice';

const MAIN_ICONS = {loading: Play, paused: Play, playing: Pause, ended: RotateCcw};

interface TransportControlsProps {
  playback: PlaybackController;
  isCompact: boolean;
  onShowSteps: () => void;
}

export const TransportControls = memo(function TransportControls({
  playback,
  isCompact,
  onShowSteps,
}: TransportControlsProps): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const status = useAppSelector(({player}) => player.status);
  const isLooping = useAppSelector(({player}) => player.isLooping);
  const isPlaying = status === 'playing';
  const seekStep = (offset: number): void =>
    playback.seekPosition(Math.floor(playback.getPosition()) + offset);

  return (
    <View className="w-full max-w-sm flex-row items-center justify-between self-center">
      <IconButton
        icon={Repeat1}
        iconSize={22}
        role="switch"
        aria-checked={isLooping}
        label={t('loop')}
        color={isLooping ? 'onTint' : 'muted'}
        className={isLooping ? 'bg-tint300' : 'bg-surface'}
        onPress={() => dispatch(loopToggled())}
      />
      <CircleButton
        icon={SkipBack}
        isIconFilled
        tone="soft"
        size={44}
        label={t('previousStep')}
        onPress={() => seekStep(-1)}
      />
      <CircleButton
        icon={MAIN_ICONS[status]}
        isIconFilled={status !== 'ended'}
        tone="primary"
        size={isCompact ? 52 : 64}
        label={t(isPlaying ? 'pause' : 'play')}
        disabled={status === 'loading'}
        onPress={() => (isPlaying ? playback.pause() : playback.play())}
      />
      <CircleButton
        icon={SkipForward}
        isIconFilled
        tone="soft"
        size={44}
        label={t('nextStep')}
        onPress={() => seekStep(1)}
      />
      <IconButton
        icon={ListOrdered}
        iconSize={22}
        color="muted"
        label={t('writtenSteps')}
        onPress={onShowSteps}
      />
    </View>
  );
});
