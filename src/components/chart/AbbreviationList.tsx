import type {ReactElement} from 'react';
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
        <AppText key={term} variant="label" color="muted">
          <AppText variant="label" weight="bold">
            {`${term}  `}
          </AppText>
          {meaning}
        </AppText>
      ))}
    </Card>
  );
}
