import {getChartTextSize} from '@chart/chartText';
import {formatPatternSummary} from '@chart/patternSummary';
import type {Language} from '@constants/languages';
import {i18n} from '@i18n/i18n';
import {isDrawnPattern, type Pattern} from '@storage/patternsCollection';
import {getPatternModel} from '@store/patternsSlice';

/** Returns a drawn chart's size, or what kind of pattern a written one is. */
export function formatPatternCaption(pattern: Pattern, language: Language): string {
  return isDrawnPattern(pattern)
    ? i18n.getFixedT(language, 'chart')('size', {...getChartTextSize(pattern.chartText)})
    : formatPatternSummary(getPatternModel(pattern), language);
}
