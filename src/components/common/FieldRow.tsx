import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useHasLargeText} from './useHasLargeText';

/** Short fields of equal width, which stack at large text sizes. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, field => (
        <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}
