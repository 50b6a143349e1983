import type {ReactElement} from 'react';
import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import {ActionMenu, type MenuAction} from '@components/common/ActionMenu';
import {RenameDialog} from '@components/common/RenameDialog';

export interface PatternMenuProps {
  view: 'actions' | 'rename' | null;
  name: string;
  actions: MenuAction[];
  onRename: (name: string) => void;
  onClose: () => void;
}

export function PatternMenu({view, name, actions, onRename, onClose}: PatternMenuProps): ReactElement {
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
    </>
  );
}
