import type {TFunction} from 'i18next';
import {MAX_BACKUP_MEGABYTES, type BackupFailure} from './backup';

export function formatBackupFailure(failure: BackupFailure, t: TFunction<'settings'>): string {
  if (failure.reason === 'damagedRecord') {
    const {collectionName, name} = failure;
    return name === null
      ? t(`restore.failures.damagedUnnamed.${collectionName}`)
      : t(`restore.failures.damagedNamed.${collectionName}`, {name});
  }
  return t(`restore.failures.${failure.reason}`, {...failure, limit: MAX_BACKUP_MEGABYTES});
}
