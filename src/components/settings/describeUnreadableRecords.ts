import type {TFunction} from 'i18next';
import type {UnreadableRecord} from '@storage/RecordRepository';

export function describeUnreadableRecords(
  records: readonly UnreadableRecord[],
  t: TFunction<'settings'>,
): string {
  const sentences = (['damaged', 'newer'] as const).flatMap(failure => {
    const count = records.filter(record => record.failure === failure).length;
    return count > 0 ? [t(`unreadable.${failure}`, {count})] : [];
  });
  return [...sentences, t('unreadable.kept')].join('\n');
}
