import {useNavigation} from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Info from 'lucide-react-native/icons/info';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '@components/common/Chip';
import {Dialog} from '@components/common/Dialog';
import type {RootNavigation} from '@navigation/types';
import {STITCHES, type StitchId} from '@pattern/stitches';
import {getStitchAbbreviation, getStitchMeaning} from '@pattern/stitchText';
import {useTheme} from '@providers/ThemeProvider';
import type {PatternPosition} from '@store/projects/position';
import {mapRowLessons} from './rowLessons';

/** Each abbreviation of the row, which opens its lesson or, without one, its meaning. */
export function LessonChips({inPattern}: {inPattern: PatternPosition}): ReactElement {
  const {t} = useTranslation(['chart', 'common']);
  const {language} = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const [explainedId, setExplainedId] = useState<StitchId | null>(null);
  const {row, stitches} = inPattern.row;
  const stitchIds = new Set(Array.from(new Set(stitches?.operations), operation => operation.stitchId));
  const formatTerm = (stitchId: StitchId): string =>
    getStitchAbbreviation(stitchId, row.text === null ? language : 'en');
  const closeDialog = (): void => setExplainedId(null);
  return (
    <View className="-mx-3.5 -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-3.5">
          {Array.from(mapRowLessons(inPattern, language), ([term, lessonId]) => (
            <Chip
              key={term}
              icon={CirclePlay}
              label={term}
              accessibilityHint={t('openLesson')}
              onPress={() => navigation.navigate('Player', {source: {lessonId}})}
            />
          ))}
          {Array.from(stitchIds)
            .filter(stitchId => !STITCHES[stitchId].lessonId)
            .map(stitchId => (
              <Chip
                key={stitchId}
                icon={Info}
                label={formatTerm(stitchId)}
                onPress={() => setExplainedId(stitchId)}
              />
            ))}
        </View>
      </ScrollView>
      {explainedId && (
        <Dialog
          isVisible
          title={formatTerm(explainedId)}
          message={getStitchMeaning(explainedId, language)}
          buttons={[{label: t('common:ok'), onPress: closeDialog}]}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
