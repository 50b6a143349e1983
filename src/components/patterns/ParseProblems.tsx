import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatProblem} from '@chart/written/messages';
import type {ParseFailure, ParseOptions} from '@chart/written/parseWrittenPattern';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {PillButton} from '@components/common/PillButton';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {useTheme} from '@providers/ThemeProvider';
import {CastOnQuestion} from './CastOnQuestion';

interface ParseProblemsProps {
  failure: ParseFailure;
  onAnswer: (answers: ParseOptions) => void;
}

export function ParseProblems({
  failure: {problems, fittingCastOnCounts},
  onAnswer,
}: ParseProblemsProps): ReactElement {
  const {t} = useTranslation('paste');
  const {colors, language} = useTheme();
  useAnnouncement(formatProblem(problems[0], language));

  if (fittingCastOnCounts) {
    return (
      <CastOnQuestion fittingCounts={fittingCastOnCounts} onAnswer={castOnCount => onAnswer({castOnCount})} />
    );
  }
  return (
    <Card role="alert" className="gap-3 border-error">
      {problems.map((problem, index) => (
        <View key={index} className="flex-row gap-2.5">
          <TriangleAlert size={20} color={colors.error} />
          <AppText variant="label" isUserText className="flex-1">
            {formatProblem(problem, language)}
          </AppText>
        </View>
      ))}
      {problems[0].canAddSetUpRow && (
        <PillButton
          label={t('addSetUpRow')}
          tone="secondary"
          className="px-4"
          onPress={() => onAnswer({shouldAddSetUpRow: true})}
        />
      )}
    </Card>
  );
}
