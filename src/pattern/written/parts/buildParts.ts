import {MAX_COUNT} from '@constants/projects';
import {Questions} from '../Questions';
import type {ReaderContext, Statement} from '../statements/statement';
import {buildPart, type BuiltPart, type PartOptions} from './buildPart';
import {chooseConstruction, chooseFoundation} from './foundations';
import {moveIntroductions} from './moveIntroductions';
import {orderRows} from './orderRows';
import {splitParts} from './splitParts';

/** Returns the parts that have rows. All of them together work at most about MAX_COUNT rows. */
export function* buildParts(
  statements: readonly Statement[],
  context: ReaderContext,
): Generator<void, BuiltPart[]> {
  const {parts, definitions} = splitParts(statements);
  const options: PartOptions = {foundation: null, isCircular: false, patterns: null, maxRowCount: MAX_COUNT};
  if (definitions.length > 0) {
    const {library} = yield* buildPart(
      orderRows(definitions),
      {...context, questions: new Questions({})},
      options,
    );
    options.library = options.patterns = library;
  }
  const builtParts: BuiltPart[] = [];
  for (const group of parts) {
    const ordered = moveIntroductions(orderRows(group));
    const isCircular = chooseConstruction(ordered, context);
    const foundation = yield* chooseFoundation(ordered, context, {...options, isCircular});
    const built = yield* buildPart(ordered, context, {...options, isCircular, foundation});
    if (built.part.sections.length > 0) builtParts.push(built);
    options.library = built.library;
    options.maxRowCount -= built.workedRows.length;
  }
  if (builtParts.length === 1 && builtParts[0].part.copyCount === 1) builtParts[0].part.name = null;
  return builtParts;
}
