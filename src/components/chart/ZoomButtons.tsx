import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getMinCellSize, MAX_CELL_SIZE} from '@chart/viewport';
import {IconButton} from '@components/common/IconButton';
import type {ChartViewport} from './useChartViewport';

const ZOOM_FACTOR = 1.6;

export function ZoomButtons({
  chartViewport: {viewport, layout, zoomBy},
}: {
  chartViewport: ChartViewport;
}): ReactElement {
  const {t} = useTranslation('editor');
  return (
    <View className="flex-row">
      <IconButton
        icon={ZoomOut}
        label={t('zoomOut')}
        disabled={viewport.cellSize <= getMinCellSize(layout)}
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon={ZoomIn}
        label={t('zoomIn')}
        disabled={viewport.cellSize >= MAX_CELL_SIZE}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}
