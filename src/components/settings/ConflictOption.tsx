import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from '../common/AppText';
import {RadioIndicator} from '../common/RadioIndicator';

interface ConflictOptionProps {
  label: string;
  badge?: string;
  /** May contain user text. Each entry wraps as a whole. */
  details: string[];
  isSelected: boolean;
  onPress: () => void;
}

export function ConflictOption({
  label,
  badge,
  details,
  isSelected,
  onPress,
}: ConflictOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 border-t border-border px-4 py-2 active:opacity-70',
        isSelected ? 'bg-tint50' : 'bg-surface',
      )}>
      <RadioIndicator isSelected={isSelected} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label" weight="semibold">
            {label}
          </AppText>
          {badge && (
            <View className="rounded-full bg-tint200 px-2 py-px">
              <AppText variant="caption" weight="semibold" color="onTint">
                {badge}
              </AppText>
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-2.5">
          {details.map((detail, index) => (
            <AppText
              key={index}
              variant="label"
              color={index === 0 ? 'foreground' : 'muted'}
              isUserText
              className="shrink">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
    </Pressable>
  );
}
