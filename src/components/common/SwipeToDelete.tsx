import Trash from 'lucide-react-native/icons/trash';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from '@providers/ThemeProvider';

interface SwipeToDeleteProps {
  /** Called when a left swipe completes. The row closes again, so the caller asks for confirmation. */
  onDelete: () => void;
  testID?: string;
  children: ReactNode;
}

/** The gesture is hidden from screen readers: `children` must also offer deletion through a control. */
export function SwipeToDelete({onDelete, testID, children}: SwipeToDeleteProps): ReactElement {
  const {colors} = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID={testID}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
      renderRightActions={() => (
        <View aria-hidden className="w-24 pl-2">
          <View className="flex-1 items-center justify-center rounded-xl bg-error">
            <Trash size={24} color={colors.onError} />
          </View>
        </View>
      )}>
      {children}
    </Swipeable>
  );
}
