import type {TFunction} from 'i18next';
import type {UnreadableRecord} from '@storage/RecordRepository';
import {formatNameList} from './formatNameList';

/** The result may contain user text. */
export function describeUnreadableRecords(
  records: readonly UnreadableRecord[],
  t: TFunction<'settings'>,
): string {
  const sentences = (['damaged', 'newer'] as const).flatMap(failure => {
    const count = records.filter(record => record.failure === failure).length;
    return count > 0 ? [t(`unreadable.${failure}`, {count})] : [];
  });
  const names = records.flatMap(({name}) => name ?? []);
  const nameSentences = names.length > 0 ? [t('unreadable.names', {names: formatNameList(names, t)})] : [];
  return [...sentences, ...nameSentences, t('unreadable.kept')].join('\n');
}
