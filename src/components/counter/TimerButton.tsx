import {useIsFocused} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {
  formatDuration,
  getElapsedMs,
  isTimerRunning,
  pauseTimer,
  startTimer,
  type Timer,
} from '@store/projects/timer';

// Below a second, so that timer drift never skips a displayed second.
const REFRESH_INTERVAL_MS = 500;

interface TimerButtonProps {
  timer: Timer;
  onChange: (timer: Timer) => void;
}

export function TimerButton({timer, onChange}: TimerButtonProps): ReactElement {
  const {t} = useTranslation('projects');
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(Date.now);
  const isRunning = isTimerRunning(timer, now);
  const duration = formatDuration(getElapsedMs(timer, now));
  const Icon = isRunning ? Pause : Play;

  useEffect(() => {
    if (!isRunning || !isFocused) return;
    const interval = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning, isFocused]);

  return (
    <Pressable
      role="button"
      aria-label={t(isRunning ? 'timer.pause' : 'timer.start')}
      aria-valuetext={duration}
      onPress={() => onChange((isRunning ? pauseTimer : startTimer)(timer, Date.now()))}
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-xl border border-border bg-surface px-3 active:bg-tint50">
      <Icon size={16} color={colors.accent} fill={colors.accent} />
      <AppText
        variant="title"
        weight="bold"
        color={isRunning ? 'foreground' : 'muted'}
        isTabular
        maxFontSizeMultiplier={1.2}>
        {duration}
      </AppText>
    </Pressable>
  );
}
