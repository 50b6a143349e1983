import type {LucideIcon} from 'lucide-react-native';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Eye from 'lucide-react-native/icons/eye';
import Focus from 'lucide-react-native/icons/focus';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View, type PressableProps} from 'react-native';
import {AppText} from '@components/common/AppText';
import {BUTTON_TONES, type ButtonTone} from '@components/common/buttonTones';
import {CircleButton} from '@components/common/CircleButton';
import {useTheme} from '@providers/ThemeProvider';
import type {ViewPreset} from '@renderer/orbit';
import {useSceneLayout} from './useSceneLayout';

export type CameraMode = 'default' | 'custom' | ViewPreset;

const PRESETS = [
  {preset: 'front', icon: Eye},
  {preset: 'above', icon: ArrowDownToDot},
  {preset: 'behind', icon: SwitchCamera},
] as const;

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 0, bottom: 0, alignItems: 'flex-end', pointerEvents: 'box-none'},
  regular: {flexDirection: 'row', gap: 6, padding: 12},
});

interface CameraControlsProps {
  mode: CameraMode;
  onReset: () => void;
  /** Without it, only the reset button shows. */
  onSelectPreset?: (preset: ViewPreset) => void;
}

/** In the scene's bottom right corner: a labeled column of presets, or a row of icons in a compact layout. */
export function CameraControls({mode, onReset, onSelectPreset}: CameraControlsProps): ReactElement {
  const {t} = useTranslation('player');
  const {isCompact} = useSceneLayout();
  const ResetButton = isCompact ? CompactButton : CircleButton;
  const PresetButton = isCompact ? CompactButton : LabeledButton;
  return (
    <View style={[styles.corner, !isCompact && styles.regular]}>
      {mode !== 'default' && (
        <ResetButton icon={Focus} label={t('camera.reset')} tone="overlay" onPress={onReset} />
      )}
      {onSelectPreset && (
        <View
          role="radiogroup"
          aria-label={t('camera.presets')}
          className={isCompact ? 'flex-row' : 'rounded-2xl bg-overlay'}>
          {PRESETS.map(({preset, icon}) => (
            <PresetButton
              key={preset}
              role="radio"
              aria-checked={preset === mode}
              icon={icon}
              label={t(`camera.${preset}`)}
              tone={preset === mode ? 'primary' : 'overlay'}
              onPress={() => onSelectPreset(preset)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface CameraButtonProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  icon: LucideIcon;
  label: string;
  tone: ButtonTone;
}

/** Draws 32 dp of its 44 dp target. */
function CompactButton({icon: Icon, label, tone, ...pressableProps}: CameraButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_TONES[tone];
  return (
    <Pressable role="button" aria-label={label} {...pressableProps} className="p-1.5 active:opacity-60">
      <View
        className="h-8 w-8 items-center justify-center rounded-full"
        style={{backgroundColor: colors[background]}}>
        <Icon size={17} color={colors[foreground]} />
      </View>
    </Pressable>
  );
}

function LabeledButton({icon: Icon, label, tone, ...pressableProps}: CameraButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground} = BUTTON_TONES[tone];
  return (
    <Pressable
      {...pressableProps}
      className="h-11 min-w-11 items-center justify-center rounded-2xl px-1.5 active:opacity-60"
      style={tone === 'primary' && {backgroundColor: colors.primary}}>
      <Icon size={16} color={colors[foreground]} />
      <AppText variant="caption" color={foreground} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Pressable>
  );
}
