import Shirt from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {Chip} from '@components/common/Chip';
import {FactList} from '@components/patterns/FactList';
import type {StitchPatternId} from '@lessons/lessonIds';
import {getStitchPatternInfo} from '@lessons/stitchPatterns';
import {LessonThumbnail} from './LessonThumbnail';

const MAX_HERO_HEIGHT = 360;

interface StitchPatternSummaryProps {
  lessonId: StitchPatternId;
  onViewFabric: () => void;
}

export function StitchPatternSummary({lessonId, onViewFabric}: StitchPatternSummaryProps): ReactElement {
  const {t} = useTranslation(['learn', 'lessons', 'common']);
  const {width, height} = useWindowDimensions();
  const {
    difficulty,
    repeatStitchCount: repeat,
    edgeStitchCount: edge,
    repeatRowCount,
  } = getStitchPatternInfo(lessonId);
  const multiple = t(edge > 0 ? 'detail.multipleWithEdge' : 'detail.multiple', {repeat, edge});
  const facts = [
    repeat === 1 ? t('detail.anyStitchCount') : multiple,
    t('detail.rowRepeat', {rows: repeatRowCount}),
    t(`difficulty.${difficulty}`),
  ];

  return (
    <Card className="p-0">
      <LessonThumbnail
        lessonId={lessonId}
        className="items-end justify-end px-3 py-2"
        style={{height: Math.min(width * 0.66, height * 0.4, MAX_HERO_HEIGHT)}}>
        <Chip icon={Shirt} label={t('common:viewFabric')} onPress={onViewFabric} />
      </LessonThumbnail>
      <View className="gap-3 p-4">
        <AppText>{t(`lessons:${lessonId}.description`)}</AppText>
        <FactList facts={facts} />
      </View>
    </Card>
  );
}
