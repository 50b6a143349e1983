import type {ReactElement} from 'react';
import {View} from 'react-native';

/** `size` is the diameter in dp. */
export function YarnDot({color, size}: {color: string; size: number}): ReactElement {
  return (
    <View
      className="rounded-full border border-outline"
      style={{width: size, height: size, backgroundColor: color}}
    />
  );
}
