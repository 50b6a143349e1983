import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {getNumberedWidth} from '@chart/numbering';
import {ChartLegend} from '@components/chart/ChartLegend';
import {ChartView} from '@components/chart/ChartView';
import {LegendEntry} from '@components/chart/LegendEntry';
import {Card} from '@components/common/Card';
import {getStitchPatternChart} from '@lessons/catalog';
import type {StitchPatternId} from '@lessons/lessonIds';
import {getStitchPatternRepeat} from '@lessons/stitchPatterns';

/** In dp. A chart whose cells would be smaller than the first size scrolls at the second. */
const MIN_FITTED_CELL_SIZE = 10;
const SCROLLING_CELL_SIZE = 14;

/** The chart with its repeat outlined, and its legend. A wide chart opens at stitch 1, on the right. */
export function StitchPatternChart({lessonId}: {lessonId: StitchPatternId}): ReactElement {
  const {t} = useTranslation('learn');
  const scrollRef = useRef<ScrollView>(null);
  const [cardWidth, setCardWidth] = useState(0);
  const grid = getStitchPatternChart(lessonId);
  const isFitted = getNumberedWidth(grid.width, MIN_FITTED_CELL_SIZE) <= cardWidth;

  return (
    <Card className="gap-3 px-0">
      <ScrollView
        ref={scrollRef}
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        onLayout={event => setCardWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({animated: false})}>
        <View style={{width: isFitted ? cardWidth : getNumberedWidth(grid.width, SCROLLING_CELL_SIZE)}}>
          <ChartView grid={grid} repeat={getStitchPatternRepeat(lessonId, grid.width)} />
        </View>
      </ScrollView>
      <View className="gap-3 border-t border-border px-4 pt-3">
        <ChartLegend grid={grid} />
        <LegendEntry name={t('detail.repeat')} description={t('detail.repeatHint')}>
          <View className="h-7 w-7 rounded border-2 border-accent" />
        </LegendEntry>
      </View>
    </Card>
  );
}
