import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonTone} from '@components/common/buttonTones';
import {CircleButton} from '@components/common/CircleButton';
import {useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';

const ICONS = {loading: Play, paused: Play, playing: Pause, ended: RotateCcw};

interface PlayButtonProps {
  playback: PlaybackController;
  tone: ButtonTone;
  size: number;
}

export function PlayButton({playback, tone, size}: PlayButtonProps): ReactElement {
  const {t} = useTranslation('player');
  const status = useAppSelector(({player}) => player.status);
  const isPlaying = status === 'playing';
  return (
    <CircleButton
      icon={ICONS[status]}
      isIconFilled={status !== 'ended'}
      tone={tone}
      size={size}
      label={t(isPlaying ? 'pause' : 'play')}
      disabled={status === 'loading'}
      onPress={() => (isPlaying ? playback.pause() : playback.play())}
    />
  );
}
