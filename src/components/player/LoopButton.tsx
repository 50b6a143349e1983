import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {mergeClasses} from '@styles/mergeClasses';

/** Cycles through no loop, the current step and, in a technique lesson, the whole stitch. */
export function LoopButton({playback}: {playback: PlaybackController}): ReactElement {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const loopMode = useAppSelector(({player}) => player.loopMode);
  const isLooping = loopMode !== 'off';
  // A chart's step is a whole stitch.
  const unit = loopMode === 'stitch' || playback.motion.rowStartIndices.length > 0 ? 'stitch' : 'step';
  const Icon = loopMode === 'step' ? Repeat1 : Repeat;
  return (
    <Pressable
      role="switch"
      aria-checked={isLooping}
      aria-label={t(`loop.${unit}`)}
      onPress={() => playback.cycleLoopMode()}
      className={mergeClasses(
        'h-11 w-14 items-center justify-center rounded-2xl active:opacity-50',
        isLooping ? 'bg-tint200' : 'bg-surface',
      )}>
      <Icon size={isLooping ? 18 : 22} color={isLooping ? colors.onTint : colors.muted} />
      {isLooping && (
        <AppText variant="caption" weight="semibold" color="onTint" maxFontSizeMultiplier={1.1}>
          {t(`loopBadge.${unit}`)}
        </AppText>
      )}
    </Pressable>
  );
}
