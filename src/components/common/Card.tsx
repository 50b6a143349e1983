import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';

export function Card({className, ...viewProps}: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={mergeClasses('overflow-hidden rounded-xl border border-border bg-surface p-4', className)}
    />
  );
}
