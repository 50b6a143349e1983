import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {useRequiredContext} from '@providers/useRequiredContext';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`. A sheet is no native modal, so this hides what it covers from screen readers. */
export function SheetProvider({children}: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext.Provider value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={sheetCount > 0}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext.Provider>
  );
}

/** Counts the calling sheet as open while `isVisible`. */
export function useSheetRegistration(isVisible: boolean): void {
  const setSheetCount = useRequiredContext(SetSheetCountContext, 'SheetProvider');
  useEffect(() => {
    if (!isVisible) return;
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isVisible, setSheetCount]);
}
