import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {AppText} from '@components/common/AppText';
import {Slider} from '@components/common/Slider';
import type {Piece} from '@engine/piece/types';
import type {PieceScene} from '@renderer/PieceScene';

const READOUT_PROPS = {
  variant: 'label',
  weight: 'semibold',
  isTabular: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface GrowthSliderProps {
  scene: PieceScene;
  piece: Piece;
  /** The initial value, which is also marked on the track. null starts with the whole piece. */
  projectRowCount: number | null;
}

/** Holds the number of visible rows, so that a drag renders no other component. */
export function GrowthSlider({
  scene,
  piece: {rowCount, isCircular},
  projectRowCount,
}: GrowthSliderProps): ReactElement {
  const {t} = useTranslation('fabric');
  // Infinity keeps the whole piece visible when its repeats are lengthened.
  const [maxRowCount, setMaxRowCount] = useState(projectRowCount ?? Infinity);
  const visibleRowCount = Math.min(maxRowCount, rowCount);
  const fraction = useSharedValue(visibleRowCount / rowCount);
  const formatPosition = (number: number): string =>
    t(isCircular ? 'growth.round' : 'growth.row', {number, total: rowCount});

  useEffect(() => {
    fraction.set(visibleRowCount / rowCount);
    scene.setVisibleRowCount(visibleRowCount);
  }, [fraction, rowCount, scene, visibleRowCount]);

  const showRows = useCallback(
    (count: number) => setMaxRowCount(count >= rowCount ? Infinity : Math.max(count, 1)),
    [rowCount],
  );
  const handleScrub = useCallback(
    (value: number) => showRows(Math.round(value * rowCount)),
    [rowCount, showRows],
  );

  return (
    // The padding keeps the thumb clear of Android's Back gesture.
    <View className="flex-row items-center gap-2 pl-6 pr-5">
      <Slider
        fraction={fraction}
        tickFractions={projectRowCount === null ? [] : [projectRowCount / rowCount]}
        aria-label={t('growth.label')}
        aria-valuemin={1}
        aria-valuemax={rowCount}
        aria-valuenow={visibleRowCount}
        aria-valuetext={formatPosition(visibleRowCount)}
        onScrub={handleScrub}
        onStep={direction => showRows(visibleRowCount + direction)}
      />
      <View className="items-end">
        {/* The longest text reserves the width, so the track keeps its length during a drag. */}
        <AppText aria-hidden {...READOUT_PROPS} className="h-0 opacity-0">
          {formatPosition(rowCount)}
        </AppText>
        <AppText {...READOUT_PROPS}>{formatPosition(visibleRowCount)}</AppText>
      </View>
    </View>
  );
}
