import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {RowCommand} from '@store/projects/rowChanges';

// Longer than the default, so that a slow tap from a hand that holds needles still counts.
const LONG_PRESS_DELAY_MS = 800;

interface CounterZonesProps {
  onChangeRow: (command: RowCommand) => void;
  onRequestReset: () => void;
}

/** The two touch targets that fill the counter's background. */
export function CounterZones({onChangeRow, onRequestReset}: CounterZonesProps): ReactElement {
  const {t} = useTranslation('projects');
  return (
    <View className="absolute inset-0 flex-row">
      {(['decrement', 'increment'] as const).map(command => (
        <Pressable
          key={command}
          role="button"
          aria-label={t(`counter.${command}`)}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onPress={() => onChangeRow(command)}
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
