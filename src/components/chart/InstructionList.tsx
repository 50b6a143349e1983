import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import {formatChartError} from '@chart/descriptions';
import {getRowInstructions} from '@chart/instructions';
import type {ChartGrid} from '@chart/types';
import {validateChart} from '@chart/validation';
import {AppText} from '@components/common/AppText';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';
import {InstructionRow} from './InstructionRow';

interface InstructionListProps {
  grid: ChartGrid;
  highlightedRowIndex?: number;
  onPressRow?: (rowIndex: number) => void;
  /** Receives the highlighted row's layout within the list. */
  onHighlightLayout?: ViewProps['onLayout'];
}

/** The cast-on and every written row. It does not scroll by itself. */
export function InstructionList({
  grid,
  highlightedRowIndex,
  onPressRow,
  onHighlightLayout,
}: InstructionListProps): ReactElement {
  const {t} = useTranslation('chart');
  const {language, groupRepeats: shouldGroupRepeats} = useAppSelector(selectSettings);
  const rows = useMemo(
    () => getRowInstructions(grid, language, {shouldGroupRepeats}),
    [grid, language, shouldGroupRepeats],
  );
  const {castOnCount, errors} = useMemo(() => validateChart(grid), [grid]);
  return (
    <View className="gap-2">
      <View className="rounded-xl bg-tint100 px-4 py-3">
        <AppText weight="bold" color="onTint">
          {t('castOn', {total: castOnCount})}
        </AppText>
      </View>
      {rows.map(row => {
        const error = errors.find(({rowIndex}) => rowIndex === row.rowIndex);
        const isHighlighted = row.rowIndex === highlightedRowIndex;
        return (
          <InstructionRow
            key={row.rowIndex}
            row={row}
            error={error && formatChartError(error, language)}
            isHighlighted={isHighlighted}
            onPress={onPressRow && (() => onPressRow(row.rowIndex))}
            onLayout={isHighlighted ? onHighlightLayout : undefined}
          />
        );
      })}
    </View>
  );
}
