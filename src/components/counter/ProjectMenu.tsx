import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ActionMenu} from '@components/common/ActionMenu';
import {getCounterArrangement} from './counterMetrics';
import {PANELS} from './PanelBar';
import type {Panel, PanelProps} from './types';

interface ProjectMenuProps extends Omit<PanelProps, 'onEdit'> {
  onSelect: (action: Panel | 'row' | 'reset' | 'rename' | 'delete') => void;
}

export function ProjectMenu({project, onSelect, ...sheetProps}: ProjectMenuProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const panels = getCounterArrangement(useWindowDimensions()) === 'compact' ? PANELS : [];
  return (
    <ActionMenu
      {...sheetProps}
      isUserTitle
      title={project.name}
      actions={[
        ...panels.map(({panel, icon}) => ({
          icon,
          label: t(`panels.${panel}`),
          onPress: () => onSelect(panel),
        })),
        {icon: Hash, label: t('counter.setRow'), onPress: () => onSelect('row')},
        {
          icon: RotateCcw,
          label: t('counter.reset'),
          disabled: project.currentRow === 0,
          onPress: () => onSelect('reset'),
        },
        {icon: Pencil, label: t('common:rename'), onPress: () => onSelect('rename')},
        {icon: Trash, label: t('common:delete'), isDestructive: true, onPress: () => onSelect('delete')},
      ]}
    />
  );
}
