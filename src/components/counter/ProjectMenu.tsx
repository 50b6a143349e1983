import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ActionMenu} from '@components/common/ActionMenu';
import {getCounterArrangement} from './counterMetrics';
import {PANELS} from './PanelBar';
import type {CounterOverlay, PanelProps} from './types';

interface ProjectMenuProps extends PanelProps {
  onSelect: (overlay: CounterOverlay) => void;
}

export function ProjectMenu({
  isVisible,
  summary: {project, position},
  onEdit,
  onSelect,
  onClose,
}: ProjectMenuProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const arrangement = getCounterArrangement(useWindowDimensions());
  const hasPanelBar = arrangement !== 'compact' && !(project.isFollowing && position.inPattern);
  const isFinished = project.finishedAt !== null;
  return (
    <ActionMenu
      isUserTitle
      isVisible={isVisible}
      title={project.name}
      onClose={onClose}
      actions={[
        ...(hasPanelBar ? [] : PANELS).map(({panel, icon}) => ({
          icon,
          label: t(`panels.${panel}`),
          onPress: () => onSelect(panel),
        })),
        {icon: Hash, label: t(`${position.unit}.goTo`), onPress: () => onSelect('row')},
        {
          icon: RotateCcw,
          label: t('counter.reset'),
          disabled: position.currentRow === 0,
          onPress: () => onSelect('reset'),
        },
        {icon: ListChecks, label: t('parts.title'), onPress: () => onSelect('parts')},
        {icon: Tag, label: t('details.title'), onPress: () => onSelect('details')},
        {
          icon: CircleCheck,
          label: t(isFinished ? 'details.markUnfinished' : 'details.markFinished'),
          onPress: () => onEdit({finishedAt: isFinished ? null : Date.now()}),
        },
        {icon: Pencil, label: t('common:rename'), onPress: () => onSelect('rename')},
        {icon: Trash, label: t('common:delete'), isDestructive: true, onPress: () => onSelect('delete')},
      ]}
    />
  );
}
