import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from './AppText';

export interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row rounded-3xl bg-tint50', className)}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-1 active:opacity-60">
            <View
              className={mergeClasses(
                'grow justify-center rounded-[20px] py-1',
                isSelected ? 'bg-tint300' : 'bg-tint50',
              )}>
              <AppText
                variant="label"
                weight={isSelected ? 'bold' : 'regular'}
                color="onTint"
                maxFontSizeMultiplier={1.4}
                className="text-center">
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
