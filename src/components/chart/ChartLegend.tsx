import type {ReactElement} from 'react';
import {View} from 'react-native';
import {listLegendEntries} from '@chart/descriptions';
import type {ChartGrid} from '@chart/types';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {useTheme} from '@providers/ThemeProvider';
import {LegendEntry} from './LegendEntry';
import {StitchSymbol} from './StitchSymbol';

export function ChartLegend({grid}: {grid: ChartGrid}): ReactElement {
  const {language} = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {listLegendEntries(grid, language).map(({code, name, description}) => (
        <View key={code} className={hasLargeText ? 'w-full' : 'w-1/2'}>
          <LegendEntry name={name} description={description}>
            <StitchSymbol code={code} size={28} />
          </LegendEntry>
        </View>
      ))}
    </View>
  );
}
