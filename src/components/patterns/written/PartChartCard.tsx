import Maximize from 'lucide-react-native/icons/maximize-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {DisplayGrid} from '@chart/types';
import {ChartLegend} from '@components/chart/ChartLegend';
import {ChartView} from '@components/chart/ChartView';
import {Card} from '@components/common/Card';
import {Chip} from '@components/common/Chip';
import {Section} from '@components/common/Section';

/** In dp. It also bounds the bitmap that Android allocates for the chart. */
const MAX_CHART_HEIGHT = 320;

/** The whole chart at a glance, with its legend. */
export function PartChartCard({grid, onEnlarge}: {grid: DisplayGrid; onEnlarge: () => void}): ReactElement {
  const {t} = useTranslation(['patterns', 'chart']);
  return (
    <Section title={t('chart:title')}>
      <Card className="px-0">
        <Pressable accessible={false} className="px-1 active:opacity-60" onPress={onEnlarge}>
          <ChartView grid={grid} maxHeight={MAX_CHART_HEIGHT} />
        </Pressable>
        <Chip icon={Maximize} label={t('enlargeChart')} className="my-1 self-center" onPress={onEnlarge} />
        <View className="mt-1 border-t border-border px-4 pt-3">
          <ChartLegend grid={grid} />
        </View>
      </Card>
    </Section>
  );
}
