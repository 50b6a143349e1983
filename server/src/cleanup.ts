import type {Database} from './database/connection';
import {cancelImageDeletion, listDueImageKeys} from './database/imageDeletions';
import {deleteExpiredCounters} from './database/rateLimits';
import {deleteImageFiles} from './images/imageFiles';

/** Removes unreferenced image files and expired rate-limit counters. Instances may run it concurrently. */
export async function runCleanup(database: Database, imageDirectory: string): Promise<void> {
  await deleteExpiredCounters(database);
  // A file that cannot be removed stays scheduled, and must not keep the later ones on disk.
  const errors: unknown[] = [];
  for (const imageKey of await listDueImageKeys(database)) {
    await deleteImageFiles(imageDirectory, [imageKey]).then(
      () => cancelImageDeletion(database, imageKey),
      error => errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
