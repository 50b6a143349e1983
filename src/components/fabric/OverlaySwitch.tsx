import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';

interface OverlaySwitchProps {
  label: string;
  value: boolean;
  /** The scene does not show `value` yet. */
  isBusy: boolean;
  onChange: (value: boolean) => void;
}

/** A switch that floats on the scene. */
export function OverlaySwitch({label, value, isBusy, onChange}: OverlaySwitchProps): ReactElement {
  const {colors} = useTheme();
  const color = value ? 'onPrimary' : 'onOverlay';
  const Icon = value ? CircleCheck : Circle;
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-busy={isBusy}
      onPress={() => onChange(!value)}
      className="h-11 justify-center active:opacity-60">
      <View
        className={mergeClasses(
          'h-9 flex-row items-center gap-1 rounded-full pl-2 pr-3',
          value ? 'bg-primary' : 'bg-overlay',
        )}>
        <View aria-hidden className="w-5 items-center">
          {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon size={18} color={colors[color]} />}
        </View>
        <AppText variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
