import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useIgnoreSecondTap} from '@components/common/DoubleTapGuard';
import {IconButton} from '@components/common/IconButton';
import {ListRow} from '@components/common/ListRow';
import {PillButton} from '@components/common/PillButton';
import {RowGroup} from '@components/common/RowGroup';
import {Sheet} from '@components/common/Sheet';
import {TextDialog} from '@components/common/TextDialog';
import {useToast} from '@components/common/ToastProvider';
import {formatPartTitle, formatRowCount} from '@components/projects/statusText';
import {MAX_PART_COUNT, MAX_PART_NAME_LENGTH} from '@constants/projects';
import type {ProjectPart} from '@storage/projectPartSchema';
import {changePart, insertPart, movePart, removePart} from '@store/projects/parts';
import {getPartPosition} from '@store/projects/position';
import {isLastCopyComplete} from '@store/projects/progress';
import type {PanelProps} from '../types';
import {DeleteRow} from './DeleteRow';

export function PartsPanel({isVisible, summary, onEdit, onClose}: PanelProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const showToast = useToast();
  const [editedPart, setEditedPart] = useState<ProjectPart | 'new' | null>(null);
  const {parts} = summary.project;

  function deletePart(part: ProjectPart): void {
    const index = parts.findIndex(({id}) => id === part.id);
    onEdit(project => removePart(project, part.id));
    setEditedPart(null);
    showToast(t('parts.deleted'), 'success', {
      label: t('common:undo'),
      onPress: () => onEdit(project => insertPart(project, part, index)),
    });
  }

  const dialogProps = {
    label: t('common:field.name'),
    placeholder: t('parts.namePlaceholder'),
    maxLength: MAX_PART_NAME_LENGTH,
    onClose: () => setEditedPart(null),
  };

  return (
    <>
      <Sheet isVisible={isVisible} title={t('parts.title')} onClose={onClose}>
        {parts.length === 1 && <AppText color="muted">{t('parts.hint')}</AppText>}
        <RowGroup>
          {parts.map((part, index) => (
            <PartRow
              key={part.id}
              summary={summary}
              index={index}
              onEdit={onEdit}
              onPress={() => setEditedPart(part)}
            />
          ))}
        </RowGroup>
        <PillButton
          icon={Plus}
          label={t('parts.add')}
          disabled={parts.length >= MAX_PART_COUNT}
          onPress={() => setEditedPart('new')}
        />
      </Sheet>
      {editedPart === 'new' && (
        <TextDialog
          {...dialogProps}
          title={t('parts.add')}
          initialText=""
          onSave={name => onEdit(project => insertPart(project, {name, unit: summary.part.unit}))}
        />
      )}
      {editedPart !== null && editedPart !== 'new' && (
        <TextDialog
          {...dialogProps}
          title={t('parts.edit')}
          initialText={editedPart.name ?? ''}
          onSave={name => onEdit(project => changePart(project, editedPart.id, {name}))}>
          {parts.length > 1 && <DeleteRow label={t('parts.delete')} onPress={() => deletePart(editedPart)} />}
        </TextDialog>
      )}
    </>
  );
}

interface PartRowProps extends Pick<PanelProps, 'summary' | 'onEdit'> {
  index: number;
  onPress: () => void;
}

function PartRow({summary, index, onEdit, onPress}: PartRowProps): ReactElement {
  const {t} = useTranslation('projects');
  const ignoreSecondTap = useIgnoreSecondTap();
  const {parts} = summary.project;
  const position = getPartPosition(parts[index], summary.pattern);
  const name = formatPartTitle(t, summary, parts[index]);

  function moveTo(toIndex: number): void {
    ignoreSecondTap();
    onEdit(project => movePart(project, index, toIndex));
  }

  return (
    <View className="flex-row items-center pr-1">
      <ListRow
        isUserText
        icon={isLastCopyComplete(position) ? Check : Pencil}
        label={name}
        description={position.currentRow === 0 ? t('status.notStarted') : formatRowCount(t, position)}
        onPress={onPress}
        className="flex-1 pr-0"
      />
      {parts.length > 1 && (
        <>
          <IconButton
            icon={ArrowUp}
            iconSize={20}
            label={t('parts.moveUp', {name})}
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            iconSize={20}
            label={t('parts.moveDown', {name})}
            disabled={index === parts.length - 1}
            onPress={() => moveTo(index + 1)}
          />
        </>
      )}
    </View>
  );
}
