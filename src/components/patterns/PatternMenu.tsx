import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import {ActionMenu, type MenuAction} from '@components/common/ActionMenu';
import {DeleteDialog} from '@components/common/DeleteDialog';
import {RenameDialog} from '@components/common/RenameDialog';

export interface PatternMenuProps {
  view: 'actions' | 'rename' | 'delete' | null;
  name: string;
  actions: MenuAction[];
  onRename: (name: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function PatternMenu({
  view,
  name,
  actions,
  onRename,
  onDelete,
  onClose,
}: PatternMenuProps): ReactElement {
  const {t} = useTranslation('patterns');
  return (
    <>
      <ActionMenu
        isVisible={view === 'actions'}
        title={name}
        isUserTitle
        actions={actions}
        onClose={onClose}
      />
      {view === 'rename' && (
        <RenameDialog name={name} maxLength={MAX_PATTERN_NAME_LENGTH} onSave={onRename} onClose={onClose} />
      )}
      {view === 'delete' && (
        <DeleteDialog name={name} message={t('deleteMessage')} onDelete={onDelete} onClose={onClose} />
      )}
    </>
  );
}
