import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {FILLS_BY_CODE} from '@chart/paths';
import {CELL_UNITS, SYMBOL_PATHS, SYMBOL_STROKE_WIDTH} from '@chart/symbols';
import type {StitchCode} from '@chart/types';
import {useTheme} from '@providers/ThemeProvider';
import {useAppSelector} from '@store/hooks';
import {selectChartSymbols} from '@store/settingsSlice';
import {CHART_COLORS} from '@styles/chartColors';

/** One cell, `size` dp wide. */
export function StitchSymbol({code, size}: {code: StitchCode; size: number}): ReactElement {
  const colors = CHART_COLORS[useTheme().scheme];
  const symbolSet = useAppSelector(selectChartSymbols);
  return (
    <Svg width={size} height={size} viewBox={`-0.5 -0.5 ${CELL_UNITS + 1} ${CELL_UNITS + 1}`}>
      <Rect
        width={CELL_UNITS}
        height={CELL_UNITS}
        rx={4}
        fill={colors[FILLS_BY_CODE[code] ?? 'knit']}
        stroke={colors.majorLine}
        strokeWidth={0.7}
      />
      <Path
        d={`M0 0${SYMBOL_PATHS[symbolSet][code]}`}
        fill="none"
        stroke={colors.symbol}
        strokeWidth={SYMBOL_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
