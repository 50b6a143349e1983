import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {SectionHeading} from './SectionHeading';

export function Section({title, children}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <View className="gap-2.5">
      <SectionHeading title={title} />
      {children}
    </View>
  );
}
