import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';

export function RadioIndicator({isSelected}: {isSelected: boolean}): ReactElement {
  return (
    <View
      className={mergeClasses(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
        isSelected ? 'border-accent' : 'border-outline',
      )}>
      {isSelected && <View className="h-3 w-3 rounded-full bg-accent" />}
    </View>
  );
}
