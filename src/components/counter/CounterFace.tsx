import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View, type LayoutRectangle} from 'react-native';
import {CircleButton} from '@components/common/CircleButton';
import {useTheme} from '@providers/ThemeProvider';
import type {RowCommand} from '@store/projects/rowChanges';
import {getCounterFontSize, GLYPH_MARGIN, GLYPH_SIZE} from './counterMetrics';
import {RollingNumber} from './RollingNumber';
import {touchStyles} from './touchStyles';

const MIN_HEIGHT_FOR_BUTTONS = 280;

interface CounterFaceProps {
  row: number;
  /** Shown above the number. */
  children: ReactNode;
  onChangeRow: (command: RowCommand) => void;
  onRequestReset: () => void;
  onRequestRow: () => void;
}

/** The number and its glyphs. Every touch except on the two buttons passes through to CounterZones. */
export function CounterFace({
  row,
  children,
  onChangeRow,
  onRequestReset,
  onRequestRow,
}: CounterFaceProps): ReactElement {
  const {t} = useTranslation('projects');
  const {colors} = useTheme();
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
      <View
        accessible

        accessibilityRole="adjustable"
        aria-label={t('counter.label')}
        aria-valuetext={String(row)}

        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onChangeRow(actionName as 'increment' | 'decrement')
        }
        className="flex-row items-center justify-between"
        style={[touchStyles.none, {paddingHorizontal: GLYPH_MARGIN}]}>
        <Minus size={GLYPH_SIZE} strokeWidth={1.75} color={colors.accent} />
        <RollingNumber value={row} fontSize={getCounterFontSize(row, size)} />
        <Plus size={GLYPH_SIZE} strokeWidth={1.75} color={colors.accent} />
      </View>
      {size.height >= MIN_HEIGHT_FOR_BUTTONS ? (
        <View className="flex-1 flex-row items-center justify-center gap-4" style={touchStyles.childrenOnly}>
          <CircleButton
            icon={RotateCcw}
            label={t('counter.reset')}
            disabled={row === 0}
            onPress={onRequestReset}
          />
          <CircleButton icon={Pencil} label={t('counter.setRow')} onPress={onRequestRow} />
        </View>
      ) : (
        <View style={[touchStyles.none, {flex: 0.3}]} />
      )}
    </View>
  );
}
