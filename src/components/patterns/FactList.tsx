import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';

export function FactList({facts}: {facts: string[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {facts.map(fact => (
        <View key={fact} className="max-w-full rounded-lg bg-tint50 px-2.5 py-1.5">
          <AppText variant="caption" weight="semibold" color="onTint">
            {fact}
          </AppText>
        </View>
      ))}
    </View>
  );
}
