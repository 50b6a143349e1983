import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {ListRow} from '@components/common/ListRow';

/** The delete action at the foot of an item's dialog. */
export function DeleteRow({label, onPress}: {label: string; onPress: () => void}): ReactElement {
  return (
    <ListRow
      isDestructive
      icon={Trash}
      label={label}
      onPress={onPress}
      className="-mb-2 min-h-11 px-0 py-0"
    />
  );
}
