import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {useRequiredContext} from '@providers/useRequiredContext';
import {HIT_TEST_COLOR} from '@styles/hitTestColor';

/** The longest interval between the taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** The largest distance in dp, on each axis, between the taps of a double tap. */
const DOUBLE_TAP_SLOP = 48;

interface TouchPoint {
  pageX: number;
  pageY: number;
}

interface DoubleTapGuard {
  recordTouch: (point: TouchPoint) => void;
  ignoreSecondTap: () => void;
}

const GuardContext = createContext<DoubleTapGuard | null>(null);
const BlockedPointContext = createContext<TouchPoint | null>(null);

/**
 * Returns a function to call when a tap replaces the control under it. Touches near that tap are then
 * ignored for DOUBLE_TAP_TIMEOUT_MS. Dialog, Sheet, Screen and a toast with an action already call it.
 */
export function useIgnoreSecondTap(): () => void {
  return useRequiredContext(GuardContext, 'DoubleTapGuardProvider').ignoreSecondTap;
}

export function DoubleTapGuardProvider({children}: PropsWithChildren): ReactElement {
  const lastTouchRef = useRef<TouchPoint | null>(null);
  const [blockedPoint, setBlockedPoint] = useState<TouchPoint | null>(null);
  const guard = useMemo<DoubleTapGuard>(
    () => ({
      recordTouch: point => {
        lastTouchRef.current = point;
      },
      ignoreSecondTap: () => setBlockedPoint(lastTouchRef.current),
    }),
    [],
  );

  useEffect(() => {
    if (!blockedPoint) return;
    const timer = setTimeout(() => setBlockedPoint(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  return (
    <GuardContext.Provider value={guard}>
      <BlockedPointContext.Provider value={blockedPoint}>
        <DoubleTapGuardView>{children}</DoubleTapGuardView>
      </BlockedPointContext.Provider>
    </GuardContext.Provider>
  );
}

/** Records and blocks the touches of one view root. The provider renders the app's; a Modal needs its own. */
export function DoubleTapGuardView({children}: PropsWithChildren): ReactElement {
  const {recordTouch} = useRequiredContext(GuardContext, 'DoubleTapGuardProvider');
  const blockedPoint = useContext(BlockedPointContext);

  // Captures a second tap that was hit-tested before the blocking view mounted, while JavaScript was busy.
  function shouldCaptureTouch({nativeEvent: {pageX, pageY}}: GestureResponderEvent): boolean {
    const isBlocked =
      blockedPoint !== null &&
      Math.abs(pageX - blockedPoint.pageX) <= DOUBLE_TAP_SLOP &&
      Math.abs(pageY - blockedPoint.pageY) <= DOUBLE_TAP_SLOP;
    if (!isBlocked) recordTouch({pageX, pageY});
    return isBlocked;
  }

  return (
    <View className="flex-1 overflow-hidden" onStartShouldSetResponderCapture={shouldCaptureTouch}>
      {children}
      {/* Gesture handlers and native controls bypass the responder system, so a view covers them. */}
      {blockedPoint && (
        <View
          style={{
            position: 'absolute',
            left: blockedPoint.pageX - DOUBLE_TAP_SLOP,
            top: blockedPoint.pageY - DOUBLE_TAP_SLOP,
            width: 2 * DOUBLE_TAP_SLOP,
            height: 2 * DOUBLE_TAP_SLOP,
            backgroundColor: HIT_TEST_COLOR,
          }}
        />
      )}
    </View>
  );
}
