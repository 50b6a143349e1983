import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChartLegend} from '@components/chart/ChartLegend';
import {ChartView} from '@components/chart/ChartView';
import {InstructionList} from '@components/chart/InstructionList';
import {Card} from '@components/common/Card';
import {ListRow} from '@components/common/ListRow';
import {PillButton} from '@components/common/PillButton';
import {RowGroup} from '@components/common/RowGroup';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {Section} from '@components/common/Section';
import {StitchPatternSummary} from '@components/learn/StitchPatternSummary';
import {useStitchPatternDetail} from '@hooks/useStitchPatternDetail';
import {getUkSubtitle} from '@lessons/ukTerms';
import type {RootScreenProps} from '@navigation/types';
import {useTheme} from '@providers/ThemeProvider';

export function StitchPatternDetailScreen({route}: RootScreenProps<'StitchPatternDetail'>): ReactElement {
  const {lessonId} = route.params;
  const {t} = useTranslation(['learn', 'common']);
  const {language} = useTheme();
  const {title, grid, ...actions} = useStitchPatternDetail(lessonId);

  return (
    <Screen
      title={title}
      subtitle={getUkSubtitle(lessonId, language)}
      footer={<PillButton icon={Play} label={t('detail.watch')} onPress={() => actions.watchPattern()} />}>
      <ScrollContent className="gap-5">
        <StitchPatternSummary lessonId={lessonId} onViewFabric={actions.viewFabric} />
        <RowGroup>
          <ListRow hasChevron icon={Copy} label={t('detail.copy')} onPress={actions.copyPattern} />
          <ListRow
            hasChevron
            icon={Volleyball}
            label={t('common:startProject')}
            onPress={actions.startProject}
          />
          <ListRow hasChevron icon={Images} label={t('detail.gallery')} onPress={actions.openGallery} />
        </RowGroup>
        <Section title={t('detail.chart')}>
          <Card className="gap-3 px-0">
            <ChartView grid={grid} />
            <View className="border-t border-border px-4 pt-3">
              <ChartLegend grid={grid} />
            </View>
          </Card>
        </Section>
        <Section title={t('detail.rows')}>
          <InstructionList grid={grid} onPressRow={actions.watchPattern} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
