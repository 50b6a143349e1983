import type {TFunction} from 'i18next';
import {MAX_BACKUP_MEGABYTES, type BackupFailure} from './backup';

export function formatBackupFailure(failure: BackupFailure, t: TFunction<'settings'>): string {
  return t(`restore.failures.${failure.reason}`, {...failure, limit: MAX_BACKUP_MEGABYTES});
}
