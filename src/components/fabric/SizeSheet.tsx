import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {SegmentedControl} from '@components/common/SegmentedControl';
import {Sheet, type SheetProps} from '@components/common/Sheet';
import {UNIT_SYSTEMS} from '@constants/fabric';
import {formatYarnLength} from '@i18n/formatLength';
import {useTheme} from '@providers/ThemeProvider';
import {EstimateRow} from './EstimateRow';
import {GaugeSection} from './GaugeSection';
import {RepeatSection} from './RepeatSection';
import type {FabricPanelProps} from './types';
import {YarnDot} from './YarnDot';

type SizeSheetProps = FabricPanelProps & Pick<SheetProps, 'isVisible' | 'onClose'>;

export function SizeSheet({summary, options, ...sheetProps}: SizeSheetProps): ReactElement {
  const {t} = useTranslation('fabric');
  const {language} = useTheme();
  return (
    <Sheet {...sheetProps} title={t('estimates.title')}>
      <Card className="gap-3">
        <EstimateRow summary={summary} options={options} />
        {summary.yarns.length > 1 && (
          <View className="gap-2 border-t border-border pt-3">
            {summary.yarns.map(({yarnIndex, name, color, lengthCm}) => (
              <View key={yarnIndex} accessible className="flex-row items-center gap-2.5">
                <YarnDot color={color} size={20} />
                <AppText variant="label" isUserText className="flex-1">
                  {name}
                </AppText>
                <AppText variant="label" weight="semibold" isTabular>
                  {formatYarnLength(lengthCm, options.unitSystem, language)}
                </AppText>
              </View>
            ))}
          </View>
        )}
        <AppText variant="caption" color="muted">
          {t(summary.isPartial ? 'estimates.partialNote' : 'estimates.note')}
        </AppText>
      </Card>
      <SegmentedControl
        label={t('units.label')}
        options={UNIT_SYSTEMS.map(value => ({value, label: t(`units.${value}`)}))}
        value={options.unitSystem}
        onChange={unitSystem => options.changeOptions({unitSystem})}
      />
      {summary.repeats.length > 0 && <RepeatSection summary={summary} options={options} />}
      <GaugeSection options={options} />
    </Sheet>
  );
}
