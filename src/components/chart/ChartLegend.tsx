import type {ReactElement} from 'react';
import {View} from 'react-native';
import {listLegendEntries} from '@chart/descriptions';
import type {ChartGrid} from '@chart/types';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {StitchSymbol} from './StitchSymbol';

export function ChartLegend({grid}: {grid: ChartGrid}): ReactElement {
  const {language} = useTheme();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {listLegendEntries(grid, language).map(({code, name, description}) => (
        <View key={code} accessible className="w-1/2 flex-row gap-2.5 pr-2">
          <View className="pt-1">
            <StitchSymbol code={code} size={28} />
          </View>
          <View className="flex-1">
            <AppText variant="label" weight="semibold">
              {name}
            </AppText>
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
