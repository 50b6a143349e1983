import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {formatStatus} from '@components/projects/statusText';
import type {Project} from '@storage/projectsCollection';
import type {ProjectPosition} from '@store/projects/position';
import {getDueOccurrences} from '@store/projects/reminders';

/** Has a screen reader speak the row, its side and its reminders as one message after each count. */
export function useCounterAnnouncement({reminders, currentRow}: Project, position: ProjectPosition): void {
  const {t} = useTranslation('projects');
  const parts = [
    position.isComplete && t('status.row', {row: currentRow}),
    formatStatus(t, position),
    position.side && t(`counter.${position.side}`),
    ...getDueOccurrences(reminders, currentRow).map(({message}) => message),
  ];
  useAnnouncement(parts.filter(Boolean).join(', '));
}
