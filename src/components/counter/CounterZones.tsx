import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {CountUnit} from '@constants/projects';
import type {CountCommand} from '@store/projects/countChanges';

// Longer than the default, so that a slow tap from a hand that holds needles still counts.
const LONG_PRESS_DELAY_MS = 800;

export interface CounterZonesProps {
  unit: CountUnit;
  onCount: (command: CountCommand) => void;
  onRequestReset: () => void;
}

/** The two touch targets that fill the counter's background. */
export function CounterZones({unit, onCount, onRequestReset}: CounterZonesProps): ReactElement {
  const {t} = useTranslation('projects');
  return (
    <View className="absolute inset-0 flex-row">
      {(['decrement', 'increment'] as const).map(command => (
        <Pressable
          key={command}
          role="button"
          aria-label={t(`${unit}.${command}`)}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onPress={() => onCount(command)}
          onLongPress={onRequestReset}
          className={
            command === 'decrement'
              ? 'w-[37%] bg-surface active:bg-page'
              : 'flex-1 bg-tint100 active:bg-tint200'
          }
        />
      ))}
    </View>
  );
}
