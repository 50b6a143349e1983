import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Eye from 'lucide-react-native/icons/eye';
import Focus from 'lucide-react-native/icons/focus';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {CircleButton} from '@components/common/CircleButton';
import {useTheme} from '@providers/ThemeProvider';
import type {ViewPreset} from '@renderer/orbit';
import {mergeClasses} from '@styles/mergeClasses';
import {useSceneLayout} from './useSceneLayout';

export type CameraMode = 'default' | 'custom' | ViewPreset;

const PRESETS = [
  {preset: 'front', Icon: Eye},
  {preset: 'above', Icon: ArrowDownToDot},
  {preset: 'behind', Icon: SwitchCamera},
] as const;

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
});

interface CameraControlsProps {
  mode: CameraMode;
  onReset: () => void;
  /** Without it, only the reset button shows. */
  onSelectPreset?: (preset: ViewPreset) => void;
}

/** Occupies the scene's bottom right corner. */
export function CameraControls({mode, onReset, onSelectPreset}: CameraControlsProps): ReactElement {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const {overlayMargin} = useSceneLayout();
  return (
    <View style={[styles.corner, {right: overlayMargin, bottom: overlayMargin}]}>
      {mode !== 'default' && (
        <CircleButton icon={Focus} label={t('camera.reset')} tone="overlay" size={44} onPress={onReset} />
      )}
      {onSelectPreset && (
        <View role="radiogroup" aria-label={t('camera.presets')} className="rounded-2xl bg-overlay">
          {PRESETS.map(({preset, Icon}) => {
            const color = preset === mode ? 'onPrimary' : 'onOverlay';
            return (
              <Pressable
                key={preset}
                role="radio"
                aria-checked={preset === mode}
                onPress={() => onSelectPreset(preset)}
                className={mergeClasses(
                  'h-11 min-w-11 items-center justify-center rounded-2xl px-1.5 active:opacity-60',
                  preset === mode ? 'bg-primary' : 'bg-transparent',
                )}>
                <Icon size={16} color={colors[color]} />
                <AppText variant="caption" color={color} maxFontSizeMultiplier={1.1}>
                  {t(`camera.${preset}`)}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
}
