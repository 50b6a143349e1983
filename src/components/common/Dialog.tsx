import {createContext, useLayoutEffect, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeVariables} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from './AppText';
import {DoubleTapGuardView, useIgnoreSecondTap} from './DoubleTapGuard';
import {FormScrollView} from './FormScrollView';
import {PillButton, type PillButtonProps} from './PillButton';
import {IsInSheetContext} from './Sheet';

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
  /** Renders a virtualized list whose `header` holds the title, message and children. The buttons stay pinned. */
  renderList?: (header: ReactElement) => ReactElement;
  /** Called for Android's Back button. A tap on the backdrop does nothing, so typed text is not lost. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({isVisible, ...dialogProps}: DialogProps): ReactElement | null {
  return isVisible ? <VisibleDialog {...dialogProps} /> : null;
}

function VisibleDialog({onClose, ...contentProps}: Omit<DialogProps, 'isVisible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  const ignoreSecondTap = useIgnoreSecondTap();

  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, [ignoreSecondTap, contentProps.title]);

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
                className={mergeClasses(
                  'max-h-full max-w-full overflow-hidden rounded-2xl border border-border bg-surface',
                  contentProps.renderList ? 'w-[420px]' : 'w-80',
                )}>
                <IsWindowShownContext.Provider value={isShown}>
                  {/* A dialog is its own window, even when a sheet's content renders it. */}
                  <IsInSheetContext.Provider value={false}>
                    <DialogContent {...contentProps} />
                  </IsInSheetContext.Provider>
                </IsWindowShownContext.Provider>
              </View>
            </View>
          </KeyboardAvoidingView>
        </DoubleTapGuardView>
      </ThemeVariables>
    </Modal>
  );
}

function DialogContent({
  title,
  message,
  hasUserText,
  buttons,
  renderList,
  children,
}: Omit<DialogProps, 'isVisible' | 'onClose'>): ReactElement {
  const body = (
    <>
      <AppText role="heading" variant="title" weight="bold" isUserText={hasUserText}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" isUserText={hasUserText}>
          {message}
        </AppText>
      ) : null}
      {children}
    </>
  );
  const pills = buttons.map(button => (
    <PillButton key={button.label} {...button} className="min-w-28 max-w-full grow px-5" />
  ));

  return renderList ? (
    <>
      {renderList(body)}
      <View className="flex-row flex-wrap-reverse gap-3 border-t border-border px-5 py-3">{pills}</View>
    </>
  ) : (
    <FormScrollView bounces={false} className="gap-3 p-6">
      {body}
      <View className="mt-3 flex-row flex-wrap-reverse gap-3">{pills}</View>
    </FormScrollView>
  );
}
