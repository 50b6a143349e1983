import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Backup} from '@storage/backup';
import {Dialog} from '../common/Dialog';
import {BackupContents} from './BackupContents';
import {ConflictList, type ConflictListProps} from './ConflictList';

export interface RestoreDialogProps {
  prompt: ({backup: Backup} & ConflictListProps) | {error: string} | null;
  onRestore: (backup: Backup) => void;
  onDismiss: () => void;
}

/** Every state renders the same Dialog, because iOS cannot present a Modal while it dismisses another. */
export function RestoreDialog({prompt, onRestore, onDismiss}: RestoreDialogProps): ReactElement | null {
  const {t} = useTranslation(['settings', 'common']);
  if (!prompt) return null;
  if ('error' in prompt) {
    return (
      <Dialog
        isVisible
        hasUserText
        title={t('restore.failedTitle')}
        message={prompt.error}
        buttons={[{label: t('common:ok'), onPress: onDismiss}]}
        onClose={onDismiss}
      />
    );
  }

  const {backup, ...listProps} = prompt;
  const hasConflicts = prompt.conflicts.patterns.size + prompt.conflicts.projects.size > 0;
  const summary = <BackupContents backup={backup} />;
  return (
    <Dialog
      isVisible
      title={t('restore.title')}
      renderList={
        hasConflicts ? header => <ConflictList {...listProps} header={header} footer={summary} /> : undefined
      }
      onClose={onDismiss}
      buttons={[
        {label: t('common:cancel'), tone: 'secondary', onPress: onDismiss},
        {label: t('restore.confirm'), onPress: () => onRestore(backup)},
      ]}>
      {!hasConflicts && summary}
    </Dialog>
  );
}
