import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Diameter from 'lucide-react-native/icons/diameter';
import Ruler from 'lucide-react-native/icons/ruler';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/common/ListRow';
import {RowGroup} from '@components/common/RowGroup';
import {Sheet} from '@components/common/Sheet';
import {TextDialog} from '@components/common/TextDialog';
import {YarnIcon} from '@components/common/YarnIcon';
import {MAX_DETAIL_LENGTH} from '@constants/projects';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Project} from '@storage/projectsCollection';
import type {PanelProps} from '../types';
import {DateDialog} from './DateDialog';

const TEXT_FIELDS = ['yarn', 'tool', 'gauge'] as const;
const DATE_FIELDS = ['startedAt', 'finishedAt'] as const;
const ICONS = {yarn: YarnIcon, tool: Diameter, gauge: Ruler, startedAt: Calendar, finishedAt: CalendarCheck};

type DetailField = keyof typeof ICONS;

export function DetailsPanel({isVisible, summary: {project}, onEdit, onClose}: PanelProps): ReactElement {
  const {t} = useTranslation('projects');
  const [editedField, setEditedField] = useState<DetailField | null>(null);
  const textField = TEXT_FIELDS.find(field => field === editedField);
  const dateField = DATE_FIELDS.find(field => field === editedField);
  const closeEditor = (): void => setEditedField(null);

  return (
    <>
      <Sheet isVisible={isVisible} title={t('details.title')} onClose={onClose}>
        <DetailRows project={project} onSelect={setEditedField} />
      </Sheet>
      {textField && (
        <TextDialog
          isOptional
          title={t('details.title')}
          label={t(`details.${textField}`)}
          placeholder={t(`details.placeholders.${textField}`)}
          initialText={project[textField]}
          maxLength={MAX_DETAIL_LENGTH}
          onSave={text => onEdit({[textField]: text})}
          onClose={closeEditor}
        />
      )}
      {dateField && (
        <DateDialog
          title={t(`details.${dateField}`)}
          initialTime={project[dateField]}
          onSave={time => onEdit({[dateField]: time})}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

function DetailRows({
  project,
  onSelect,
}: {
  project: Project;
  onSelect: (field: DetailField) => void;
}): ReactElement {
  const {t} = useTranslation('projects');
  const {language} = useTheme();
  const formatTime = (time: number | null): string =>
    time === null ? '' : formatDate(new Date(time).toISOString(), language);
  const renderRow = (field: DetailField, text: string): ReactElement => (
    <ListRow
      key={field}
      hasChevron
      icon={ICONS[field]}
      label={t(`details.${field}`)}
      description={text || t('details.empty')}
      isUserDescription={text !== ''}
      onPress={() => onSelect(field)}
    />
  );
  return (
    <>
      <RowGroup>{TEXT_FIELDS.map(field => renderRow(field, project[field]))}</RowGroup>
      <RowGroup>{DATE_FIELDS.map(field => renderRow(field, formatTime(project[field])))}</RowGroup>
    </>
  );
}
