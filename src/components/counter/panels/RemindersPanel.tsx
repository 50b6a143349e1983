import type {TFunction} from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/common/AppText';
import {ListRow} from '@components/common/ListRow';
import {PillButton} from '@components/common/PillButton';
import {RowGroup} from '@components/common/RowGroup';
import {Sheet} from '@components/common/Sheet';
import {useToast} from '@components/common/ToastProvider';
import {MAX_REMINDER_COUNT} from '@constants/projects';
import type {Reminder} from '@storage/projectsCollection';
import {getNextOccurrence} from '@store/projects/reminders';
import type {PanelProps} from '../types';
import {ReminderDialog} from './ReminderDialog';

export function RemindersPanel({
  project: {reminders, currentRow},
  onEdit,
  ...sheetProps
}: PanelProps): ReactElement {
  const {t} = useTranslation('projects');
  const {t: tCommon} = useTranslation();
  const showToast = useToast();
  // `reminders.length` is the index of a new reminder.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isFull = reminders.length >= MAX_REMINDER_COUNT;

  function replaceReminder(index: number, replacements: Reminder[]): void {
    onEdit({reminders: [...reminders.slice(0, index), ...replacements, ...reminders.slice(index + 1)]});
    setEditedIndex(null);
  }

  function deleteReminder(index: number): void {
    replaceReminder(index, []);
    showToast(t('reminders.deleted'), 'success', {
      label: tCommon('undo'),
      onPress: () => onEdit({reminders}),
    });
  }

  return (
    <>
      <Sheet {...sheetProps} title={t('panels.reminders')}>
        {reminders.length === 0 ? (
          <AppText color="muted">{t('reminders.empty')}</AppText>
        ) : (
          <RowGroup>
            {reminders.map((reminder, index) => (
              <ListRow
                key={index}
                isUserText
                hasChevron
                icon={Bell}
                label={reminder.message}
                description={describeSchedule(t, reminder, currentRow)}
                onPress={() => setEditedIndex(index)}
              />
            ))}
          </RowGroup>
        )}
        {isFull && <AppText color="muted">{t('reminders.limit', {max: MAX_REMINDER_COUNT})}</AppText>}
        <PillButton
          icon={Plus}
          label={t('reminders.add')}
          disabled={isFull}
          onPress={() => setEditedIndex(reminders.length)}
        />
      </Sheet>
      {editedIndex !== null && (
        <ReminderDialog
          reminder={reminders[editedIndex]}
          currentRow={currentRow}
          onSave={reminder => replaceReminder(editedIndex, [reminder])}
          onDelete={() => deleteReminder(editedIndex)}
          onCancel={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

function describeSchedule(t: TFunction<'projects'>, reminder: Reminder, currentRow: number): string {
  const {startRow: start, endRow: end, interval} = reminder;
  if (interval === null) return t('status.row', {row: start});
  const frequency = interval === 1 ? t('reminders.everyRow') : t('reminders.everyRows', {interval});
  const range = end === null ? t('reminders.from', {start}) : t('reminders.range', {start, end});
  const next = getNextOccurrence(reminder, currentRow + 1);
  const schedule = `${frequency} · ${range}`;
  return next ? `${schedule}\n${t('reminders.next', {row: next.row})}` : schedule;
}
