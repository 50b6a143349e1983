import type {ReactElement, Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';

/** A screen's scrolling column, with the page margin and a maximum width for tablets. */
export function ScrollContent({
  className,
  children,
  ...scrollProps
}: ScrollViewProps & {ref?: Ref<ScrollView>}): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View className={mergeClasses('w-full max-w-2xl gap-4 self-center p-4', className)}>{children}</View>
    </ScrollView>
  );
}
