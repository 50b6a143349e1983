import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInUp, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@providers/ThemeProvider';
import {useRequiredContext} from '@providers/useRequiredContext';
import {AppText} from './AppText';

const TONES = {
  success: {Icon: CircleCheck, background: 'overlay', foreground: 'onOverlay', durationMs: 3000},
  error: {Icon: CircleAlert, background: 'error', foreground: 'onError', durationMs: 6000},
} as const;

interface ToastContent {
  message: string;
  tone: keyof typeof TONES;
}

type ShowToast = (message: string, tone?: ToastContent['tone']) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({message, tone}), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext.Provider>
  );
}

/** Appears below the header, where the keyboard cannot cover it. `message` may contain user text. */
function Toast({message, tone}: ToastContent): ReactElement {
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
