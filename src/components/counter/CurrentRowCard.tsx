import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getRowInstruction} from '@chart/instructions';
import {preventBreaksInTerms} from '@chart/lineBreaks';
import {ChartRowStrip} from '@components/chart/ChartRowStrip';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {useAppSelector} from '@store/hooks';
import type {ProjectPosition} from '@store/projects/position';
import {selectLanguage} from '@store/settingsSlice';
import {CardAction} from './CardAction';
import type {LinkedChart} from './types';

interface CurrentRowCardProps {
  chart: LinkedChart;
  chartRow: NonNullable<ProjectPosition['chartRow']>;
  onOpenPattern: () => void;
  onWatchRow: () => void;
}

export function CurrentRowCard({
  chart: {grid, repeatBlocker},
  chartRow: {rowIndex, repeatCount},
  onOpenPattern,
  onWatchRow,
}: CurrentRowCardProps): ReactElement {
  const {t} = useTranslation(['projects', 'chart']);
  const language = useAppSelector(selectLanguage);
  // Grouping keeps a wide row short enough to read at a glance.
  const {label, stitchText, stitchCount} = getRowInstruction(grid, rowIndex, language, {
    shouldGroupRepeats: true,
  });
  const hasErrors = repeatBlocker === 'chartErrors';

  return (
    <Card className="p-0">
      <View className="gap-2 px-3.5 pb-3 pt-2.5">
        {repeatBlocker && (hasErrors || repeatCount > 1) && (
          <AppText role="alert" variant="label" color="error">
            {t(`pattern.blockers.${repeatBlocker}`)}
          </AppText>
        )}
        <View accessible>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant="caption" color="muted" isTabular>
              {t('chart:stitchCount', {count: stitchCount})}
            </AppText>
          </View>
          <AppText weight="semibold" aria-label={stitchText}>
            {preventBreaksInTerms(stitchText)}
          </AppText>
        </View>
        <ChartRowStrip grid={grid} rowIndex={rowIndex} />
      </View>
      <View className="flex-row border-t border-border">
        <CardAction icon={ListOrdered} label={t('pattern.open')} onPress={onOpenPattern} />
        <View className="w-px bg-border" />
        <CardAction icon={Play} label={t('pattern.watchRow')} disabled={hasErrors} onPress={onWatchRow} />
      </View>
    </Card>
  );
}
