import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isRightSideRow} from '@chart/operations';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';

interface RowReadoutProps {
  rowIndex: number;
  rowCount: number;
  onSelectRow: (rowIndex: number) => void;
}

export function RowReadout({rowIndex, rowCount, onSelectRow}: RowReadoutProps): ReactElement {
  const {t} = useTranslation('player');
  return (
    <View className="flex-row items-center self-start rounded-full bg-overlay">
      <IconButton
        icon={ChevronLeft}
        iconSize={20}
        color="onOverlay"
        label={t('previousRow')}
        disabled={rowIndex === 0}
        onPress={() => onSelectRow(rowIndex - 1)}
      />
      <View className="items-center">
        <AppText variant="label" weight="semibold" color="onOverlay" isTabular maxFontSizeMultiplier={1.3}>
          {t('row', {number: rowIndex + 1, total: rowCount})}
        </AppText>
        <AppText
          variant="caption"
          color="onOverlay"
          maxFontSizeMultiplier={1.3}
          className="-mt-0.5 opacity-80">
          {t(isRightSideRow(rowIndex) ? 'rightSide' : 'wrongSide')}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        iconSize={20}
        color="onOverlay"
        label={t('nextRow')}
        disabled={rowIndex === rowCount - 1}
        onPress={() => onSelectRow(rowIndex + 1)}
      />
    </View>
  );
}
