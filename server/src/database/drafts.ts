import type {DraftRevision} from '@services/gallery/GalleryApi';
import type {Database} from './connection';

export interface AuthorDraft extends DraftRevision {
  authorId: string;
}

/**
 * Records the revision. Returns false if the draft already has that revision or a later one.
 * Either way the row stays locked until `transaction` ends, which serializes the draft's requests.
 */
export async function claimRevision(transaction: Database, draft: AuthorDraft): Promise<boolean> {
  const row = await transaction
    .insertInto('drafts')
    .values(draft)
    .onConflict(conflict =>
      conflict
        .columns(['authorId', 'idempotencyKey'])
        .doUpdateSet({revision: draft.revision})
        .where('drafts.revision', '<', draft.revision),
    )
    .returning('revision')
    .executeTakeFirst();
  return row !== undefined;
}
