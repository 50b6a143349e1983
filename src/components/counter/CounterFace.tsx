import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View, type LayoutRectangle} from 'react-native';
import {CircleButton} from '@components/common/CircleButton';
import {getCounterFontSize} from './counterMetrics';
import {CounterReadout} from './CounterReadout';
import type {CounterZonesProps} from './CounterZones';
import {touchStyles} from './touchStyles';

const MIN_HEIGHT_FOR_BUTTONS = 280;

interface CounterFaceProps extends CounterZonesProps {
  row: number;
  /** Shown above the number. */
  children: ReactNode;
  onRequestRow: () => void;
}

/** The number and its glyphs. Every touch except on the two buttons passes through to CounterZones. */
export function CounterFace({
  row,
  children,
  unit,
  onCount,
  onRequestReset,
  onRequestRow,
}: CounterFaceProps): ReactElement {
  const {t} = useTranslation('projects');
  const window = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const size = layout ?? {width: window.width, height: window.height / 2};

  return (
    <View
      className="min-h-32 flex-1"
      style={touchStyles.childrenOnly}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      <View className="flex-1 items-center justify-center px-3" style={touchStyles.none}>
        {children}
      </View>
      <CounterReadout row={row} fontSize={getCounterFontSize(row, size)} onCount={onCount} />
      {size.height >= MIN_HEIGHT_FOR_BUTTONS ? (
        <View className="flex-1 flex-row items-center justify-center gap-4" style={touchStyles.childrenOnly}>
          <CircleButton
            icon={RotateCcw}
            label={t('counter.reset')}
            disabled={row === 0}
            onPress={onRequestReset}
          />
          <CircleButton icon={Pencil} label={t(`${unit}.goTo`)} onPress={onRequestRow} />
        </View>
      ) : (
        <View style={[touchStyles.none, {flex: 0.3}]} />
      )}
    </View>
  );
}
