import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CounterReadout} from '../CounterReadout';
import {CounterZones, type CounterZonesProps} from '../CounterZones';

const FONT_SIZE = 48;

export function CompactCounter({row, ...zoneProps}: CounterZonesProps & {row: number}): ReactElement {
  return (
    <View className="h-20 justify-center border-t border-border">
      <CounterZones {...zoneProps} />
      <CounterReadout row={row} fontSize={FONT_SIZE} onCount={zoneProps.onCount} />
    </View>
  );
}
