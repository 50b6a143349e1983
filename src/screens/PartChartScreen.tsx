import List from 'lucide-react-native/icons/list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatChartSize} from '@chart/patternSummary';
import type {DisplayGrid} from '@chart/types';
import {ChartLegend} from '@components/chart/ChartLegend';
import {useChartViewport} from '@components/chart/useChartViewport';
import {READABLE_CELL_SIZE, ZoomableChart} from '@components/chart/ZoomableChart';
import {ZoomButtons} from '@components/chart/ZoomButtons';
import {Chip} from '@components/common/Chip';
import {Screen} from '@components/common/Screen';
import {Sheet} from '@components/common/Sheet';
import {MissingPattern} from '@components/patterns/MissingPattern';
import {useKeepAwakeWhileFocused} from '@hooks/useKeepAwakeWhileFocused';
import type {RootScreenProps} from '@navigation/types';
import {useTheme} from '@providers/ThemeProvider';
import {useAppSelector} from '@store/hooks';
import {getDisplayGrid} from '@store/patternGrids';
import {selectPatternById} from '@store/patternsSlice';

export function PartChartScreen({route, navigation}: RootScreenProps<'PartChart'>): ReactElement {
  const {patternId, partIndex, rowIndex} = route.params;
  const pattern = useAppSelector(state => selectPatternById(state, patternId));
  const grid = pattern ? getDisplayGrid(pattern, partIndex) : null;
  useKeepAwakeWhileFocused();
  if (!pattern || grid === null) return <MissingPattern onBack={navigation.goBack} />;
  const currentRowIndex = rowIndex !== undefined && rowIndex < grid.height ? rowIndex : undefined;
  return <PartChart name={pattern.name} grid={grid} currentRowIndex={currentRowIndex} />;
}

interface PartChartProps {
  name: string;
  grid: DisplayGrid;
  currentRowIndex: number | undefined;
}

function PartChart({name, grid, currentRowIndex}: PartChartProps): ReactElement {
  const {t} = useTranslation('chart');
  const {language} = useTheme();
  const chartViewport = useChartViewport(grid, READABLE_CELL_SIZE);
  const [isLegendVisible, setIsLegendVisible] = useState(false);
  return (
    <Screen
      isUserTitle
      title={name}
      subtitle={formatChartSize(grid, language)}
      footer={
        <View className="-my-1.5 flex-row items-center justify-between">
          <Chip icon={List} label={t('legend')} onPress={() => setIsLegendVisible(true)} />
          <ZoomButtons chartViewport={chartViewport} />
        </View>
      }>
      <ZoomableChart grid={grid} chartViewport={chartViewport} currentRowIndex={currentRowIndex} />
      <Sheet isVisible={isLegendVisible} title={t('legend')} onClose={() => setIsLegendVisible(false)}>
        <ChartLegend grid={grid} />
      </Sheet>
    </Screen>
  );
}
