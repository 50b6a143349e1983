// What the text says about the pattern as a whole.
import type {PatternModel} from '../model';
import {parseGauge} from './statements/details';
import type {Statement} from './statements/statement';
import {getSourceText} from './text/sourceText';
import {joinWords} from './text/tokens';

const NOT_A_TITLE = /^(?:|written|(?:written |knitting )?(?:instructions|directions)|abbreviations|notes?)$/;

export function findTitle([first, second]: readonly Statement[]): string | null {
  return first?.kind === 'heading' && !second?.isInline && !NOT_A_TITLE.test(first.key) ? first.name : null;
}

export function collectDetails(
  text: string,
  statements: readonly Statement[],
): Pick<PatternModel, 'details' | 'gauge'> {
  const result: Pick<PatternModel, 'details' | 'gauge'> = {details: {}};
  for (const [index, statement] of statements.entries()) {
    if (statement.kind !== 'detail' || !statement.field) continue;
    // A label on a line of its own has its value on the next one.
    const next = !statement.value && statements[index + 1]?.kind === 'remark' ? statements[index + 1] : null;
    const value = next ? getSourceText(text, next.tokens) : statement.value;
    if (value) result.details[statement.field] ??= value;
    const gauge = statement.field === 'gauge' && parseGauge(joinWords((next ?? statement).tokens));
    if (gauge) result.gauge ??= gauge;
  }
  return result;
}
