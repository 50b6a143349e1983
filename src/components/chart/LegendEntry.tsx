import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';

interface LegendEntryProps {
  name: string;
  description: string;
  /** True when the user typed `name`. */
  isUserText?: boolean;
  /** The symbol. */
  children: ReactNode;
}

export function LegendEntry({name, description, isUserText, children}: LegendEntryProps): ReactElement {
  return (
    <View accessible className="flex-row gap-2.5 pr-2">
      <View className="pt-1">{children}</View>
      <View className="flex-1">
        <AppText variant="label" weight="semibold" isUserText={isUserText}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
    </View>
  );
}
