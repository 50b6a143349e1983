import Ruler from 'lucide-react-native/icons/ruler';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Chip} from '@components/common/Chip';
import {EstimateRow} from './EstimateRow';
import {SizeSheet} from './SizeSheet';
import type {FabricPanelProps} from './types';

export function SizeTab(props: FabricPanelProps): ReactElement {
  const {t} = useTranslation('fabric');
  const [isAdjusting, setIsAdjusting] = useState(false);
  const {source} = props.options.gauge;
  const basis =
    source === 'pattern' || source === 'user'
      ? t(`basis.${source}`)
      : t('basis.weight', {weight: t(`weights.${source}`)});
  return (
    <View className="gap-1 px-4">
      <EstimateRow {...props} />
      <View className="flex-row items-center gap-2 pl-1">
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2} className="flex-1">
          {props.summary.isPartial ? t('estimates.partialNote') : basis}
        </AppText>
        <Chip icon={Ruler} label={t('adjust')} onPress={() => setIsAdjusting(true)} />
      </View>
      <SizeSheet {...props} isVisible={isAdjusting} onClose={() => setIsAdjusting(false)} />
    </View>
  );
}
