import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {Chip} from '@components/common/Chip';

interface CastOnQuestionProps {
  /** Every count with which the pattern gives a chart. */
  fittingCounts: number[];
  onAnswer: (castOnCount: number) => void;
}

export function CastOnQuestion({fittingCounts, onAnswer}: CastOnQuestionProps): ReactElement {
  const {t} = useTranslation(['paste', 'chart']);
  return (
    <Card className="gap-1 border-tint300 bg-tint50 pb-2">
      <AppText weight="semibold">{t('problems.missingCastOn')}</AppText>
      <AppText variant="label" color="muted">
        {t('fittingCounts')}
      </AppText>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" className="-mx-4">
        <View className="flex-row gap-2 px-4 pb-1">
          {fittingCounts.map(count => (
            <Chip
              key={count}
              label={String(count)}
              aria-label={t('chart:castOn', {total: count})}
              onPress={() => onAnswer(count)}
            />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
