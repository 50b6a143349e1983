import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import {formatNotice} from '@chart/written/messages';
import type {ParsedChart} from '@chart/written/parseWrittenPattern';
import {ChartLegend} from '@components/chart/ChartLegend';
import {ChartView} from '@components/chart/ChartView';
import {InstructionList} from '@components/chart/InstructionList';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {Section} from '@components/common/Section';
import {TextField} from '@components/common/TextField';
import {useTextField} from '@components/common/useField';
import {useCreatePattern} from '@hooks/useCreatePattern';
import {useTheme} from '@providers/ThemeProvider';

interface PastePreviewProps {
  parsedChart: ParsedChart;
  onEdit: () => void;
}

export function PastePreview({parsedChart: {grid, title, notices}, onEdit}: PastePreviewProps): ReactElement {
  const {t} = useTranslation(['paste', 'patterns', 'chart', 'common']);
  const {language} = useTheme();
  const createPattern = useCreatePattern('replace');
  const nameField = useTextField(title ?? t('defaultName'), MAX_PATTERN_NAME_LENGTH);
  const scrollRef = useRef<ScrollView>(null);

  function savePattern(): void {
    const name = nameField.validate();
    if (name) createPattern({name, grid});
    else scrollRef.current?.scrollTo({y: 0});
  }

  return (
    <Screen
      title={t('previewTitle')}
      subtitle={t('chart:size', {width: grid.width, height: grid.height})}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <PillButton
            label={t('editText')}
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            className="grow px-4"
            onPress={onEdit}
          />
          <PillButton
            label={t('common:save')}
            maxFontSizeMultiplier={1.3}
            className="grow px-4"
            onPress={savePattern}
          />
        </View>
      }>
      <ScrollContent ref={scrollRef}>
        <TextField {...nameField.props} label={t('common:field.name')} returnKeyType="done" />
        <Card className="px-1 pb-2 pt-4">
          <ChartView grid={grid} />
        </Card>
        {notices.length > 0 && (
          <Section title={t('noticesTitle')}>
            <Card className="gap-2">
              {notices.map((notice, index) => (
                <AppText key={index} variant="label" isUserText>
                  {formatNotice(notice, language)}
                </AppText>
              ))}
            </Card>
          </Section>
        )}
        <Section title={t('chart:legend')}>
          <Card>
            <ChartLegend grid={grid} />
          </Card>
        </Section>
        <Section title={t('patterns:instructions')}>
          <InstructionList grid={grid} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
