import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow, type ListRowProps} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

export type MenuAction = Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'isSelected' | 'disabled' | 'language'
> & {
  onPress: () => void;
};

interface ActionMenuProps extends Omit<SheetProps, 'children'> {
  actions: MenuAction[];
}

/** Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionMenu({actions, ...sheetProps}: ActionMenuProps): ReactElement {
  function selectAction(action: MenuAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View className="-mx-5">
        {actions.map(action => (
          <ListRow key={action.label} {...action} className="px-5" onPress={() => selectAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}
