import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {mergeClasses} from '@styles/mergeClasses';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'disabled' | 'className'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({isOn}: {isOn: boolean}): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <View className={mergeClasses('w-[52px] items-start rounded-2xl p-1', isOn ? 'bg-primary' : 'bg-border')}>
      <Animated.View style={thumbStyle}>
        <View className={mergeClasses('h-6 w-6 rounded-xl', isOn ? 'bg-onOverlay' : 'bg-outline')} />
      </Animated.View>
    </View>
  );
}
