import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeInUp, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@providers/ThemeProvider';
import {AppText} from './AppText';
import {useHasLargeText} from './useHasLargeText';

const TONES = {
  success: {Icon: CircleCheck, background: 'overlay', foreground: 'onOverlay'},
  error: {Icon: CircleAlert, background: 'error', foreground: 'onError'},
} as const;

/** Leaves the header's outer buttons and a full-height sheet's close button uncovered. */
const HEADER_BUTTON_MARGIN = 54;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastProps {
  /** May contain user text. */
  message: string;
  tone: keyof typeof TONES;
}

/** Appears below the header, where the keyboard cannot cover it, and receives no touches. */
export function Toast({message, tone}: ToastProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {Icon, background, foreground} = TONES[tone];
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOut}
      style={{position: 'absolute', top: insets.top + 68, left: 16, right: 16, pointerEvents: 'none'}}>
      <View
        className="max-w-full flex-row items-center gap-2.5 self-center rounded-3xl py-3 pl-4 pr-5"
        style={{backgroundColor: colors[background], boxShadow: `0 4px 14px ${colors.shadow}`}}>
        <View>
          <Icon size={20} color={colors[foreground]} />
        </View>
        <AppText variant="label" weight="semibold" color={foreground} isUserText className="shrink">
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Covers the header's title. Only the button receives touches, and it never extends below the header. */
export function ActionToast({message, tone, action}: ToastProps & {action: ToastAction}): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const margin = useHasLargeText() ? 8 : HEADER_BUTTON_MARGIN;
  const {background, foreground} = TONES[tone];
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOut}
      style={[
        styles.childrenOnly,
        {
          position: 'absolute',
          top: insets.top + 4,
          left: insets.left + margin,
          right: insets.right + margin,
        },
      ]}>
      <View
        className="w-full max-w-md flex-row items-start self-center rounded-3xl bg-surface"
        style={[styles.childrenOnly, {boxShadow: `0 4px 14px ${colors.shadow}`}]}>
        {/* The tone's color is translucent, so the surface below it hides the title. */}
        <View
          className="absolute inset-0 rounded-3xl"
          style={{backgroundColor: colors[background], pointerEvents: 'none'}}
        />
        <View style={{pointerEvents: 'none'}} className="min-h-12 flex-1 justify-center py-1 pl-4">
          <AppText variant="label" color={foreground} isUserText maxFontSizeMultiplier={1.5}>
            {message}
          </AppText>
        </View>
        <Pressable
          role="button"
          onPress={action.onPress}
          className="h-12 justify-center pl-3 pr-4 active:opacity-60">
          <AppText
            variant="label"
            weight="bold"
            color={foreground}
            maxFontSizeMultiplier={1.5}
            className="underline">
            {action.label}
          </AppText>
        </Pressable>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({childrenOnly: {pointerEvents: 'box-none'}});
