import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';

interface ListEditor<Item> {
  /** null while no item is edited. The list's length is the index of a new item. */
  editedIndex: number | null;
  startEditing(index: number): void;
  stopEditing(): void;
  saveItem(item: Item): void;
  deleteItem(): void;
}

interface ListEditorOptions<Item> {
  items: Item[];
  maxCount: number;
  /** The text of the toast that offers to undo a deletion. */
  deletedMessage: string;
  onChange: (getItems: (storedItems: Item[]) => Item[]) => void;
}

/** The state of a list whose items are edited one at a time in a dialog. */
export function useListEditor<Item>({
  items,
  maxCount,
  deletedMessage,
  onChange,
}: ListEditorOptions<Item>): ListEditor<Item> {
  const {t} = useTranslation();
  const showToast = useToast();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const index = editedIndex ?? items.length;

  function spliceItems(deleteCount: number, insertedItems: Item[]): void {
    onChange(stored => {
      const nextItems = [...stored.slice(0, index), ...insertedItems, ...stored.slice(index + deleteCount)];
      return nextItems.length <= maxCount ? nextItems : stored;
    });
    setEditedIndex(null);
  }

  return {
    editedIndex,
    startEditing: setEditedIndex,
    stopEditing: () => setEditedIndex(null),
    saveItem: item => spliceItems(1, [item]),
    deleteItem() {
      spliceItems(1, []);
      showToast(deletedMessage, 'success', {label: t('undo'), onPress: () => spliceItems(0, [items[index]])});
    },
  };
}
