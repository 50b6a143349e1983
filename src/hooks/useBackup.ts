import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import type {BackupSectionProps} from '@components/settings/BackupSection';
import {useServices} from '@providers/ServicesProvider';
import {
  exceedsBackupLimit,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupResult,
} from '@storage/backup';
import {formatBackupFailure} from '@storage/formatBackupFailure';
import {useAppStore} from '@store/hooks';
import {findConflicts, type Conflicts, type RestoreChoices} from '@store/restore/conflicts';
import {findPatternDependents} from '@store/restore/patternDependents';
import {restoreBackup} from '@store/restore/restoreBackup';

type RestorePrompt = {backup: Backup; conflicts: Conflicts} | {error: string};

export function useBackup(): BackupSectionProps {
  const {t} = useTranslation('settings');
  const {fileSharing} = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [prompt, setPrompt] = useState<RestorePrompt | null>(null);
  const [choices, setChoices] = useState<RestoreChoices>({});

  async function shareBackup(): Promise<void> {
    const now = new Date();
    const text = serializeBackup({createdAt: now.toISOString(), records: store.getState()});
    if (exceedsBackupLimit(text)) showToast(t('backup.tooLarge', {limit: MAX_BACKUP_MEGABYTES}), 'error');
    else await fileSharing.shareJsonFile(formatDatedFileName(now), text);
  }

  async function openBackup(): Promise<void> {
    const file = await fileSharing.pickFile();
    if (!file) return;
    const result: BackupResult =
      file.byteCount > MAX_BACKUP_BYTE_COUNT
        ? {failure: {reason: 'tooLarge'}}
        : parseBackup(await file.readText());
    setChoices({});
    if ('failure' in result) setPrompt({error: formatBackupFailure(result.failure, t)});
    else setPrompt({...result, conflicts: findConflicts(store.getState(), result.backup.records)});
  }

  function confirmRestore(backup: Backup): void {
    try {
      store.dispatch(restoreBackup(backup.records, randomUUID, choices));
      setPrompt(null);
      showToast(t('restore.done', {lng: store.getState().settings.language}));
    } catch {
      setPrompt({error: t('restore.writeFailed')});
    }
  }

  function runFileTask(task: () => Promise<void>, failureMessage: string): void {
    setIsBusy(true);
    task()
      .catch(() => showToast(failureMessage, 'error'))
      .finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    prompt:
      prompt && 'backup' in prompt
        ? {
            ...prompt,
            choices,
            dependentsByPatternId: findPatternDependents(
              store.getState(),
              prompt.backup.records,
              prompt.conflicts,
              choices,
            ),
            onChangeChoices: setChoices,
          }
        : prompt,
    onShare: () => runFileTask(shareBackup, t('backup.failed')),
    onOpen: () => runFileTask(openBackup, t('restore.readFailed')),
    onRestore: confirmRestore,
    onDismiss: () => setPrompt(null),
  };
}

function formatDatedFileName(date: Date): string {
  const localDateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `purlscope-backup-${localDateParts.map(part => String(part).padStart(2, '0')).join('-')}.json`;
}
