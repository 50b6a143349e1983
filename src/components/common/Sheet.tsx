import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@providers/ThemeProvider';
import {AppText} from './AppText';
import {useIgnoreSecondTap} from './DoubleTapGuard';
import {IconButton} from './IconButton';
import {useSheetRegistration} from './SheetProvider';
import {useBackButton} from './useBackButton';

const MAX_WIDTH = 560;

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** True when the user typed `title`. */
  isUserTitle?: boolean;
  /** Closing discards typed text, so neither a drag nor a tap on the backdrop closes the sheet. */
  isForm?: boolean;
  /** The offset in dp to which the content scrolls once the sheet has opened. */
  scrollOffset?: number;
  /** Called when the user dismisses the sheet; not called when `isVisible` becomes false. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({
  isVisible,
  title,
  isUserTitle,
  isForm = false,
  scrollOffset = 0,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const isPresentedRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);
  const ignoreSecondTap = useIgnoreSecondTap();

  useLayoutEffect(() => {
    if (!isVisible) return;
    ignoreSecondTap();
    return ignoreSecondTap;
  }, [ignoreSecondTap, isVisible, title]);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) return;
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isVisible]);

  useSheetRegistration(isVisible);
  // bottom-sheet does not handle Android's Back button.
  useBackButton(isVisible, onClose);

  // bottom-sheet resets any scrolling until the sheet has opened.
  useEffect(() => {
    if (hasOpened && scrollOffset > 0) scrollRef.current?.scrollTo({y: scrollOffset});
  }, [hasOpened, scrollOffset]);

  // bottom-sheet can drop a dismiss() that arrives while the sheet is opening.
  function handleChange(index: number): void {
    setHasOpened(index >= 0);
    if (index >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the whole sheet is one accessibility element.
      accessible={false}
      topInset={insets.top + 8}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      enablePanDownToClose={!isForm}
      backdropComponent={isForm ? FormBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={isForm ? null : SheetHandle}
      style={{marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2)}}
      onChange={handleChange}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          testID="sheet"
          aria-hidden={!isVisible}
          onAccessibilityEscape={onClose}
          className={isForm ? 'gap-4 px-5 pt-4' : 'gap-4 px-5'}
          // A closing sheet ignores touches.
          style={{paddingBottom: insets.bottom + 20, pointerEvents: isVisible ? 'auto' : 'none'}}>
          <View className="-mb-2 -mr-2.5 flex-row items-center">
            <AppText
              role="heading"
              variant="title"
              weight="bold"
              isUserText={isUserTitle}
              numberOfLines={2}
              className="flex-1">
              {title}
            </AppText>
            <IconButton icon={X} color="muted" label={t('close')} onPress={onClose} />
          </View>
          <IsInSheetContext.Provider value>{children}</IsInSheetContext.Provider>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  const {scheme} = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={scheme === 'dark' ? 0.6 : 0.3}
    />
  );
}

function FormBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <SheetBackdrop {...props} pressBehavior="none">
      <Pressable testID="form-backdrop" aria-hidden className="flex-1" onPress={() => Keyboard.dismiss()} />
    </SheetBackdrop>
  );
}

// The library's own background and handle have English-only accessibility labels.
function SheetBackground({style, pointerEvents}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, {pointerEvents}]} className="rounded-t-3xl bg-surface" />;
}

function SheetHandle(): ReactElement {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}
