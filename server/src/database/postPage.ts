import type {Pool} from 'pg';
import {PAGE_SIZE} from '@services/gallery/limits';
import type {GalleryPost} from '@services/gallery/schemas';
import type {Credentials} from './authors';
import {CREATED_AT_AS_ISO} from './posts';

interface PageFilter {
  lessonId: string;
  before: Date | undefined;
  /** Posts that the caller reported are omitted. A wrong secret yields an empty page. */
  caller: Credentials | undefined;
}

const PAGE_QUERY = `
  select id, lesson_id as "lessonId", author_id as "authorId", nickname, caption,
    image_key as "imageKey", ${CREATED_AT_AS_ISO} as "createdAt", status
  from posts
  where lesson_id = $1 and created_at < $2 and status <> 'hidden'
    and not exists (select from reports where post_id = posts.id and reporter_id = $3)
    and not exists (select from authors where authors.id = $3 and secret_hash <> $4)
  order by created_at desc
  limit ${PAGE_SIZE}`;

/** The server's hot path. It uses pg directly because Kysely would compile the query and copy each row per request. */
export async function listPosts(pool: Pool, {lessonId, before, caller}: PageFilter): Promise<GalleryPost[]> {
  const values = [lessonId, before ?? 'infinity', caller?.authorId, caller?.secretHash];
  return (await pool.query<GalleryPost>(PAGE_QUERY, values)).rows;
}
