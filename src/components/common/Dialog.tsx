import {createContext, useLayoutEffect, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeVariables} from '@providers/ThemeProvider';
import {AppText} from './AppText';
import {DoubleTapGuardView, useIgnoreSecondTap} from './DoubleTapGuard';
import {FormScrollView} from './FormScrollView';
import {PillButton, type PillButtonProps} from './PillButton';

/** False inside a dialog until its window is on screen. */
export const IsWindowShownContext = createContext(true);

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** True when `title` or `message` contains text that the user typed. */
  hasUserText?: boolean;
  /** Pills in reading order. They stack when they do not fit side by side. */
  buttons: PillButtonProps[];
  /** Called for Android's Back button. A tap on the backdrop does nothing, so typed text is not lost. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({isVisible, ...dialogProps}: DialogProps): ReactElement | null {
  return isVisible ? <VisibleDialog {...dialogProps} /> : null;
}

function VisibleDialog({
  title,
  message,
  hasUserText,
  buttons,
  onClose,
  children,
}: Omit<DialogProps, 'isVisible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  const ignoreSecondTap = useIgnoreSecondTap();

  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, [ignoreSecondTap, title]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}>
      <ThemeVariables>
        <DoubleTapGuardView>
          <View className="absolute inset-0 bg-backdrop" />
          <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
            <View
              className="flex-1 items-center justify-center p-3"
              style={{marginTop: insets.top, marginBottom: insets.bottom}}>
              <View
                testID="dialog"
                onAccessibilityEscape={onClose}
                className="max-h-full w-80 max-w-full overflow-hidden rounded-2xl border border-border bg-surface">
                <FormScrollView bounces={false} className="gap-3 p-6">
                  <AppText role="heading" variant="title" weight="bold" isUserText={hasUserText}>
                    {title}
                  </AppText>
                  {message ? (
                    <AppText color="muted" isUserText={hasUserText}>
                      {message}
                    </AppText>
                  ) : null}
                  <IsWindowShownContext.Provider value={isShown}>{children}</IsWindowShownContext.Provider>
                  <View className="mt-3 flex-row flex-wrap-reverse gap-3">
                    {buttons.map(button => (
                      <PillButton key={button.label} {...button} className="min-w-28 max-w-full grow px-5" />
                    ))}
                  </View>
                </FormScrollView>
              </View>
            </View>
          </KeyboardAvoidingView>
        </DoubleTapGuardView>
      </ThemeVariables>
    </Modal>
  );
}
