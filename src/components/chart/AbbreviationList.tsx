import type {ReactElement} from 'react';
import {View} from 'react-native';
import {listAbbreviations} from '@chart/descriptions';
import type {ChartGrid} from '@chart/types';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {useTheme} from '@providers/ThemeProvider';

export function AbbreviationList({grid}: {grid: ChartGrid}): ReactElement {
  const {language} = useTheme();
  return (
    <Card className="gap-2">
      {listAbbreviations(grid, language).map(({term, meaning}) => (
        <View key={term} accessible className="flex-row flex-wrap gap-x-3">
          <AppText variant="label" weight="bold" className="min-w-14 max-w-full">
            {term}
          </AppText>
          <AppText variant="label" color="muted" className="max-w-full">
            {meaning}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
