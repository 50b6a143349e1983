import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import {ScrollView, TextInput, View, type LayoutChangeEvent, type ScrollViewProps} from 'react-native';

/** The space in dp kept below a focused field, for its hint or error. */
const FIELD_MARGIN = 32;

export interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/**
 * Keeps the focused field in view when the keyboard shortens the scroll view, which iOS does not do.
 * `className` styles the content.
 */
export function FormScrollView({
  ref,
  className,
  children,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current!, []);

  function revealFocusedField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    // measureLayout does not call back for a field outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + FIELD_MARGIN - layout.height);
        if (offset > offsetRef.current) scrollRef.current?.scrollTo({y: offset});
      },
    );
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={revealFocusedField}
      onScroll={({nativeEvent}) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}>
      <View ref={contentRef} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}
